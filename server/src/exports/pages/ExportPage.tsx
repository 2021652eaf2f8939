import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { formatCount } from '../../labels';
import { type DateRange, addToDate, getPeriod } from '../../local-time';
import { Button, LinkButton } from '../../office/components/Button';
import { DateRangeFields, SelectField } from '../../office/components/Fields';
import { FormContext } from '../../office/components/Form';
import { NoticeBox } from '../../office/components/Notice';
import { Card, Page } from '../../office/components/Page';
import { Tabs } from '../../office/components/Tabs';
import { formatDate } from '../../office/components/Time';
import type { FormState } from '../../office/flash';
import { buildUrl } from '../../office/urls';
import type { OpenCounts } from '../../review/open-counts';
import type { CsvFormatName } from '../csv';

const FORMAT_LABELS: Record<CsvFormatName, string> = {
  spreadsheet: 'Spreadsheet, 7.50 hours',
  'spreadsheet-semicolon': 'Spreadsheet, 7,50 hours',
  plain: 'Payroll software (plain CSV)',
};

type Readiness = DateRange & OpenCounts & { incompleteShiftCount: number };

function OpenCount({
  count,
  noun,
  href,
}: {
  count: number;
  noun: string;
  href: string;
}): ReactNode {
  if (count === 0) return <NoticeBox tone="success">No {noun}s</NoticeBox>;
  const action = (
    <LinkButton href={href} variant="quiet" aria-label={`Show ${noun}s`}>
      Show
    </LinkButton>
  );
  return (
    <NoticeBox tone="warning" action={action}>
      {formatCount(count, noun)}
    </NoticeBox>
  );
}

function ReadinessCard({ from, to, ...counts }: Readiness): ReactNode {
  return (
    <Card title="Before payroll">
      <p className="secondary">
        What can still change the hours from {formatDate(from)} to {formatDate(to)}.
      </p>
      <OpenCount
        count={counts.decisionCount}
        noun="open decision"
        href={buildUrl('/office/special', { from })}
      />
      <OpenCount count={counts.reviewCount} noun="open review" href="/office/review" />
      <OpenCount
        count={counts.incompleteShiftCount}
        noun="incomplete shift"
        href={buildUrl('/office/attendance/incomplete', { from, to })}
      />
    </Card>
  );
}

function DownloadCard(): ReactNode {
  return (
    <Card title="Download">
      <p className="secondary">
        Daily hours has one row for each employee and day. Events has every capture of employees and
        guests.
      </p>
      <SelectField name="format" label="Format" options={FORMAT_LABELS} />
      <div className="row">
        <Button formAction="/office/export/hours.csv" variant="primary" icon={Download}>
          Daily hours
        </Button>
        <Button formAction="/office/export/events.csv" icon={Download}>
          Events
        </Button>
      </div>
    </Card>
  );
}

interface ExportPageProps extends Omit<FormState, 'action'> {
  today: string;
  readiness?: Readiness;
}

export function ExportPage({ today, values, errors, readiness }: ExportPageProps): ReactNode {
  const tabs = ['This month', 'Last month'].map((label, index) => {
    const { from, to } = getPeriod(addToDate(today, { months: -index }), 'month');
    const isCurrent = values.from === from && values.to === to;
    return { label, href: buildUrl('/office/export', { from, to }), isCurrent };
  });
  return (
    <Page title="Export" description="CSV files for payroll and for your records.">
      <Tabs tabs={tabs} />
      <form action="/office/export" className="stack">
        <FormContext value={{ values, errors }}>
          <div className="field-row narrow">
            <DateRangeFields />
            <Button>Check period</Button>
          </div>
          <div className="columns">
            {readiness && <ReadinessCard {...readiness} />}
            <DownloadCard />
          </div>
        </FormContext>
      </form>
    </Page>
  );
}
