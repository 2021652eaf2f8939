import { PERSON_A, PERSON_B, expect, test } from '../support/kiosk-test';

test('acceptance check 7: special', async ({ page, kiosk, backend }) => {
  await kiosk.press('Special');
  await kiosk.getField('Note (optional)').fill('x'.repeat(501));
  await kiosk.press('Mark next capture');
  await expect(page.getByRole('dialog')).toContainText(/This is required.*at most 500 characters/);
  await kiosk.press('Close');
  await kiosk.press('Discard');

  await kiosk.armSpecial('Business trip', 'Private note');
  await kiosk.press('Edit');
  await expect(kiosk.getField('Note (optional)')).toHaveValue('Private note');
  await kiosk.getField('Reason').selectOption({ label: 'Out of hours' });
  await kiosk.press('Mark next capture');
  await expect(kiosk.specialBanner).toContainText('Special: Out of hours');

  await kiosk.capture('personA', 'Special: Out of hours');
  await expect(page.getByText('Private note')).toBeHidden();
  await expect(kiosk.specialBanner).toBeHidden();
  await kiosk.capture('personB', PERSON_B);
  expect(backend.listEvents()).toMatchObject([
    { name: PERSON_A, isSpecial: true },
    { name: PERSON_B, isSpecial: false },
  ]);
});

test('a special capture of the wrong person can be marked again, and is found in the log', async ({
  page,
  kiosk,
  camera,
  backend,
}) => {
  await kiosk.armSpecial('Device fault', 'Door 2');
  await kiosk.capture('stranger', 'Not recognised');
  await kiosk.press('Mark again: Device fault');
  await kiosk.capture('personB', PERSON_B);
  await kiosk.reportLast('Wrong person');
  await kiosk.press('Mark again: Device fault');
  await kiosk.capture('personA', PERSON_A);
  expect([...backend.fake.events.values()].map(({ request }) => request.specialNote)).toEqual(
    Array(3).fill('Door 2'),
  );

  await kiosk.capture('stranger', 'Not recognised');
  await camera.show('nobody');
  await kiosk.openSettings();
  await kiosk.openItem('Event log');
  const rows = page.getByRole('button', { name: /Sent/ });
  await expect(rows.nth(3)).toBeAttached();
  await page.getByRole('switch', { name: 'Special timekeeping only' }).click();
  await expect(rows).toContainText(Array(3).fill('Device fault'));
  await expect(rows).toHaveCount(3);
});
