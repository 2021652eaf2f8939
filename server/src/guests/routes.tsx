import { submitFaceDataDeletion } from '../employees/forms';
import type { OfficeRouter } from '../office/office-router';
import { listQuerySchema } from '../office/urls';
import { listGuests } from './guest-queries';
import { GuestsPage } from './pages/GuestsPage';

export function addGuestRoutes(router: OfficeRouter): void {
  router.addPage('/guests', async (context, request) => {
    const filter = listQuerySchema.parse(request.query);
    return <GuestsPage guests={await listGuests(context, filter)} filter={filter} />;
  });
  router.addForm('/guests/:id/delete-face-data', submitFaceDataDeletion);
}
