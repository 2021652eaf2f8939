import { randomUUID } from 'node:crypto';
import { MATCH_CAPABILITY, SCORE_SCALE_CAPABILITY } from '@lintel/contract';
import { describe, expect, test } from 'vitest';
import { sendKioskRequest } from '../support/server-kiosk-client';
import { OfficeClient, createSignedInClient } from '../support/server-office-client';
import { startFileServer } from './support/fixtures';

const server = await startFileServer({ TRUST_PROXY: '127.0.0.1' });

async function getPingStatus(cameraCode: string) {
  return (await sendKioskRequest({ url: server.url, cameraCode }, 'GET', '/ping')).status;
}

describe('camera codes', () => {
  test('/ping lists the capabilities', async () => {
    const { body } = await sendKioskRequest(server, 'GET', '/ping');
    expect(body.capabilities).toEqual([MATCH_CAPABILITY, SCORE_SCALE_CAPABILITY]);
  });

  test('a code is shown once, stored hashed, accepted as typed, and can be revoked', async () => {
    const office = await createSignedInClient(server);
    const form = { id: randomUUID(), name: 'Gate', returnUrl: '/office/kiosks' };
    const [cameraCode] = /(\w{4}-){3}\w{4}/.exec(
      (await office.submitForm('/office/kiosks', form)).text,
    )!;
    const { text } = await office.submitForm('/office/kiosks', form);
    expect(text).toContain('Gate Not set up Never');
    const rows = await server.query('select kiosks::text from kiosks');
    expect(rows).toHaveLength(2);

    for (const separator of ['-', ' ', '']) {
      expect(await getPingStatus(cameraCode.toLowerCase().replaceAll('-', separator))).toBe(200);
    }
    expect(JSON.stringify([text, rows, server.getProcess().logLines])).not.toMatch(
      new RegExp(cameraCode.replaceAll('-', '.?'), 'i'),
    );
    expect((await office.openPage('/office/kiosks')).text).toContain('Gate Online');
    await office.submitForm(`/office/kiosks/${form.id}/revoke`);
    expect(await getPingStatus(cameraCode)).toBe(401);
  });

  test('guessing is rate-limited, and a valid code from the same address is not', async () => {
    const statuses = [];
    for (let index = 0; index < 32; index++) statuses.push(await getPingStatus(`WRONG-${index}`));
    expect(statuses.slice(29)).toEqual([401, 429, 429]);
    expect(await getPingStatus(server.cameraCode)).toBe(200);
  });

  test('a kiosk on another origin may edit a guest and read a refusal', async () => {
    const headers = { Origin: 'https://kiosk.example', 'Access-Control-Request-Method': 'PATCH' };
    const preflight = await fetch(`${server.url}/guests/1`, { method: 'OPTIONS', headers });
    expect(preflight.status).toBe(204);
    expect(preflight.headers.get('Access-Control-Allow-Methods')).toContain('PATCH');
    expect(
      (await fetch(`${server.url}/ping`, { headers })).headers.get('Access-Control-Allow-Origin'),
    ).toBe('*');
    expect(
      (await fetch(`${server.url}/office/sign-in`, { headers })).headers.has(
        'Access-Control-Allow-Origin',
      ),
    ).toBe(false);
  });
});

describe('back office', () => {
  test.each([
    'attendance',
    'special',
    'review',
    'employees/suggestions',
    'export/events.csv',
    `captures/${randomUUID()}`,
    `photos/${randomUUID()}`,
  ])('a camera code does not open page %#', async path => {
    const headers = { 'X-Camera-Code': server.cameraCode };
    expect(
      (await new OfficeClient(server.url).openPage(`/office/${path}`, { headers })).path,
    ).toMatch(/^\/office\/sign-in/);
  });

  test('accounts are added, reset and removed on the command line', async () => {
    const office = new OfficeClient(server.url);
    const [email, password, newPassword] = ['Kim@Example.com', randomUUID(), randomUUID()];
    expect(await server.runAdmin(['add-user', email], 'short')).toMatchObject({
      exitCode: 1,
      stderr: 'password: Use at least 10 characters.\n',
    });
    await server.runAdmin(['add-user', email], `${password}\n`);
    expect((await office.signIn({ email: ' kim@example.com', password })).path).toBe(
      '/office/attendance',
    );

    await server.runAdmin(['reset-password', email], newPassword);
    expect((await office.openPage('/office/review')).path).toContain('sign-in');
    expect((await office.signIn({ email, password })).status).toBe(401);
    expect((await office.signIn({ email, password: newPassword })).status).toBe(200);

    await server.runAdmin(['remove-user', email]);
    expect((await office.openPage('/office/review')).path).toContain('sign-in');
  });

  test('cookies are HttpOnly, SameSite and, behind HTTPS, Secure', async () => {
    const response = await fetch(`${server.url}/office/sign-in`, {
      headers: { 'X-Forwarded-Proto': 'https' },
    });
    expect(response.headers.get('Set-Cookie')).toMatch(
      /Path=\/office; HttpOnly; Secure; SameSite=Lax/,
    );
  });

  test('a form without its CSRF token changes nothing', async () => {
    const office = await createSignedInClient(server);
    expect((await office.submitForm('/office/kiosks', { _csrf: '', name: 'Forged' })).status).toBe(
      403,
    );
    const upload = {
      _csrf: '',
      code: 'F1',
      name: 'Forged',
      consentDate: '2025-01-01',
      photos: new File([], ''),
    };
    expect((await office.submitForm('/office/employees/new', upload)).status).toBe(403);
    expect(
      await server.query("select from kiosks where name = 'Forged' union all select from people"),
    ).toEqual([]);
  });

  test('a session ends on sign-out and on expiry', async () => {
    const [leavingClient, idleClient] = [
      await createSignedInClient(server, 'leaver@example.com'),
      await createSignedInClient(server),
    ];
    await leavingClient.submitForm('/office/sign-out');
    expect(
      await server.query("select from user_sessions where email = 'leaver@example.com'"),
    ).toEqual([]);
    await server.query("update user_sessions set expires_at = now() - interval '1 second'");
    expect((await idleClient.openPage('/office/review')).path).toContain('sign-in');
  });

  test.each([
    ['/office/review', '/office/review'],
    ['//other.example/office/', '/office/attendance'],
  ])('sign-in with next=%s leads to %s', async (next, expectedPath) => {
    const office = new OfficeClient(server.url);
    const { path } = await office.openPage(`/office/sign-in?next=${next}`);
    expect((await office.submitForm(path, await server.createUser())).path).toBe(expectedPath);
  });

  test('wrong passwords are rate-limited', async () => {
    const office = new OfficeClient(server.url);
    const credentials = await server.createUser();
    for (let index = 0; index < 10; index++)
      await office.signIn({ ...credentials, password: 'wrong' });
    expect(await office.signIn(credentials)).toMatchObject({
      status: 429,
      text: expect.stringContaining('Too many attempts'),
    });
  });
});
