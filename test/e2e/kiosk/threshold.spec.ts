import { PERSON_A, expect, test } from '../support/kiosk-test';

async function openThreshold(kiosk) {
  await kiosk.openSettings();
  await kiosk.openItem('Recognition threshold');
}

test('acceptance check 4: threshold', async ({ page, kiosk, backend }) => {
  backend.fake.scriptedMatchScore = 0.93;
  await openThreshold(kiosk);
  await kiosk.choose('Strict');
  await kiosk.press('Save');
  await expect(page.getByText('0.915 to 0.950')).toBeVisible();
  await kiosk.returnToKiosk();
  await kiosk.capture('personA', 'Not recognised');
  await kiosk.reportLast('Not recognised');

  await openThreshold(kiosk);
  await kiosk.choose('Recommended');
  const captureCount = backend.listEvents().length;
  await expect(page.getByTestId('threshold-preview')).toContainText(
    `${captureCount} more would have been recognised`,
  );
  await expect(page.getByText('0.915 would have prevented 1 of 1')).toBeVisible();
  await expect(page.getByText('Too few reports')).toBeVisible();
  await kiosk.press('Save');
  await expect(page.getByText('0.950 to 0.915')).toBeVisible();
  await kiosk.returnToKiosk();
  await kiosk.capture('personA', new RegExp(`${PERSON_A}.*Confidence 0\\.930`));
});

test('a low value shows its risk, can be tried, and asks before it is saved', async ({
  page,
  kiosk,
  camera,
  backend,
}) => {
  backend.fake.scriptedMatchScore = 0.7;
  await openThreshold(kiosk);
  await kiosk.choose('Strict');
  await expect(page.getByText(/^fewer than 1 in \d+/)).toBeVisible();
  await camera.show('personA');
  await kiosk.openItem('Try it');
  await expect(page.getByText('Score 0.700: not recognised at 0.950')).toBeVisible();

  await page.getByRole('slider').click({ position: { x: 2, y: 24 } });
  await kiosk.press('Increase');
  await expect(page.getByTestId('threshold-value')).toHaveText('0.505');
  await expect(page.getByText('Score 0.700: recognised at 0.505')).toBeVisible();
  await kiosk.press('Save');
  await expect(page.getByRole('dialog')).toContainText(
    /strangers were accepted at this value: about 1 in \d+/,
  );
  await kiosk.press('Save anyway');
  await expect(page.getByText('0.915 to 0.505')).toBeVisible();
  expect(backend.listEvents()).toEqual([]);
});

test.describe('against a server with no optional additions', () => {
  test.use({ backendKind: 'minimal' });

  test('neither measured rates nor a test capture are offered', async ({ page, kiosk }) => {
    await openThreshold(kiosk);
    await expect(page.getByText('Measured rates appear when')).toBeVisible();
    await expect(page.getByText('Try it')).toBeHidden();
  });
});
