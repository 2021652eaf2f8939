import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { prepareSamples } from '../../../dev/samples/prepare-samples';
import {
  assignReviewItem,
  clickAndLoad,
  createKiosk,
  importEmployees,
  openSection,
} from './actions';
import { test } from './office-test';

test('a manager empties the review list and completes a shift', async ({ page }) => {
  const clickInItem = (itemName: string, controlName: string) =>
    clickAndLoad(
      page
        .getByRole('article', { name: itemName })
        .locator('footer')
        .getByText(new RegExp(`^${controlName}$`)),
    );

  await assignReviewItem(page, 'wrong person', '0044');
  await clickInItem('First night shift', 'Dismiss');
  await clickInItem('clock looks wrong', 'Change to .*');
  await clickInItem('Guest matches an employee', 'Assign');
  await clickInItem('Special, no match', 'Enroll as a new employee');
  await page.getByLabel('Name').fill('Lena Fischer');
  await page.getByLabel('Code').fill('0040');
  await clickAndLoad(page.getByRole('button', { name: 'Add employee' }));
  await expect(page.getByLabel('Code')).toHaveAccessibleDescription(
    /already belongs to Amara Okafor/,
  );
  await expect(page.getByLabel('Name')).toHaveValue('Lena Fischer');
  await page.getByLabel('Code').fill('0050');
  await clickAndLoad(page.getByRole('button', { name: 'Add employee' }));
  await expect(page.getByRole('row', { name: 'Lena Fischer' })).toContainText('10:40');
  await openSection(page, 'Review');
  await expect(page.getByText('Nothing to review')).toBeVisible();

  await openSection(page, 'Attendance');
  await page.getByRole('link', { name: 'Incomplete shifts' }).click();
  await clickAndLoad(
    page.getByRole('row', { name: 'Daniel Reyes' }).getByRole('link', { name: 'Add entry' }),
  );
  await expect(page.getByLabel('Employee')).toHaveValue('Daniel Reyes (0043)');
  await page.getByLabel('Employee').fill('daniel reyes');
  await expect(page.locator('datalist option')).toHaveText(['Daniel Reyes (0043)']);
  await page.getByLabel('Time').fill('17:00');
  await page.getByRole('button', { name: 'Add entry' }).click();
  await expect(page.getByRole('row', { name: 'Daniel Reyes' })).toHaveText([
    /17:00.*Check-out.*Manual entry/,
    /08:33.*Check-in/,
  ]);
});

test('a manager imports staff, deletes face data and revokes a kiosk', async ({ page }) => {
  const buffer = await readFile((await prepareSamples()).personBPhoto);
  await importEmployees(page, 'Staff list\n\nCODE;Name\n007;Person B\n008;No Photo\n', [
    { name: '007.jpg', mimeType: 'image/jpeg', buffer },
  ]);
  await expect(page.getByRole('row', { name: 'Added' })).toHaveText([
    /no photo named 008.jpg/,
    /Person B007Added$/,
  ]);

  const confirmAction = async (name: string, scope = page.getByRole('main')) => {
    await scope.getByRole('button', { name }).click();
    await clickAndLoad(page.getByRole('dialog').getByRole('button', { name }));
  };
  await openSection(page, 'Employees');
  await page.getByRole('link', { name: 'Person B' }).click();
  await expect(page.getByAltText('Enrolled photo')).toHaveJSProperty('naturalWidth', 320);
  await confirmAction('Delete face data');
  await expect(page.getByAltText('Enrolled photo')).toHaveCount(0);

  await createKiosk(page, 'Warehouse');
  await page.getByRole('link', { name: 'Done' }).click();
  const kioskRow = page.getByRole('row', { name: 'Warehouse' });
  await confirmAction('Revoke', kioskRow);
  await expect(kioskRow).toContainText('Revoked');
});
