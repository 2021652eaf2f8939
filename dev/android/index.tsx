import { use, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import type { CameraViewProps } from '../../src/platform';
import { createAndroidAdapters } from '../../src/platform/android';
import { createDevBackend } from '../dev-backend';
import { DevPanel } from '../panel/DevPanel';
import { seedKiosk } from '../seed-kiosk';

const backend = createDevBackend();
const { camera, ...otherAdapters } = createAndroidAdapters();
let lastEmbedding: number[] | undefined;

function ObservedCameraView({ onAnalysis, ...props }: CameraViewProps): ReactElement {
  return (
    <camera.CameraView
      {...props}
      onAnalysis={(analysis, durationsMs) => {
        if (analysis.outcome?.kind === 'live') lastEmbedding = analysis.outcome.embedding;
        onAnalysis(analysis, durationsMs);
      }}
    />
  );
}

async function enrollLastFace(name: string): Promise<void> {
  if (!lastEmbedding) throw new Error('No face has passed the liveness check yet');
  backend.fakeServer.enrollEmployee(name, lastEmbedding);
}

const adapters = { ...otherAdapters, camera: { ...camera, CameraView: ObservedCameraView } };
const seeding = seedKiosk(adapters, { serverHost: 'fake', port: null, useHttps: false });

/** The real camera and storage, with the fake server. */
function AndroidDevApp(): ReactElement {
  use(seeding);
  return (
    <DevPanel choices={[backend.serverChoice]} enrollFaceInView={enrollLastFace}>
      <App adapters={adapters} createApi={backend.createApi} />
    </DevPanel>
  );
}

AppRegistry.registerComponent(appName, () => AndroidDevApp);
