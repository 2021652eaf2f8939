import multipart, { type MultipartFields } from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { NamedFile } from '../photos/photo-files';
import { MAX_PHOTO_BYTES } from '../photos/photo-protocol';

export const MAX_UPLOADED_PHOTO_COUNT = 2000;

/** Saves a multipart form's files until the response ends, and puts its other fields in the body. */
export async function acceptUploads(app: FastifyInstance): Promise<void> {
  await app.register(multipart, {
    // A larger file is cut just above the limit, so that it alone is refused, by name.
    throwFileSizeLimit: false,
    limits: {
      fileSize: MAX_PHOTO_BYTES + 1,
      files: MAX_UPLOADED_PHOTO_COUNT + 1,
      parts: MAX_UPLOADED_PHOTO_COUNT + 20,
      fields: 16,
    },
  });
  app.addHook('preValidation', async request => {
    if (!request.isMultipart()) return;
    const { values } = await request.saveRequestFiles();
    const fields = Object.values(values as MultipartFields)
      .flat()
      .filter(part => part?.type === 'field');
    request.body = Object.fromEntries(fields.map(field => [field.fieldname, field.value]));
  });
}

export function listUploadedFiles(request: FastifyRequest, fieldName: string): NamedFile[] {
  return (request.savedRequestFiles ?? [])
    .filter(file => file.fieldname === fieldName && file.filename)
    .map(file => ({ name: file.filename, path: file.filepath }));
}
