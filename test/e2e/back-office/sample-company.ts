import { DateTime } from 'luxon';
import type { TestServer } from '../../support/server';
import { drawAvatar } from '../../support/server-avatars';
import { createEmbedding, createSimilarEmbedding } from '../../support/server-embeddings';
import { postCapture, sendKioskRequest } from '../../support/server-kiosk-client';

export const LONG_NAME =
  'Wolfeschlegelsteinhausenbergerdorff-Montgomery de la Cruz, Hubert Blaine Alexander Maximilian the Third';
export const MARKUP_NOTE = '=1+1 <b>x</b> Đi công tác ở Đà Nẵng';

const NAMES = [
  'Amara Okafor',
  'Nguyễn Văn Đức',
  'Sofia Lindqvist',
  'Daniel Reyes',
  'Priya Raman',
  LONG_NAME,
];
const STRANGER_INDEX = 8;
const GUEST_INDEX = 9;

/** Fills `server`, through the kiosk API, with a week of events and every kind of open item. */
export async function seedSampleCompany(server: TestServer) {
  const getTime = (daysAgo: number, time: string) =>
    DateTime.fromISO(time, { zone: server.environment.TIME_ZONE }).minus({ days: daysAgo }).toISO();
  const capture = async (index: number, capturedAt: string | null, parts = {}) => {
    const embedding = createSimilarEmbedding(createEmbedding(`person ${index}`), 0.62 + index / 90);
    const face = await drawAvatar(index);
    return (await postCapture(server, { embedding, face, capturedAt, ...parts })).body;
  };
  const captureSpecial = (
    index: number,
    time: string | null,
    specialReason: string,
    specialNote?: string,
  ) => capture(index, time, { isSpecial: true, specialReason, specialNote });

  for (const [index, name] of NAMES.entries()) {
    await server.enrollEmbedding(`004${index}`, name, createEmbedding(`person ${index}`));
    for (const daysAgo of [4, 3]) {
      await capture(index, getTime(daysAgo, `08:${index}${daysAgo}`));
      if (index !== daysAgo) await capture(index, getTime(daysAgo, `17:${daysAgo}${index}`));
    }
    await capture(
      index,
      DateTime.now()
        .minus({ minutes: 5 + 7 * index })
        .toISO(),
      { direction: 'in' },
    );
  }

  await capture(0, getTime(2, '08:02'));
  await captureSpecial(
    0,
    getTime(2, '21:47'),
    'out_of_hours',
    'Stayed for the quarter-end stock count.',
  );
  await captureSpecial(1, getTime(1, '05:31'), 'business_trip', MARKUP_NOTE);
  await capture(1, getTime(1, '18:12'));
  await captureSpecial(
    5,
    getTime(1, '09:15'),
    'other',
    'Unbroken'.repeat(20) + ' long note'.repeat(34),
  );
  await captureSpecial(STRANGER_INDEX, getTime(1, '10:40'), 'device_fault');

  const { serverEventId } = await capture(2, getTime(1, '08:45'), { face: await drawAvatar(4) });
  const report = { eventId: serverEventId, type: 'wrong_person', note: 'This was Priya.' };
  await sendKioskRequest(server, 'POST', '/reports', report);
  await capture(3, getTime(2, '21:58'));
  await capture(3, getTime(1, '06:04'));
  await capture(4, '2010-01-01T00:03:00Z', { sentAt: '2010-01-01T01:03:00Z' });

  const { guestId } = await capture(GUEST_INDEX, DateTime.now().toISO(), { subjectType: 'guest' });
  await sendKioskRequest(server, 'PATCH', `/guests/${guestId}`, {
    fullName: 'Tomás Ferreira',
    company: 'Northwind Audit',
    phone: '+44 20 7946 0018',
    hostEmployee: 'Amara Okafor',
    purpose: 'Annual audit',
  });
  await capture(2, DateTime.now().toISO(), { subjectType: 'guest', direction: 'in' });
}
