import { expect } from '@playwright/test';
import { clickAndLoad, decideSpecialEvent, openSection, signIn } from './actions';
import { test } from './office-test';
import { MARKUP_NOTE } from './sample-company';

test('two reviewers decide special events singly and together', async ({
  page,
  browser,
  server,
}) => {
  const amaraCard = page.getByRole('article', { name: 'Amara Okafor' });
  await openSection(page, 'Special timekeeping');

  await test.step('a card shows the picture, the note as text, the shift and the effect of declining', async () => {
    await expect(amaraCard.getByAltText('Face at the kiosk')).toHaveJSProperty('naturalWidth', 320);
    await expect(amaraCard.getByRole('listitem')).toHaveText([/08:02 Check-in/, /21:47 Check-out/]);
    await expect(amaraCard).toContainText(
      /Out of hours.*Reception.*threshold 0.915.*13 h 45 min.*If declined/,
    );
    await expect(page.getByRole('article', { name: 'Đức' }).getByRole('blockquote')).toHaveText(
      MARKUP_NOTE,
    );
  });

  await test.step('a colleague declines one event meanwhile', async () => {
    const colleaguePage = await browser.newPage({ javaScriptEnabled: false });
    await signIn(colleaguePage, server.url, await server.createUser('omar@example.com'));
    await decideSpecialEvent(colleaguePage, 'Amara Okafor', 'Decline', 'Not agreed');
    await colleaguePage.close();
  });

  await test.step('approving several names the one that was already decided', async () => {
    const selectionBar = page.getByRole('form', { name: 'Selected events' });
    await selectionBar.getByRole('checkbox').check();
    await page.getByLabel('Select Not recognised').uncheck();
    await selectionBar.getByLabel('Comment').fill('Checked with the team');
    // Enter must not choose between Approve and Decline.
    await selectionBar.getByLabel('Comment').press('Enter');
    await expect(selectionBar).toContainText('3 selected');
    await selectionBar.getByRole('button', { name: 'Approve' }).click();
    await expect(page.getByRole('status')).toHaveText('Approved 2 events.');
    await expect(page.getByRole('alert')).toContainText(
      'Amara Okafor was already declined by omar@example.com',
    );
    await expect(page.getByRole('link', { name: 'Special timekeeping 1 open' })).toBeVisible();
  });

  await test.step('a decision is reversed, and both stay on record', async () => {
    await clickAndLoad(page.getByRole('link', { name: 'Declined 1' }));
    await clickAndLoad(amaraCard.getByRole('button', { name: 'Approve' }));
    await clickAndLoad(page.getByRole('link', { name: 'Approved 3' }));
    await page.getByLabel('Reason').selectOption('Out of hours');
    await clickAndLoad(page.getByRole('button', { name: 'Search' }));
    await expect(page.getByRole('list', { name: 'History' }).getByRole('listitem')).toHaveText([
      /Declined by omar@example.com.*Not agreed/,
      /Approved by maya@example.com/,
    ]);
  });
});
