import { type Page, expect } from '@playwright/test';
import { listAccessibilityProblems } from '../support/accessibility';
import { test } from './office-test';
import { LONG_NAME } from './sample-company';

const PATHS = [
  'sign-in',
  'unknown',
  'attendance',
  'attendance/events?from=',
  'attendance/hours',
  'attendance/incomplete',
  'attendance/manual-entry',
  'special',
  'special?status=declined',
  'review',
  'employees',
  'employees/new',
  'employees/import',
  'guests',
  'kiosks',
  'export',
  'export?from=x',
];

const DISPLAYS = [
  { colorScheme: 'dark', width: 1280, height: 800 },
  { colorScheme: 'light', width: 800, height: 1280 },
] as const;

async function listProblems(page: Page) {
  const overflows = await page
    .locator('html, .card, .table-frame')
    .evaluateAll(elements =>
      elements
        .filter(element => element.scrollWidth > element.clientWidth)
        .map(element => `overflow: ${element.tagName}.${element.className}`),
    );
  return [...(await listAccessibilityProblems(page)), ...overflows];
}

test('every page is accessible in dark landscape and light portrait', async ({ page, server }) => {
  const [event] = await server.query(
    'select events.* from events join people on people.id = person_id where name = $1 and is_special',
    [LONG_NAME],
  );
  for (const path of [...PATHS, `attendance/events/${event.id}`, `employees/${event.person_id}`]) {
    const response = await page.goto(`${server.url}/office/${path}`);
    expect(response?.status(), path).toBe(path === 'unknown' ? 404 : 200);
    for (const { colorScheme, ...viewport } of DISPLAYS) {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      expect.soft(await listProblems(page), `${path} in ${colorScheme}`).toEqual([]);
    }
  }
});
