import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { type Context, runInTransaction } from '../context';
import { correctEvent } from '../corrections/corrections';
import { eventVersionSchema } from '../corrections/event-version';
import { RefusalError } from '../errors';
import { dateSchema } from '../fields';
import { deleteFaceData } from '../gallery/delete-face-data';
import { type FormOutcome, reportSuccess } from '../office/office-router';
import { listUploadedFiles } from '../office/uploads';
import { getIdParameter } from '../office/urls';
import type { Face } from '../photos/photo-analyzer';
import { extractFaces } from '../photos/photo-files';
import { getCapturedFace } from './capture-enrollment';
import { getEmployeeUrl } from './employee-urls';
import { createEmployee, employeeDetailsSchema, updateEmployee } from './employees';
import { enrollFaces, removePhoto, setEmployeeActive } from './enrollment';

const MAX_PHOTOS_PER_FORM = 10;

export const consentFormSchema = z.object({ consentDate: dateSchema });

const newEmployeeFormSchema = employeeDetailsSchema.extend({
  ...consentFormSchema.shape,
  capture: eventVersionSchema.optional(),
});

// The consent date is in the photo form until it is recorded, and in the details form from then on.
const photosFormSchema = consentFormSchema.partial();
const detailsFormSchema = employeeDetailsSchema.extend(photosFormSchema.shape);

const activationFormSchema = z.object({ isActive: z.stringbool() });

function extractUploadedFaces(context: Context, request: FastifyRequest): Promise<Face[]> {
  const files = listUploadedFiles(request, 'photos');
  if (files.length > MAX_PHOTOS_PER_FORM) {
    throw new RefusalError(`Choose at most ${MAX_PHOTOS_PER_FORM} photos.`, 'photos');
  }
  return extractFaces(context.photoAnalyzer, files);
}

/** Enrolling from a capture also assigns that capture to the new employee. */
export async function submitNewEmployee(
  context: Context,
  request: FastifyRequest,
): Promise<FormOutcome> {
  const { capture, consentDate, ...details } = newEmployeeFormSchema.parse(request.body);
  const faces = capture
    ? [await getCapturedFace(context.database, capture.id)]
    : await extractUploadedFaces(context, request);
  return runInTransaction(context, async transaction => {
    const { id } = await createEmployee(transaction.database, details);
    await enrollFaces(transaction, id, faces, consentDate);
    if (capture) {
      const correctionRequest = { ...capture, userEmail: request.session.email };
      await correctEvent(transaction, correctionRequest, { action: 'assigned', personId: id });
    }
    return reportSuccess(`${details.name} was added.`, getEmployeeUrl(id));
  });
}

export async function submitDetails(
  context: Context,
  request: FastifyRequest,
): Promise<FormOutcome> {
  const id = getIdParameter(request);
  const details = detailsFormSchema.parse(request.body);
  await runInTransaction(context, ({ database }) => updateEmployee(database, id, details));
  return reportSuccess('The details were saved.');
}

export async function submitActivation(
  context: Context,
  request: FastifyRequest,
): Promise<FormOutcome> {
  const { isActive } = activationFormSchema.parse(request.body);
  await setEmployeeActive(context, getIdParameter(request), isActive);
  return reportSuccess(`The employee was ${isActive ? 'reactivated' : 'deactivated'}.`);
}

export async function submitPhotos(
  context: Context,
  request: FastifyRequest,
): Promise<FormOutcome> {
  const { consentDate } = photosFormSchema.parse(request.body);
  const faces = await extractUploadedFaces(context, request);
  if (faces.length === 0) throw new RefusalError('Choose at least one photo.', 'photos');
  await enrollFaces(context, getIdParameter(request), faces, consentDate);
  return reportSuccess('The face data was updated.');
}

export async function submitPhotoRemoval(
  context: Context,
  request: FastifyRequest,
): Promise<FormOutcome> {
  await removePhoto(context, getIdParameter(request), getIdParameter(request, 'photoId'));
  return reportSuccess('The photo was removed.');
}

export async function submitFaceDataDeletion(
  context: Context,
  request: FastifyRequest,
): Promise<FormOutcome> {
  await deleteFaceData(context, getIdParameter(request));
  return reportSuccess('The face data was deleted. Recorded times are kept.');
}
