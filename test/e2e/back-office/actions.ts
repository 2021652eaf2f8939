import { readFile } from 'node:fs/promises';
import { type Locator, type Page, expect } from '@playwright/test';
import { parseCsv } from '../../support/server-office-client';

type InputFiles = Parameters<Locator['setInputFiles']>[0];

export async function signIn(
  page: Page,
  serverUrl: string,
  { email, password }: { email: string; password: string },
) {
  await page.goto(`${serverUrl}/office`);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Attendance' })).toBeVisible();
}

/** Clicks `control` and waits for the page that it leads to. */
export async function clickAndLoad(control: Locator) {
  await Promise.all([control.page().waitForEvent('load'), control.click()]);
}

export function openSection(page: Page, name: string) {
  return clickAndLoad(
    page.getByRole('navigation', { name: 'Sections' }).getByRole('link', { name }),
  );
}

/** Imports the CSV text `staffList` with `photos`, and waits for the results. */
export async function importEmployees(page: Page, staffList: string, photos: InputFiles) {
  await openSection(page, 'Employees');
  await page.getByRole('link', { name: 'Import' }).click();
  await page
    .getByLabel('Staff list')
    .setInputFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(staffList) });
  await page.getByLabel('Photos').setInputFiles(photos);
  await page.getByRole('button', { name: 'Import' }).click();
  await expect(page.getByText('Import finished')).toBeVisible({ timeout: 60_000 });
}

/** Returns the camera code. */
export async function createKiosk(page: Page, name: string) {
  await openSection(page, 'Kiosks');
  await page.getByLabel('Name of a new kiosk').fill(name);
  await page.getByRole('button', { name: 'Add kiosk' }).click();
  return page.getByText(/^\w{4}(-\w{4}){3}$/).innerText();
}

export async function decideSpecialEvent(
  page: Page,
  personName: string,
  decision: 'Approve' | 'Decline',
  comment = '',
) {
  await openSection(page, 'Special timekeeping');
  const card = page.getByRole('article', { name: personName });
  await card.getByLabel('Comment').fill(comment);
  await card.getByRole('button', { name: decision }).click();
  await expect(page.getByRole('status')).toHaveText(`${decision}d 1 event.`);
}

/** `itemName` is part of the item's heading or badge, such as "wrong person". */
export async function assignReviewItem(page: Page, itemName: string, employeeCode: string) {
  await openSection(page, 'Review');
  const card = page.getByRole('article', { name: itemName });
  await card.getByLabel('Assign to').fill(employeeCode);
  await card.getByRole('button', { name: 'Assign' }).click();
  await expect(page.getByRole('status')).toContainText('The event was assigned');
}

/** The rows are keyed by column heading. The default period is yesterday to tomorrow. */
export async function downloadExport(
  page: Page,
  kind: 'Events' | 'Daily hours',
  period?: { from: string; to: string },
) {
  const getDate = (dayOffset: number) =>
    new Date(Date.now() + dayOffset * 86_400_000).toISOString().slice(0, 10);
  await openSection(page, 'Export');
  await page.getByLabel('From').fill(period?.from ?? getDate(-1));
  await page.getByLabel('To', { exact: true }).fill(period?.to ?? getDate(1));
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: kind }).click(),
  ]);
  const rows = parseCsv(await readFile(await download.path(), 'utf8'));
  return { fileName: download.suggestedFilename(), rows };
}
