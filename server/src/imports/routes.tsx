import { consentFormSchema } from '../employees/forms';
import { RefusalError } from '../errors';
import type { OfficeRouter } from '../office/office-router';
import { listUploadedFiles } from '../office/uploads';
import { getIdParameter, listQuerySchema } from '../office/urls';
import { ImportJobs, getImportProgress } from './import-jobs';
import { IMPORT_URL, ImportPage } from './pages/ImportPage';
import { ImportResultPage } from './pages/ImportResultPage';
import { prepareImport } from './run-import';

export function addImportRoutes(router: OfficeRouter): void {
  const jobs = new ImportJobs(router.context, router.app.log);
  router.app.addHook('onClose', () => jobs.stopJobs());

  router.addPage('/employees/import', () => <ImportPage />);

  router.addForm('/employees/import', async ({ database }, request) => {
    const { consentDate } = consentFormSchema.parse(request.body);
    const [staffList] = listUploadedFiles(request, 'staffList');
    if (!staffList) throw new RefusalError('Choose a CSV file.', 'staffList');
    const plan = await prepareImport(
      database,
      staffList.path,
      listUploadedFiles(request, 'photos'),
    );
    return { location: `${IMPORT_URL}/${await jobs.startJob(staffList.name, plan, consentDate)}` };
  });

  router.addPage('/employees/import/:id', async ({ database }, request) => (
    <ImportResultPage
      progress={await getImportProgress(database, getIdParameter(request))}
      pageNumber={listQuerySchema.parse(request.query).page}
    />
  ));
}
