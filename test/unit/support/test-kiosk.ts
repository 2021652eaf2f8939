import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, vi } from 'vitest';
import { sendCaptureEvent, startRuntime } from '../../../src/redux';
import { createConfig, storeConfig } from '../../../src/services/config';
import { FakeAttendanceServer } from '../../fakes/fake-attendance-server';
import { injectFaults } from '../../fakes/faults';
import { createEmbedding } from '../../support/server-embeddings';
import { createMemoryDevice } from './memory-device';

export const CAMERA_CODE = 'UNIT-TEST-CODE';
export const CROP = { pixels: new Uint8Array(4), width: 1, height: 1, bytesPerRow: 4 };
export const OFFLINE = () => ({ failure: 'no_reply' });

export const advanceTime = durationMs => vi.advanceTimersByTimeAsync(durationMs);
export const shiftWallClock = offsetMs => vi.setSystemTime(Date.now() + offsetMs);

export function useFakeClock() {
  beforeEach(() => void vi.useFakeTimers({ now: new Date('2027-03-01T08:00:00Z') }));
  afterEach(() => void vi.useRealTimers());
}

/** The app's real runtime, with no screens, on a memory disk and a fake that knows Ada and Ben. */
export async function startTestKiosk(settings = {}) {
  const device = createMemoryDevice();
  const server = new FakeAttendanceServer();
  for (const name of ['Ada', 'Ben']) server.enrollEmployee(name, createEmbedding(name));
  const connection = { serverHost: 'server', port: null, useHttps: true, cameraCode: CAMERA_CODE };
  await storeConfig(device.powerOn(), createConfig({ ...connection, ...settings }));

  const kiosk = {
    device,
    server,
    getFault: () => undefined,
    /** Every call except pings, as { callName, id, timeMs }. */
    calls: [],
    getState: () => kiosk.store.getState(),
    send: event => kiosk.store.dispatch(sendCaptureEvent(event)),
    getRecord: id => kiosk.services.outbox.records.getRecord(id),
    listEvents: () => [...kiosk.services.outbox.records.iterateEvents()],

    /** Cuts the power, then starts the app again. */
    async restart() {
      vi.clearAllTimers();
      const adapters = device.powerOn();
      const bootIndex = device.bootCount;
      const api = injectFaults(server, (callName, id) => {
        if (bootIndex !== device.bootCount) throw new Error('a stopped app made a call');
        if (callName !== 'ping') kiosk.calls.push({ callName, id, timeMs: performance.now() });
        return kiosk.getFault(callName, id);
      });
      Object.assign(kiosk, await startRuntime({ adapters, createApi: () => api }));
      await advanceTime(0);
    },

    /** Stores an event and starts its delivery, bypassing the capture rules. */
    async enqueueEvent(name = 'Ada', fields = {}) {
      const { outbox } = kiosk.services;
      const defaults = {
        id: randomUUID(),
        subjectType: 'employee',
        direction: 'auto',
        isSpecial: false,
        livenessScore: 0.9,
        recognitionThreshold: 0.915,
      };
      const event = await outbox.enqueueEvent(
        { ...defaults, ...fields },
        CROP,
        createEmbedding(name),
      );
      void outbox.deliverEvent(event);
      return event;
    },

    async recordEvent(name, fields) {
      const { id } = await kiosk.enqueueEvent(name, fields);
      await advanceTime(0);
      return id;
    },
  };
  await kiosk.restart();
  return kiosk;
}
