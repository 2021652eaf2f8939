import { ApiError, REQUEST_TIMEOUT_MS, type AttendanceApi } from '../../src/services/api';
import { sleep } from '../../src/services/time';

/** What happens to one call on its way to the server and back. */
export interface Fault {
  /** A delay of the request timeout or more ends in a timeout. */
  delayMs?: number;
  /** A status code, a network error (`no_reply`) or a proxy's page (`invalid_reply`). */
  failure?: ApiError['failure'];
  message?: string;
  /** The server carries the call out before the failure, so only the reply is lost. */
  isCommitted?: boolean;
}

export type FaultScript = (callName: keyof AttendanceApi, id?: string) => Fault | undefined;

async function applyFault<Reply>(fault: Fault = {}, call: () => Promise<Reply>): Promise<Reply> {
  const { delayMs = 0, message } = fault;
  const failure = delayMs >= REQUEST_TIMEOUT_MS ? 'no_reply' : fault.failure;
  if (delayMs > 0) await sleep(Math.min(delayMs, REQUEST_TIMEOUT_MS));
  if (failure === undefined) return call();
  if (fault.isCommitted) await call().catch(() => undefined);
  throw new ApiError(failure, message ?? `Scripted failure: ${failure}`);
}

/** Wraps `api` so that `getFault` decides the fate of each call. */
export function injectFaults(api: AttendanceApi, getFault: FaultScript): AttendanceApi {
  return {
    ping: () => applyFault(getFault('ping'), () => api.ping()),
    matchFace: request => applyFault(getFault('matchFace'), () => api.matchFace(request)),
    sendAttendance: (request, face) =>
      applyFault(getFault('sendAttendance', request.id), () => api.sendAttendance(request, face)),
    updateGuest: (guestId, request) =>
      applyFault(getFault('updateGuest', request.id), () => api.updateGuest(guestId, request)),
    sendReport: request =>
      applyFault(getFault('sendReport', request.id), () => api.sendReport(request)),
  };
}
