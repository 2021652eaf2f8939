import { PERSON_A, PERSON_B, expect, test } from '../support/kiosk-test';

const getFrameCorner = kiosk => kiosk.frame.getByTestId('face-frame-corner').first();

test.describe('on PostgreSQL', () => {
  test.use({ backendKind: 'real' });

  test('acceptance check 2: live detection', async ({
    context,
    newKiosk: kiosk,
    appUrl,
    backend,
  }) => {
    const contactedHosts = new Set();
    context.on('request', request => contactedHosts.add(new URL(request.url()).host));
    await kiosk.setUp(appUrl, backend);
    await expect(getFrameCorner(kiosk)).toHaveCSS('border-top-color', 'rgb(139, 139, 139)');

    await kiosk.capture(
      'personA',
      new RegExp(`^Checked in${PERSON_A}\\d\\d:\\d\\d · Confidence 0\\.9\\d\\d$`),
    );
    await expect(kiosk.result).toHaveRole('alert');
    await expect(getFrameCorner(kiosk)).toHaveCSS('border-top-color', 'rgb(98, 194, 104)');
    expect((await kiosk.getHistory('face-frame')).slice(-3)).toEqual([
      'Searching',
      'Checking',
      'Accepted',
    ]);
    expect(await backend.listEvents()).toMatchObject([{ name: PERSON_A, direction: 'in' }]);

    await kiosk.capture('stranger', 'Not recognised');
    expect((await backend.listEvents())[1]).toMatchObject({ name: null, direction: null });
    contactedHosts.delete('');
    expect(contactedHosts).toEqual(new Set([new URL(appUrl).host, new URL(backend.url).host]));
  });
});

test('acceptance check 3: photo spoof', async ({ page, kiosk }) => {
  const methods = new Set();
  page.on('request', request => methods.add(request.method()));
  await kiosk.capture('print', 'Fake face detected');
  await expect(getFrameCorner(kiosk)).toHaveCSS('border-top-color', 'rgb(229, 49, 49)');
  await expect(kiosk.prompt).toHaveText('Paused for 5 seconds');
  expect(methods).not.toContain('POST');
});

test('acceptance check 5: cooldown', async ({ kiosk, backend }) => {
  await kiosk.capture('personA', 'Checked in');
  await kiosk.stepAway();
  await kiosk.capture('personA', `Already recorded${PERSON_A}`);
  expect(backend.listEvents()).toHaveLength(1);
});

test('a line: the nearer of two, the next in the same position, and one who lingers', async ({
  page,
  kiosk,
  backend,
}) => {
  await kiosk.capture('twoPeople', PERSON_B);
  const { x, width } = await kiosk.frame.boundingBox();
  // The nearer person is left of centre for the camera, so right of centre in the mirrored preview.
  expect((x + width / 2) / page.viewportSize().width).toBeGreaterThan(0.53);

  await kiosk.capture('personA', PERSON_A);
  await expect(kiosk.prompt).toHaveText(`Already recorded${PERSON_A}`);
  expect(backend.listEvents()).toMatchObject([{ name: PERSON_B }, { name: PERSON_A }]);
});

test("a slow reply is not shown as the next person's result", async ({
  page,
  kiosk,
  camera,
  backend,
}) => {
  backend.getFault = callName => (callName === 'sendAttendance' ? { delayMs: 3000 } : undefined);
  await Promise.all([page.waitForRequest(/attendance/), camera.show('personA')]);
  await kiosk.capture('personB', PERSON_B);
  expect(await kiosk.getHistory('notice')).toEqual([`Previous person: ${PERSON_A} · Checked in`]);
  expect(await kiosk.getHistory('result')).toHaveLength(1);
});

test('check-in and check-out differ in words and sound, and a long name fits', async ({
  kiosk,
  backend,
}) => {
  const longName =
    'Nguyễn Hoàng Thị Phương Thảo 山田太郎 Александровна Featherstonehaugh-Cholmondeley';
  backend.fake.people[1].details.fullName = longName;
  backend.fake.people[1].lastDirection = 'in';
  await kiosk.capture('personA', 'Checked in');
  await kiosk.capture('personB', 'Checked out');
  const name = kiosk.result.getByText(longName);
  await expect(name).toBeInViewport({ ratio: 1 });
  expect(await name.evaluate(element => element.scrollHeight - element.clientHeight)).toBeLessThan(
    2,
  );
  expect(new Set(await kiosk.getHistory('sound')).size).toBe(2);
});

test('the kiosk tells people what to do, and ignores a passer-by', async ({
  kiosk,
  camera,
  backend,
}) => {
  for (const [sceneName, instruction] of [
    ['tooFar', 'Come a little closer'],
    ['tooClose', 'Step back a little'],
    ['offCenter', 'Move to the middle'],
    ['dark', 'Too dark. Face the light'],
    ['passerBy', 'Stand here to check in or out'],
  ]) {
    await camera.show(sceneName);
    await expect(kiosk.prompt).toHaveText(instruction);
  }
  expect([backend.listEvents(), await kiosk.getHistory('result')]).toEqual([[], []]);
});
