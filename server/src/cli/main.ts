import { Command } from 'commander';
import { reportFatalError } from '../report-fatal-error';
import { addAccessCommands } from './access-commands';
import { addEmployeeCommands } from './employee-commands';
import { addExportCommands } from './export-commands';

const program = new Command('npm run admin --')
  .description('Administers the Lintel database at DATABASE_URL.')
  .showHelpAfterError();
addAccessCommands(program);
addEmployeeCommands(program);
addExportCommands(program);

await program.parseAsync().catch(reportFatalError);
