import '../../web/page.css';
import { deleteDB } from 'idb';
import type { ReactElement } from 'react';
import { App } from '../../src/App';
import { createWebAdapters } from '../../src/platform/web';
import { createHttpAttendanceApi } from '../../src/services/api';
import { mountInSingleTab } from '../../web/mount';
import { createDevBackend } from '../dev-backend';
import { DevPanel } from '../panel/DevPanel';
import { SEEDED_KEY, seedKiosk } from '../seed-kiosk';
import { createSampleCamera, drawScene } from './sample-camera';
import { SAMPLE_PEOPLE, SCENES } from './sample-scenes';

const RESET_KEY = 'lintel-dev-reset';

const hasRealServer = import.meta.env.VITE_SERVER === 'real';
const databaseName = `lintel-dev-${import.meta.env.VITE_SERVER}`;
const backend = createDevBackend(hasRealServer ? createHttpAttendanceApi : undefined);

async function enrollPicture(name: string, canvas: HTMLCanvasElement): Promise<void> {
  const body = await new Promise<Blob | null>(resolve =>
    canvas.toBlob(resolve, 'image/jpeg', 0.95),
  );
  const response = await fetch(`/dev/enroll?${new URLSearchParams({ name })}`, {
    method: 'POST',
    body,
  });
  if (!response.ok) throw new Error(await response.text());
  if (!hasRealServer) backend.fakeServer.enrollEmployee(name, await response.json());
}

/** The database is deleted after the reload, when nothing holds it open. */
function resetKiosk(target: 'first-run' | 'sample'): void {
  sessionStorage.setItem(RESET_KEY, target);
  location.reload();
}

async function createDevApp(): Promise<ReactElement> {
  const camera = createSampleCamera();
  const adapters = { ...createWebAdapters(databaseName), camera: camera.adapter };
  const resetTarget = sessionStorage.getItem(RESET_KEY);
  sessionStorage.removeItem(RESET_KEY);
  if (resetTarget) await deleteDB(databaseName);
  if (resetTarget === 'first-run') await adapters.settingsStore.setItem(SEEDED_KEY, 'true');
  await seedKiosk(adapters, {
    serverHost: location.hostname,
    port: Number(location.port) || null,
    useHttps: false,
  });

  for (const { name, loadEnrollment } of SAMPLE_PEOPLE) {
    await enrollPicture(name, drawScene(await loadEnrollment()));
  }
  const sceneNames = Object.keys(SCENES);
  await camera.showScene(sceneNames[0]);

  return (
    <DevPanel
      choices={[
        { title: 'The camera sees', options: sceneNames, onSelect: camera.showScene },
        backend.serverChoice,
      ]}
      enrollFaceInView={name => enrollPicture(name, camera.canvas)}
      actions={{
        'Reset to first run': () => resetKiosk('first-run'),
        'Reset to sample': () => resetKiosk('sample'),
        ...(hasRealServer && { 'Back office': () => void open('/office') }),
      }}
    >
      <App adapters={adapters} createApi={backend.createApi} />
    </DevPanel>
  );
}

mountInSingleTab(createDevApp);
