import { ApiError, type AttendanceApi } from '../api';
import { SECOND_MS, type MonotonicClock } from '../time';

export const MAX_CLOCK_SKEW_MS = 60 * SECOND_MS;

export type ConnectionProblem = 'offline' | 'unauthorized' | 'not_api' | 'server_error';

export type ConnectionTestResult =
  | {
      status: 'online';
      latencyMs: number;
      serverTime: string;
      /** Positive when the device's clock is ahead of the server's. */
      skewMs: number;
      capabilities: string[];
    }
  | { status: ConnectionProblem };

function classifyFailure(error: unknown): ConnectionProblem {
  const failure = error instanceof ApiError ? error.failure : 'no_reply';
  if (failure === 'no_reply') return 'offline';
  if (failure === 'invalid_reply') return 'not_api';
  if (failure === 401 || failure === 403) return 'unauthorized';
  return failure >= 500 || failure === 408 || failure === 429 ? 'server_error' : 'not_api';
}

export async function testConnection(
  api: AttendanceApi,
  clock: MonotonicClock,
): Promise<ConnectionTestResult> {
  const startMs = clock.getMonotonicMs();
  try {
    const { serverTime, capabilities = [] } = await api.ping();
    const latencyMs = clock.getMonotonicMs() - startMs;
    const skewMs = Date.now() - latencyMs / 2 - Date.parse(serverTime);
    return { status: 'online', latencyMs, serverTime, skewMs, capabilities };
  } catch (error) {
    return { status: classifyFailure(error) };
  }
}
