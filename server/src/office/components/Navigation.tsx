import {
  Clock,
  ContactRound,
  Download,
  LogOut,
  type LucideIcon,
  ScanFace,
  CalendarClock,
  Tablet,
  UsersRound,
} from 'lucide-react';
import type { ReactNode } from 'react';
import type { OpenCounts } from '../../review/open-counts';
import { usePage } from '../page-context';
import { Button } from './Button';
import { Brand } from './Document';
import { Form } from './Form';

interface Section {
  href: string;
  label: string;
  icon: LucideIcon;
  countName?: keyof OpenCounts;
}

const SECTIONS: Section[] = [
  { href: '/office/attendance', label: 'Attendance', icon: Clock },
  {
    href: '/office/special',
    label: 'Special timekeeping',
    icon: CalendarClock,
    countName: 'decisionCount',
  },
  { href: '/office/review', label: 'Review', icon: ScanFace, countName: 'reviewCount' },
  { href: '/office/employees', label: 'Employees', icon: UsersRound },
  { href: '/office/guests', label: 'Guests', icon: ContactRound },
  { href: '/office/kiosks', label: 'Kiosks', icon: Tablet },
  { href: '/office/export', label: 'Export', icon: Download },
];

function SectionLink({ href, label, icon: Icon, countName }: Section): ReactNode {
  const { url, user } = usePage();
  const count = countName && user ? user.openCounts[countName] : 0;
  return (
    <a href={href} aria-current={url.startsWith(href) ? 'page' : undefined}>
      <Icon />
      <span>{label}</span>{' '}
      {count > 0 && (
        <span className={`count ${countName === 'decisionCount' ? 'special' : 'warning'}`}>
          {count > 999 ? '999+' : count}
          <span className="visually-hidden"> open</span>
        </span>
      )}
    </a>
  );
}

export function Navigation(): ReactNode {
  return (
    <header className="sidebar">
      <Brand />
      <nav aria-label="Sections">
        {SECTIONS.map(section => (
          <SectionLink key={section.href} {...section} />
        ))}
      </nav>
      <Form action="/office/sign-out" className="account">
        <span className="caption">{usePage().user?.email}</span>
        <Button variant="quiet" icon={LogOut}>
          Sign out
        </Button>
      </Form>
    </header>
  );
}
