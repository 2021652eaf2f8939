import type { FastifyRequest } from 'fastify';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { getEvent } from '../attendance/event-queries';
import type { Context } from '../context';
import type { CorrectionAction } from '../database/schema';
import { getCapturedFace } from '../employees/capture-enrollment';
import { employeeReferenceSchema, resolveEmployee } from '../employees/employee-search';
import { enrollFaces } from '../employees/enrollment';
import { getRefusalMessage } from '../errors';
import { commentSchema, localTimeSchema } from '../fields';
import { parsePastLocalTime } from '../local-time';
import type { Notice } from '../office/flash';
import type { FormOutcome, OfficeRouter } from '../office/office-router';
import { getIdParameter } from '../office/urls';
import { computeImpliedTime } from '../review/review-rules';
import { type Correction, correctEvent } from './corrections';
import { loadEventDetails } from './event-details';
import { EventPage } from './pages/EventPage';

const commonSchema = z.object({
  version: z.coerce.number().int(),
  reviewItemId: z.guid().optional(),
  comment: commentSchema,
});

const correctionFormSchema = z.discriminatedUnion('intent', [
  commonSchema.extend({
    intent: z.literal('assign'),
    employee: employeeReferenceSchema,
    addPicture: z.stringbool().default(false),
  }),
  commonSchema.extend({ intent: z.literal('retime'), ...localTimeSchema.shape }),
  commonSchema.extend({ intent: z.enum(['use-implied-time', 'void', 'restore', 'dismiss']) }),
]);

const SUCCESS_TEXTS: Record<CorrectionAction, string> = {
  assigned: 'The event was assigned, and counts at the time of its capture.',
  retimed: 'The time was changed.',
  voided: 'The event was voided. It stays on record and no longer counts.',
  restored: 'The event was restored.',
  dismissed: 'The item was dismissed. The event stays as it is.',
};

async function toCorrection(
  { database, settings }: Context,
  eventId: string,
  form: z.infer<typeof correctionFormSchema>,
): Promise<Correction> {
  switch (form.intent) {
    case 'assign':
      return { action: 'assigned', personId: (await resolveEmployee(database, form.employee)).id };
    case 'retime':
      return { action: 'retimed', occurredAt: parsePastLocalTime(form, settings.timeZone) };
    case 'use-implied-time':
      return {
        action: 'retimed',
        occurredAt: computeImpliedTime(await getEvent(database, eventId)),
      };
    case 'void':
      return { action: 'voided', isVoid: true };
    case 'restore':
      return { action: 'restored', isVoid: false };
    case 'dismiss':
      return { action: 'dismissed' };
  }
}

/** A refused picture does not undo the assignment. */
async function addPicture(context: Context, employeeId: string, eventId: string): Promise<Notice> {
  try {
    await enrollFaces(context, employeeId, [await getCapturedFace(context.database, eventId)]);
    return { tone: 'success', text: 'The picture was added to their face data.' };
  } catch (error) {
    return { tone: 'warning', text: `The picture was not added. ${getRefusalMessage(error)}` };
  }
}

async function submitCorrection(context: Context, request: FastifyRequest): Promise<FormOutcome> {
  const id = getIdParameter(request);
  const form = correctionFormSchema.parse(request.body);
  const correction = await toCorrection(context, id, form);
  await correctEvent(context, { ...form, id, userEmail: request.session.email }, correction);
  const notices: Notice[] = [{ tone: 'success', text: SUCCESS_TEXTS[correction.action] }];
  if (form.intent === 'assign' && form.addPicture && correction.action === 'assigned') {
    notices.push(await addPicture(context, correction.personId, id));
  }
  return { notices };
}

async function loadEventPage(context: Context, request: FastifyRequest): Promise<ReactNode> {
  const event = await getEvent(context.database, getIdParameter(request));
  return <EventPage {...await loadEventDetails(context, event)} />;
}

export function addCorrectionRoutes(router: OfficeRouter): void {
  router.addPage('/attendance/events/:id', loadEventPage);
  router.addForm('/attendance/events/:id', submitCorrection);
}
