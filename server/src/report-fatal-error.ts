import { ZodError } from 'zod';
import { isDatabaseUnavailable } from './database/connection';

function describeError(error: NodeJS.ErrnoException): string {
  if (error instanceof ZodError) {
    return error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`).join('\n');
  }
  // Standard output raises EPIPE too, when its reader has ended.
  return isDatabaseUnavailable(error) && error.code !== 'EPIPE'
    ? `Cannot reach the database at DATABASE_URL: ${error.message || error.code}`
    : error.message;
}

/** Prints why the server or a command failed, and sets the exit code. */
export function reportFatalError(error: Error): void {
  console.error(describeError(error));
  process.exitCode = 1;
}
