import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { LinkButton } from '../../office/components/Button';
import { Page } from '../../office/components/Page';
import { Tabs } from '../../office/components/Tabs';
import { usePage } from '../../office/page-context';
import { EVENTS_URL, MANUAL_ENTRY_URL } from '../event-urls';

const VIEWS = [
  { href: '/office/attendance', label: 'In now' },
  { href: EVENTS_URL, label: 'Events' },
  { href: '/office/attendance/hours', label: 'Hours' },
  { href: '/office/attendance/incomplete', label: 'Incomplete shifts' },
];

interface AttendancePageProps {
  manualEntryUrl?: string;
  children: ReactNode;
}

/** The frame of the attendance views. */
export function AttendancePage({
  manualEntryUrl = MANUAL_ENTRY_URL,
  children,
}: AttendancePageProps): ReactNode {
  const { url, timeZone } = usePage();
  const [path] = url.split('?');
  return (
    <Page
      title="Attendance"
      description={`Times are in ${timeZone.replaceAll('_', ' ')}.`}
      actions={
        <LinkButton href={manualEntryUrl} variant="primary" icon={Plus}>
          Manual entry
        </LinkButton>
      }
    >
      <Tabs tabs={VIEWS.map(view => ({ ...view, isCurrent: view.href === path }))} />
      {children}
    </Page>
  );
}
