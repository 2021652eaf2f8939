import type { Command } from 'commander';
import { RefusalError } from '../errors';
import { generateCameraCode } from '../kiosks/camera-code';
import { createKiosk, newKioskSchema } from '../kiosks/kiosks';
import {
  type Credentials,
  accountSchema,
  addUser,
  newCredentialsSchema,
  removeUser,
  resetPassword,
} from '../users/users';
import { readPassword } from './read-password';
import { runCommand } from './run-command';

async function readCredentials(email: string): Promise<Credentials> {
  const account = accountSchema.parse({ email });
  return newCredentialsSchema.parse({ ...account, password: await readPassword() });
}

function runAddUser(email: string): Promise<void> {
  return runCommand(async ({ database }) => {
    if (!(await addUser(database, await readCredentials(email)))) {
      throw new RefusalError(`${email} already has an account. Use reset-password.`);
    }
    console.log(`${email} can now sign in at /office.`);
  });
}

async function runResetPassword(email: string): Promise<void> {
  await runCommand(async ({ database }) => resetPassword(database, await readCredentials(email)));
  console.log(`Changed the password of ${email}.`);
}

async function runRemoveUser(email: string): Promise<void> {
  await runCommand(({ database }) => removeUser(database, accountSchema.parse({ email }).email));
  console.log(`Removed ${email}.`);
}

async function runAddKiosk(name: string): Promise<void> {
  const kiosk = newKioskSchema.parse({ name });
  const cameraCode = generateCameraCode();
  await runCommand(({ database }) => createKiosk(database, kiosk, cameraCode));
  console.log(`Added ${kiosk.name}. Its camera code is shown only once:\n${cameraCode}`);
}

export function addAccessCommands(program: Command): void {
  program
    .command('add-user <email>')
    .description('create a back-office account; the password comes from a prompt or standard input')
    .action(runAddUser);
  program
    .command('reset-password <email>')
    .description('set a new password and sign the account out')
    .action(runResetPassword);
  program.command('remove-user <email>').description('delete an account').action(runRemoveUser);
  program
    .command('add-kiosk <name>')
    .description('create a kiosk and print its camera code')
    .action(runAddKiosk);
}
