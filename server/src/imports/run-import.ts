import { readFile } from 'node:fs/promises';
import { type Context, runInTransaction } from '../context';
import type { Database, ImportOutcome, ImportRowsTable } from '../database/schema';
import { type Employee, findOrCreateEmployee, selectEmployees } from '../employees/employees';
import { enrollFaces, listFaces } from '../employees/enrollment';
import { getRefusalMessage } from '../errors';
import { computeSha256 } from '../hashing';
import type { NamedFile } from '../photos/photo-files';
import { parseStaffList } from './parse-staff-list';
import { type ImportPlan, type PlannedRow, planImport } from './plan-import';

export type RowResult = Omit<ImportRowsTable, 'importId'>;

interface PhotoResults {
  addedCount: number;
  problems: string[];
}

export async function prepareImport(
  database: Database,
  staffListPath: string,
  files: NamedFile[],
): Promise<ImportPlan> {
  const staffRows = parseStaffList(await readFile(staffListPath));
  return planImport(staffRows, files, await selectEmployees(database).execute());
}

async function importPhotos(
  context: Context,
  employee: Employee,
  photos: NamedFile[],
  consentDate: string | undefined,
): Promise<PhotoResults> {
  if (employee.faceDataDeletedAt) {
    return { addedCount: 0, problems: ['Their face data was deleted, so no photo is imported.'] };
  }
  const knownFaces = await listFaces(context.database, employee.id);
  if (photos.length + knownFaces.length === 0) {
    return { addedCount: 0, problems: [`There is no photo named ${employee.code}.jpg.`] };
  }
  const results: PhotoResults = { addedCount: 0, problems: [] };
  for (const photo of photos) {
    const bytes = await readFile(photo.path);
    const sourceHash = computeSha256(bytes);
    if (knownFaces.some(face => face.sourceHash.equals(sourceHash))) continue;
    try {
      const face = await context.photoAnalyzer.extractFace(bytes);
      await enrollFaces(context, employee.id, [face], consentDate);
      results.addedCount++;
    } catch (error) {
      results.problems.push(`${photo.name}: ${getRefusalMessage(error)}`);
    }
  }
  return results;
}

/** An employee whose photo is missing or refused is still added, for manual entry. */
export async function importRow(
  context: Context,
  { photos, problem, ...row }: PlannedRow,
  consentDate: string | undefined,
): Promise<RowResult> {
  if (problem) return { ...row, outcome: 'refused', problem };
  try {
    const employee = await runInTransaction(context, ({ database }) =>
      findOrCreateEmployee(database, row),
    );
    const { addedCount, problems } = await importPhotos(context, employee, photos, consentDate);
    const knownOutcome = addedCount > 0 ? 'updated' : 'unchanged';
    const outcome = employee.isNew ? 'added' : knownOutcome;
    return { ...row, outcome, problem: problems.join(' ') || null };
  } catch (error) {
    return { ...row, outcome: 'refused', problem: getRefusalMessage(error) };
  }
}

export function summarizeResults(results: Pick<RowResult, 'outcome' | 'problem'>[]): string {
  const outcomes: ImportOutcome[] = ['added', 'updated', 'unchanged', 'refused'];
  const counts = outcomes.map(
    outcome => `${results.filter(result => result.outcome === outcome).length} ${outcome}`,
  );
  const problemCount = results.filter(result => result.problem).length;
  return `${counts.join(', ')}. Rows that need attention: ${problemCount}.`;
}
