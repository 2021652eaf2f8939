import type { AttendanceApiFactory } from '../src/services/api';
import { FakeAttendanceServer } from '../test/fakes/fake-attendance-server';
import { injectFaults, type Fault } from '../test/fakes/faults';
import type { PanelChoice } from './panel/DevPanel';
import { TEST_LOGINS } from './test-logins';

const UNAUTHORIZED: Fault = { failure: 401, message: 'Camera code not authorised' };

const SCRIPTS: Record<string, Fault & { matchScore?: number; sparesPing?: boolean }> = {
  Normal: {},
  Offline: { failure: 'no_reply' },
  'Slow, 3 s': { delayMs: 3000 },
  Timeout: { delayMs: 6000 },
  'Error 500': { failure: 500, sparesPing: true },
  'Refuses 422': { failure: 422, message: 'This site is closed today.', sparesPing: true },
  'Refuses 401': UNAUTHORIZED,
  'Proxy page': { failure: 'invalid_reply' },
  'Score 0.93': { matchScore: 0.93 },
};

interface DevBackend {
  fakeServer: FakeAttendanceServer;
  createApi: AttendanceApiFactory;
  serverChoice: PanelChoice;
}

/** The real server if `createRealApi` is given, else the fake; either way with scripted failures. */
export function createDevBackend(createRealApi?: AttendanceApiFactory): DevBackend {
  const fakeServer = new FakeAttendanceServer();
  let script = SCRIPTS.Normal;
  const createFakeApi: AttendanceApiFactory = ({ cameraCode }) =>
    injectFaults(fakeServer, () =>
      cameraCode === TEST_LOGINS.cameraCode ? undefined : UNAUTHORIZED,
    );
  return {
    fakeServer,
    createApi: connection =>
      injectFaults((createRealApi ?? createFakeApi)(connection), callName =>
        callName === 'ping' && script.sparesPing ? undefined : script,
      ),
    serverChoice: {
      title: createRealApi ? 'Server (real)' : 'Server (fake)',
      options: Object.keys(SCRIPTS).filter(name => !createRealApi || !SCRIPTS[name].matchScore),
      onSelect(name) {
        script = SCRIPTS[name];
        fakeServer.scriptedMatchScore = script.matchScore;
      },
    },
  };
}
