import {
  CAMERA_CODE_HEADER,
  FACE_PART_NAME,
  attendancePartsSchema,
  attendanceReplySchema,
  errorReplySchema,
  matchReplySchema,
  pingReplySchema,
  type AttendanceRequest,
} from '@lintel/contract';
import axios, { type AxiosResponse, type Method } from 'axios';
import { z } from 'zod';
import type { UploadPart } from '../../platform';
import { getErrorMessage } from '../logger';
import {
  ApiError,
  REQUEST_TIMEOUT_MS,
  type AttendanceApi,
  type ServerConnection,
} from './attendance-api';
import { formatServerUrl, isPrivateHost } from './server-address';

const MAX_SERVER_MESSAGE_LENGTH = 300;

/** Guest edits and reports have no defined reply, but a proxy's HTML page is not one. */
const acknowledgementSchema = z.union([z.literal(''), z.object({})]).transform(() => undefined);

function buildAttendanceForm(request: AttendanceRequest, face: UploadPart | null): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(attendancePartsSchema.encode(request))) {
    if (value !== undefined) form.append(name, value);
  }
  // React Native's FormData takes a file as { uri, name, type }, which the DOM types do not know.
  if (face) form.append(FACE_PART_NAME, face as Blob);
  return form;
}

function parseReply<Reply>(response: AxiosResponse, url: string, schema: z.ZodType<Reply>): Reply {
  const { status, data } = response;
  // A browser's XMLHttpRequest follows redirects whatever maxRedirects says.
  const finalUrl: string = response.request?.responseURL || url;
  if (finalUrl !== url || (status >= 300 && status < 400)) {
    throw new ApiError('invalid_reply', 'The server redirected the request');
  }
  if (status >= 400) {
    const message = errorReplySchema.safeParse(data).data?.message || `HTTP ${status}`;
    throw new ApiError(status, message.slice(0, MAX_SERVER_MESSAGE_LENGTH));
  }
  const reply = schema.safeParse(data);
  if (!reply.success) {
    throw new ApiError(
      'invalid_reply',
      `The HTTP ${status} reply is not the attendance API's JSON`,
    );
  }
  return reply.data;
}

export function createHttpAttendanceApi(connection: ServerConnection): AttendanceApi {
  const client = axios.create({
    headers: { [CAMERA_CODE_HEADER]: connection.cameraCode },
    timeout: REQUEST_TIMEOUT_MS,
    maxRedirects: 0,
    validateStatus: null,
  });

  async function sendRequest<Reply>(
    method: Method,
    path: string,
    replySchema: z.ZodType<Reply>,
    data?: unknown,
  ): Promise<Reply> {
    if (!connection.useHttps && !isPrivateHost(connection.serverHost)) {
      throw new ApiError(
        'no_reply',
        `Plain HTTP to public host ${connection.serverHost} is refused`,
      );
    }
    const url = formatServerUrl(connection) + path;
    const response = await client.request({ method, url, data }).catch(error => {
      throw new ApiError('no_reply', getErrorMessage(error));
    });
    return parseReply(response, url, replySchema);
  }

  return {
    ping: () => sendRequest('GET', '/ping', pingReplySchema),
    sendAttendance: (request, face) =>
      sendRequest('POST', '/attendance', attendanceReplySchema, buildAttendanceForm(request, face)),
    updateGuest: (guestId, request) =>
      sendRequest(
        'PATCH',
        `/guests/${encodeURIComponent(guestId)}`,
        acknowledgementSchema,
        request,
      ),
    sendReport: request => sendRequest('POST', '/reports', acknowledgementSchema, request),
    matchFace: request => sendRequest('POST', '/match', matchReplySchema, request),
  };
}
