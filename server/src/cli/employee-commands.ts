import { readdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { type Command, Option } from 'commander';
import { z } from 'zod';
import { employeeDetailsSchema } from '../employees/employees';
import { enrollEmployee } from '../employees/enrollment';
import { dateSchema } from '../fields';
import { type RowResult, importRow, prepareImport, summarizeResults } from '../imports/run-import';
import { type NamedFile, extractFaces } from '../photos/photo-files';
import { runCommand } from './run-command';

const optionsSchema = z.object({
  consentDate: dateSchema.optional(),
  photos: z.string().optional(),
});

async function runEnroll(
  code: string,
  name: string,
  paths: string[],
  options: unknown,
): Promise<void> {
  const details = employeeDetailsSchema.parse({ code, name });
  const { consentDate } = optionsSchema.parse(options);
  const files = paths.map(path => ({ name: path, path }));
  await runCommand(async context => {
    const faces = await extractFaces(context.photoAnalyzer, files);
    await enrollEmployee(context, details, faces, consentDate);
  });
  console.log(`Enrolled ${details.name} (${details.code}).`);
}

/** The files in `directory` and in its subdirectory "photos". */
async function listFiles(directory: string): Promise<NamedFile[]> {
  const files: NamedFile[] = [];
  for (const entry of await readdir(directory, { withFileTypes: true })) {
    const path = join(directory, entry.name);
    if (!entry.isDirectory()) files.push({ name: entry.name, path });
    else if (entry.name.toLowerCase() === 'photos') files.push(...(await listFiles(path)));
  }
  return files;
}

function formatResult({ rowNumber, code, name, outcome, problem }: RowResult): string {
  return [code, name, outcome, ...(problem ? [`Row ${rowNumber}: ${problem}`] : [])].join('\t');
}

function runImport(path: string, options: unknown): Promise<void> {
  const { consentDate, photos = dirname(path) } = optionsSchema.parse(options);
  return runCommand(async context => {
    const plan = await prepareImport(context.database, path, await listFiles(photos));
    const results = [];
    for (const row of plan.rows) {
      const result = await importRow(context, row, consentDate);
      results.push(result);
      console.log(`${results.length}/${plan.rows.length}\t${formatResult(result)}`);
    }
    if (plan.unusedPhotoNames.length > 0) {
      console.log(`Photos that match no row: ${plan.unusedPhotoNames.join(', ')}`);
    }
    console.log(summarizeResults(results));
    if (results.some(result => result.outcome === 'refused')) process.exitCode = 1;
  });
}

export function addEmployeeCommands(program: Command): void {
  const consentOption = new Option(
    '--consent-date <date>',
    'day of consent to face recognition, as YYYY-MM-DD (default: today)',
  );
  program
    .command('enroll-employee <code> <name> <photo...>')
    .description('add an employee, or add photos to one')
    .addOption(consentOption)
    .action(runEnroll);
  program
    .command('import-employees <file>')
    .description('import a CSV file of code and name, with photos named by code')
    .option('--photos <directory>', 'default: beside the file, or in "photos" beside it')
    .addOption(consentOption)
    .action(runImport);
}
