import { type OfficeRouter, reportSuccess } from '../office/office-router';
import { getIdParameter } from '../office/urls';
import { generateCameraCode } from './camera-code';
import { createKiosk, listKiosks, newKioskSchema, revokeKiosk } from './kiosks';
import { CameraCodePage } from './pages/CameraCodePage';
import { KiosksPage } from './pages/KiosksPage';

export function addKioskRoutes(router: OfficeRouter): void {
  router.addPage('/kiosks', async ({ database }) => (
    <KiosksPage kiosks={await listKiosks(database)} />
  ));

  router.addForm('/kiosks', async ({ database }, request) => {
    const kiosk = newKioskSchema.parse(request.body);
    const cameraCode = generateCameraCode();
    // Reloading the page repeats the form, and leads back to the list.
    if (!(await createKiosk(database, kiosk, cameraCode))) return {};
    const serverUrl = `${request.protocol}://${request.host}`;
    return {
      page: <CameraCodePage name={kiosk.name} cameraCode={cameraCode} serverUrl={serverUrl} />,
    };
  });

  router.addForm('/kiosks/:id/revoke', async ({ database }, request) => {
    await revokeKiosk(database, getIdParameter(request));
    return reportSuccess('The camera code was revoked.');
  });
}
