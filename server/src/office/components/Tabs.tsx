import type { ReactNode } from 'react';
import { usePage } from '../page-context';
import { buildUrl } from '../urls';

interface Tab {
  href: string;
  label: string;
  isCurrent: boolean;
  count?: number;
}

export function Tabs({ tabs }: { tabs: Tab[] }): ReactNode {
  return (
    <nav className="tabs" aria-label="Views">
      {tabs.map(({ href, label, isCurrent, count }) => (
        <a key={href} href={href} aria-current={isCurrent ? 'page' : undefined}>
          {label} {count !== undefined && <span>{count.toLocaleString('en')}</span>}
        </a>
      ))}
    </nav>
  );
}

interface StatusTabsProps {
  labels: Record<string, string>;
  currentStatus: string;
  counts?: Record<string, number>;
}

/** Tabs that set the `status` parameter and keep the other filters. */
export function StatusTabs({ labels, currentStatus, counts }: StatusTabsProps): ReactNode {
  const { url } = usePage();
  const tabs = Object.entries(labels).map(([status, label]) => ({
    href: buildUrl(url, { status, page: undefined }),
    label,
    isCurrent: status === currentStatus,
    count: counts?.[status],
  }));
  return <Tabs tabs={tabs} />;
}
