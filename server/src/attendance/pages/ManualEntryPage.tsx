import { randomUUID } from 'node:crypto';
import type { ReactNode } from 'react';
import { EmployeeField } from '../../employees/pages/EmployeeFields';
import { DIRECTION_LABELS } from '../../labels';
import { Button } from '../../office/components/Button';
import { InputField, LocalTimeFields, SelectField } from '../../office/components/Fields';
import { Form } from '../../office/components/Form';
import { Page } from '../../office/components/Page';
import { MANUAL_ENTRY_URL } from '../event-urls';

export function ManualEntryPage({ values }: { values: object }): ReactNode {
  return (
    <Page
      title="Manual entry"
      description="For a missed capture, or for someone who does not use face recognition."
      parent={{ href: '/office/attendance', label: 'Attendance' }}
    >
      <Form action={MANUAL_ENTRY_URL} values={values} className="card stack narrow">
        <input type="hidden" name="id" value={randomUUID()} />
        <EmployeeField label="Employee" />
        <SelectField name="direction" label="Direction" options={DIRECTION_LABELS} />
        <LocalTimeFields />
        <InputField name="comment" label="Reason (optional)" />
        <div>
          <Button variant="primary">Add entry</Button>
        </div>
      </Form>
    </Page>
  );
}
