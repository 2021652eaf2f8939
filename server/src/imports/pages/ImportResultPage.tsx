import { Check, Equal, ImagePlus, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { slicePage } from '../../database/pagination';
import type { ImportOutcome } from '../../database/schema';
import { EMPLOYEES_LINK } from '../../employees/employee-urls';
import { formatCount } from '../../labels';
import { Badge, type BadgeProps } from '../../office/components/Badge';
import { LinkButton } from '../../office/components/Button';
import { Pagination, Table } from '../../office/components/Lists';
import { NoticeBox } from '../../office/components/Notice';
import { Page } from '../../office/components/Page';
import type { ImportProgress } from '../import-jobs';
import { type RowResult, summarizeResults } from '../run-import';
import { IMPORT_URL } from './ImportPage';

const MAX_LISTED_PHOTO_COUNT = 12;

const OUTCOME_BADGES: Record<ImportOutcome, BadgeProps> = {
  added: { label: 'Added', icon: Check, tone: 'success' },
  updated: { label: 'Photo added', icon: ImagePlus, tone: 'success' },
  unchanged: { label: 'Unchanged', icon: Equal },
  refused: { label: 'Refused', icon: X, tone: 'danger' },
};

function ImportStatus({ isRunning, rowCount, results }: ImportProgress): ReactNode {
  const position = `${results.length} of ${formatCount(rowCount, 'row')}`;
  if (isRunning) {
    return (
      <label className="card" data-in-progress>
        <strong>{position} done.</strong> The import goes on if you leave this page.
        <progress value={results.length} max={rowCount} />
        <noscript>Reload the page to see its progress.</noscript>
      </label>
    );
  }
  if (results.length < rowCount) {
    return (
      <NoticeBox tone="danger">
        The import stopped after {position}. Import the same files again to finish it.
      </NoticeBox>
    );
  }
  return (
    <NoticeBox tone={results.some(result => result.problem) ? 'warning' : 'success'}>
      Import finished: {summarizeResults(results)}
    </NoticeBox>
  );
}

function UnusedPhotos({ names }: { names: string[] }): ReactNode {
  if (names.length === 0) return null;
  return (
    <NoticeBox tone="warning">
      {formatCount(names.length, 'photo')} matched no row:{' '}
      {names.slice(0, MAX_LISTED_PHOTO_COUNT).join(', ')}
      {names.length > MAX_LISTED_PHOTO_COUNT && ' and others'}
    </NoticeBox>
  );
}

function ResultRow({ rowNumber, code, name, outcome, problem }: RowResult): ReactNode {
  return (
    <tr>
      <td className="secondary nowrap">{rowNumber}</td>
      <td className="text">
        <strong>{name}</strong>
        <div className="caption">{code}</div>
      </td>
      <td>
        <Badge {...OUTCOME_BADGES[outcome]} />
      </td>
      <td>{problem}</td>
    </tr>
  );
}

export function ImportResultPage({
  progress,
  pageNumber,
}: {
  progress: ImportProgress;
  pageNumber: number;
}): ReactNode {
  const page = slicePage(progress.results, pageNumber);
  return (
    <Page
      title="Import"
      description={progress.fileName}
      parent={EMPLOYEES_LINK}
      actions={!progress.isRunning && <LinkButton href={IMPORT_URL}>Import more</LinkButton>}
    >
      <ImportStatus {...progress} />
      <UnusedPhotos names={progress.unusedPhotoNames} />
      {page.rows.length > 0 && (
        <Table label="Results" headings={['Row', 'Employee', 'Result', 'Needs attention']}>
          {page.rows.map(result => (
            <ResultRow key={result.rowNumber} {...result} />
          ))}
        </Table>
      )}
      <Pagination {...page} />
    </Page>
  );
}
