import type {
  AttendanceReply,
  AttendanceRequest,
  GuestEditRequest,
  MatchReply,
  MatchRequest,
  PingReply,
  ReportRequest,
} from '@lintel/contract';
import type { UploadPart } from '../../platform';
import { SECOND_MS } from '../time';
import type { ServerAddress } from './server-address';

export const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;

export interface ServerConnection extends ServerAddress {
  cameraCode: string;
}

/** The company's server. Every call rejects with an `ApiError`. */
export interface AttendanceApi {
  ping(): Promise<PingReply>;
  /** `face` is null when the image file is lost; the server decides whether that is acceptable. */
  sendAttendance(request: AttendanceRequest, face: UploadPart | null): Promise<AttendanceReply>;
  updateGuest(guestId: string, request: GuestEditRequest): Promise<void>;
  sendReport(request: ReportRequest): Promise<void>;
  matchFace(request: MatchRequest): Promise<MatchReply>;
}

export type AttendanceApiFactory = (connection: ServerConnection) => AttendanceApi;

export class ApiError extends Error {
  /**
   * @param failure The status of a 4xx or 5xx reply; `no_reply` for a timeout or network error;
   *   `invalid_reply` for a redirect or a body that is not the contract's.
   */
  constructor(
    readonly failure: number | 'no_reply' | 'invalid_reply',
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}
