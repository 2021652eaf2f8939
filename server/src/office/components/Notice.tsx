import { CircleAlert, CircleCheck, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Notice } from '../flash';
import { usePage } from '../page-context';

const TONE_ICONS = { success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

interface NoticeBoxProps {
  tone: Notice['tone'];
  action?: ReactNode;
  children: ReactNode;
}

export function NoticeBox({ tone, action, children }: NoticeBoxProps): ReactNode {
  const Icon = TONE_ICONS[tone];
  return (
    <div className={`notice ${tone}`} role={tone === 'danger' ? 'alert' : 'status'}>
      <Icon />
      <p>{children}</p>
      {action}
    </div>
  );
}

export function Notices(): ReactNode {
  return usePage().notices?.map(({ tone, text }, index) => (
    <NoticeBox key={index} tone={tone}>
      {text}
    </NoticeBox>
  ));
}
