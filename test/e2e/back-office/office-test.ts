import { test as baseTest } from '@playwright/test';
import { type TestServer, startTestServer } from '../../support/server';
import { signIn } from './actions';
import { seedSampleCompany } from './sample-company';

/** Gives each test a server that holds the sample company, and a page that is signed in to it. */
export const test = baseTest.extend<{ server: TestServer }>({
  server: [
    async ({ page }, use) => {
      const server = await startTestServer({ environment: { TIME_ZONE: 'Asia/Singapore' } });
      try {
        await seedSampleCompany(server);
        await signIn(page, server.url, await server.createUser('maya@example.com'));
        await use(server);
      } finally {
        await server.close();
      }
    },
    { auto: true },
  ],
});
