import { randomUUID } from 'node:crypto';
import { CAMERA_CODE_HEADER, RECOMMENDED_RECOGNITION_THRESHOLD } from '@lintel/contract';
import { drawAvatar } from './server-avatars';

export interface KioskConnection {
  url: string;
  cameraCode: string;
}

let defaultFace: Promise<Buffer> | undefined;

/** Sends a kiosk call. A `body` other than FormData is sent as JSON. */
export async function sendKioskRequest(
  { url, cameraCode }: KioskConnection,
  method: string,
  path: string,
  body?: object,
) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url + path, {
    method,
    headers: {
      [CAMERA_CODE_HEADER]: cameraCode,
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
  });
  const text = await response.text();
  return { status: response.status, body: text && JSON.parse(text) };
}

/**
 * The form of a live employee capture, overridden by `parts`. An undefined part is omitted, a Buffer
 * becomes a file, and any other value that is not a string is sent as JSON.
 */
async function createCaptureForm(parts: Record<string, unknown>): Promise<FormData> {
  const form = new FormData();
  const defaults = {
    id: randomUUID(),
    capturedAt: new Date().toISOString(),
    subjectType: 'employee',
    direction: 'auto',
    isSpecial: false,
    livenessScore: 0.97,
    recognitionThreshold: RECOMMENDED_RECOGNITION_THRESHOLD,
    face: await (defaultFace ??= drawAvatar(0)),
  };
  for (const [name, value] of Object.entries<unknown>({ ...defaults, ...parts })) {
    if (Buffer.isBuffer(value)) {
      form.set(name, new Blob([new Uint8Array(value)], { type: 'image/jpeg' }), 'face.jpg');
    } else if (value !== undefined) {
      form.set(name, typeof value === 'string' ? value : JSON.stringify(value));
    }
  }
  return form;
}

export async function postCapture(connection: KioskConnection, parts: Record<string, unknown>) {
  return sendKioskRequest(connection, 'POST', '/attendance', await createCaptureForm(parts));
}
