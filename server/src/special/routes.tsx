import { specialReasonSchema } from '@lintel/contract';
import type { FastifyRequest } from 'fastify';
import type { ReactNode } from 'react';
import { z } from 'zod';
import type { Context } from '../context';
import { eventVersionSchema } from '../corrections/event-version';
import { DECISIONS } from '../database/schema';
import { RefusalError } from '../errors';
import { commentSchema } from '../fields';
import { CHANGE_LABELS, formatCount } from '../labels';
import type { Notice } from '../office/flash';
import type { FormOutcome, OfficeRouter } from '../office/office-router';
import { listQuerySchema } from '../office/urls';
import { decideEvents } from './decisions';
import { SpecialPage } from './pages/SpecialPage';
import { countSpecialEvents, listSpecialEvents } from './special-queries';

const specialQuerySchema = listQuerySchema.extend({
  status: z.enum([...DECISIONS, 'all']).catch('pending'),
  reason: specialReasonSchema.optional().catch(undefined),
});

const decisionFormSchema = z.object({
  decision: z.enum(DECISIONS),
  // A form sends one checked box as a string and several as an array.
  selection: z.preprocess(value => [value].flat(), z.array(eventVersionSchema)).default([]),
  comment: commentSchema,
});

async function loadSpecialPage(context: Context, request: FastifyRequest): Promise<ReactNode> {
  const filter = specialQuerySchema.parse(request.query);
  const [events, counts] = await Promise.all([
    listSpecialEvents(context, filter),
    countSpecialEvents(context, filter),
  ]);
  return <SpecialPage events={events} counts={counts} filter={filter} />;
}

async function submitDecision(context: Context, request: FastifyRequest): Promise<FormOutcome> {
  const { decision, selection, comment } = decisionFormSchema.parse(request.body);
  if (selection.length === 0) throw new RefusalError('Select at least one event first.');
  const author = { userEmail: request.session.email, comment };
  const { decidedCount, refusals } = await decideEvents(context, selection, decision, author);
  const notices = [...new Set(refusals)].map((text): Notice => ({ tone: 'danger', text }));
  if (decidedCount > 0) {
    const text = `${CHANGE_LABELS[decision]} ${formatCount(decidedCount, 'event')}.`;
    notices.unshift({ tone: 'success', text });
  }
  return { notices };
}

export function addSpecialRoutes(router: OfficeRouter): void {
  router.addPage('/special', loadSpecialPage);
  router.addForm('/special', submitDecision);
}
