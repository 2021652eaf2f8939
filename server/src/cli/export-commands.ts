import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { type Command, Option } from 'commander';
import { CSV_FORMAT_NAMES } from '../exports/csv';
import { exportEvents } from '../exports/export-events';
import { exportHours } from '../exports/export-hours';
import { exportOptionsSchema } from '../exports/export-options';
import { formatCount } from '../labels';
import { toTimeRange } from '../local-time';
import { countOpenItems } from '../review/open-counts';
import { runCommand } from './run-command';

function runExport({ hours, output, ...values }: { hours?: true; output?: string }): Promise<void> {
  const options = exportOptionsSchema.parse(values);
  return runCommand(async context => {
    const chunks = (hours ? exportHours : exportEvents)(context, options);
    await pipeline(chunks, output ? createWriteStream(output) : process.stdout);
    const range = toTimeRange(options, context.settings.timeZone);
    const { decisionCount, reviewCount } = await countOpenItems(context.database, range);
    const counts = [
      formatCount(decisionCount, 'open decision'),
      formatCount(reviewCount, 'open review'),
    ];
    console.error(
      `This period has ${counts.join(' and ')}. Times are in ${context.settings.timeZone}.`,
    );
  });
}

export function addExportCommands(program: Command): void {
  program
    .command('export-attendance')
    .description('write the events of a period as CSV')
    .requiredOption('--from <date>', 'first day, as YYYY-MM-DD')
    .requiredOption('--to <date>', 'last day, as YYYY-MM-DD')
    .option('--hours', 'write daily hours in place of events')
    .addOption(
      new Option('--format <name>', 'CSV dialect').choices(CSV_FORMAT_NAMES).default('plain'),
    )
    .option('--output <file>', 'default: standard output (use "npm run -s admin")')
    .action(runExport);
}
