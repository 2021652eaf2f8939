import { expect, test } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { createTestDatabase } from '../../support/database';

// Both runs write Vite's dependency cache.
test.describe.configure({ mode: 'default' });

async function readUrl(output) {
  for await (const line of createInterface(output)) {
    const [, url] = /Lintel is running at (\S+)/.exec(line) ?? [];
    if (url) return url;
  }
  throw new Error('dev/start.ts exited without printing its URL');
}

for (const serverKind of ['fake', 'real']) {
  test(`npm run dev checks a sample person in by name, with the ${serverKind} server`, async ({
    page,
  }) => {
    const database = serverKind === 'real' ? await createTestDatabase() : null;
    const child = spawn(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
      env: { ...process.env, DATABASE_URL: database?.url ?? '', PORT: '0' },
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    const exit = once(child, 'exit');
    try {
      await page.goto(await readUrl(child.stdout));
      await expect(page.getByTestId('result')).toContainText('Checked inAnders Holm', {
        timeout: 60_000,
      });
      await expect(page.getByText(`Server (${serverKind})`)).toBeVisible();
    } finally {
      child.kill();
      await exit;
      await database?.drop();
    }
  });
}
