import type { ReactNode } from 'react';
import { MAX_UPLOADED_PHOTO_COUNT } from '../uploads';
import { HOME_URL } from '../urls';
import { LinkButton } from './Button';
import { StandalonePage } from './Document';

const ERROR_TEXTS: Record<number, [title: string, advice: string]> = {
  403: ['This form has expired', 'Nothing was saved. Go back, reload the page and try again.'],
  404: ['Page not found', 'The address may be mistyped, or what it showed has been deleted.'],
  413: [
    'That is too much at once',
    `Nothing was saved. Go back and send shorter text, or at most ${MAX_UPLOADED_PHOTO_COUNT} photos.`,
  ],
  503: [
    'The database is not answering',
    'Kiosks keep their events and send them later. Reload this page in a moment.',
  ],
};

const DEFAULT_TEXT = [
  'Something went wrong',
  'Go back and try again. If it happens again, tell the person who runs this server.',
];

export function ErrorPage({ statusCode }: { statusCode: number }): ReactNode {
  const [title, advice] = ERROR_TEXTS[statusCode] ?? DEFAULT_TEXT;
  return (
    <StandalonePage title={title}>
      <p>{advice}</p>
      <LinkButton href={HOME_URL} variant="primary">
        Open Attendance
      </LinkButton>
    </StandalonePage>
  );
}
