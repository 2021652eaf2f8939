import { type Page, expect } from '@playwright/test';
import axe from 'axe-core';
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

function listProblems(page: Page) {
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    const smallTargets = [...document.querySelectorAll('a, button, select, input')].filter(
      element => {
        const { width, height } = (element.closest('label') ?? element).getBoundingClientRect();
        return element.checkVisibility() && Math.min(width, height) < 47.9;
      },
    );
    const overflowingElements = [...document.querySelectorAll('html, .card, .table-frame')].filter(
      element => element.scrollWidth > element.clientWidth,
    );
    return [
      ...violations.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`),
      ...smallTargets.map(element => `small target: ${element.outerHTML}`),
      ...overflowingElements.map(element => `overflow: ${element.tagName}.${element.className}`),
    ];
  });
}

for (const [colorScheme, width, height] of [
  ['dark', 1280, 800],
  ['light', 800, 1280],
] as const) {
  test(`every page is accessible in ${colorScheme} at ${width}×${height}`, async ({
    page,
    server,
  }) => {
    const [event] = await server.query(
      'select events.* from events join people on people.id = person_id where name = $1 and is_special',
      [LONG_NAME],
    );
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.addInitScript(axe.source);
    for (const path of [
      ...PATHS,
      `attendance/events/${event.id}`,
      `employees/${event.person_id}`,
    ]) {
      const response = await page.goto(`${server.url}/office/${path}`);
      expect(response?.status(), path).toBe(path === 'unknown' ? 404 : 200);
      expect.soft(await listProblems(page), path).toEqual([]);
    }
  });
}
