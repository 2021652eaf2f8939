import { ChevronLeft, ChevronRight, type LucideIcon, SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Paged } from '../../database/pagination';
import { usePage } from '../page-context';
import { buildUrl } from '../urls';
import { LinkButton } from './Button';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  text: string;
}

export const NO_SEARCH_RESULTS: EmptyStateProps = {
  icon: SearchX,
  title: 'Nothing matches',
  text: 'Check the spelling, or widen the search.',
};

const PAST_LAST_PAGE: EmptyStateProps = {
  icon: SearchX,
  title: 'Nothing more on this page',
  text: 'Go back to the previous page.',
};

export function EmptyState({ icon: Icon, title, text }: EmptyStateProps): ReactNode {
  return (
    <div className="empty-state">
      <Icon />
      <h2>{title}</h2>
      <p className="secondary">{text}</p>
    </div>
  );
}

export function Pagination({ pageNumber, hasNextPage }: Paged<unknown>): ReactNode {
  const { url } = usePage();
  if (pageNumber === 1 && !hasNextPage) return null;
  return (
    <nav className="pagination" aria-label="Pages">
      {pageNumber > 1 && (
        <LinkButton href={buildUrl(url, { page: pageNumber - 1 })} icon={ChevronLeft}>
          Previous
        </LinkButton>
      )}
      <span className="secondary">Page {pageNumber}</span>
      {hasNextPage && (
        <LinkButton href={buildUrl(url, { page: pageNumber + 1 })}>
          Next <ChevronRight />
        </LinkButton>
      )}
    </nav>
  );
}

interface PagedListProps {
  page: Paged<unknown>;
  emptyState: EmptyStateProps;
  children: ReactNode;
}

export function PagedList({ page, emptyState, children }: PagedListProps): ReactNode {
  return (
    <>
      {page.rows.length > 0 ? (
        children
      ) : (
        <EmptyState {...(page.pageNumber > 1 ? PAST_LAST_PAGE : emptyState)} />
      )}
      <Pagination {...page} />
    </>
  );
}

interface TableProps {
  label: string;
  /** The heading "Actions" is for screen readers only. */
  headings: string[];
  className?: string;
  children: ReactNode;
}

export function Table({ label, headings, className, children }: TableProps): ReactNode {
  return (
    <div className="table-frame" role="region" aria-label={label} tabIndex={0}>
      <table className={className}>
        <thead>
          <tr>
            {headings.map(heading => (
              <th key={heading} scope="col">
                <span className={heading === 'Actions' ? 'visually-hidden' : undefined}>
                  {heading}
                </span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>{children}</tbody>
      </table>
    </div>
  );
}

/** Labelled values. An empty value is left out. */
export function FactList({ facts }: { facts: Record<string, ReactNode> }): ReactNode {
  return (
    <dl className="facts">
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div key={label}>
            <dt className="caption">{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}
