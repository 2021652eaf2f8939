import type { ReactNode } from 'react';
import { EMPLOYEES_LINK } from '../../employees/employee-urls';
import { ConsentField, PhotoForm, PhotosField } from '../../employees/pages/EmployeeFields';
import { formatCount } from '../../labels';
import { Button } from '../../office/components/Button';
import { InputField } from '../../office/components/Fields';
import { Page } from '../../office/components/Page';
import { MAX_UPLOADED_PHOTO_COUNT } from '../../office/uploads';

export const IMPORT_URL = '/office/employees/import';

export function ImportPage(): ReactNode {
  return (
    <Page
      title="Import employees"
      description="People and photos that are already here stay as they are, so you can import a list again."
      parent={EMPLOYEES_LINK}
    >
      <PhotoForm action={IMPORT_URL} className="card stack narrow">
        <InputField
          name="staffList"
          label="Staff list"
          hint='A spreadsheet saved as "CSV UTF-8", with the columns Code and Name. Other columns are ignored.'
          type="file"
          accept=".csv,.tsv,.txt"
          required
        />
        <PhotosField
          hint={`Named by code, such as 0042.jpg, and 0042_2.jpg for a second photo. Up to ${formatCount(MAX_UPLOADED_PHOTO_COUNT, 'photo')} at once.`}
        />
        <ConsentField />
        <div>
          <Button variant="primary" data-busy-label="Uploading…">
            Import
          </Button>
        </div>
      </PhotoForm>
    </Page>
  );
}
