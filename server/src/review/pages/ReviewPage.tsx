import { CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Paged } from '../../database/pagination';
import { PagedList } from '../../office/components/Lists';
import { Page } from '../../office/components/Page';
import { StatusTabs } from '../../office/components/Tabs';
import { usePage } from '../../office/page-context';
import type { ReviewCase, ReviewStatus } from '../review-queries';
import { ReviewCard } from './ReviewCard';

const STATUS_LABELS: Record<ReviewStatus, string> = { open: 'Open', resolved: 'Resolved' };

export function ReviewPage({
  cases,
  status,
}: {
  cases: Paged<ReviewCase>;
  status: ReviewStatus;
}): ReactNode {
  const counts = { open: usePage().user?.openCounts.reviewCount ?? 0 };
  const emptyState = {
    icon: CircleCheck,
    title: status === 'open' ? 'Nothing to review' : 'Nothing resolved yet',
    text: 'Reports from the kiosks arrive here, with captures that may have gone wrong.',
  };
  return (
    <Page
      title="Review"
      description="A correction keeps the original capture, and who changed it when."
    >
      <StatusTabs labels={STATUS_LABELS} currentStatus={status} counts={counts} />
      <PagedList page={cases} emptyState={emptyState}>
        {cases.rows.map(reviewCase => (
          <ReviewCard key={reviewCase.item.id} {...reviewCase} />
        ))}
      </PagedList>
    </Page>
  );
}
