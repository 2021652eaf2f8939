import { z } from 'zod';
import { getTimestamp } from '../time';

export const MAX_LOG_ENTRY_COUNT = 500;
const MAX_MESSAGE_LENGTH = 300;

export const logEntrySchema = z.object({
  ts: z.string(),
  level: z.enum(['info', 'warning', 'error']),
  message: z.string(),
});

export type LogEntry = z.infer<typeof logEntrySchema>;

/** Messages must not contain a PIN, camera code, image, embedding or text from the server. */
export type Logger = (level: LogEntry['level'], message: string) => void;

export function createLogger(writeEntry: (entry: LogEntry) => void): Logger {
  return (level, message) =>
    writeEntry({ ts: getTimestamp(), level, message: message.slice(0, MAX_MESSAGE_LENGTH) });
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message || error.name : String(error);
}
