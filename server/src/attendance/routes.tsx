import { resolvedDirectionSchema } from '@lintel/contract';
import type { FastifyRequest } from 'fastify';
import type { ReactNode } from 'react';
import { z } from 'zod';
import type { Context } from '../context';
import { addManualEntry } from '../corrections/corrections';
import { EVENT_STATUSES } from '../database/schema';
import {
  countEmployees,
  employeeReferenceSchema,
  formatEmployeeReference,
  resolveEmployee,
} from '../employees/employee-search';
import { selectEmployees } from '../employees/employees';
import { commentSchema, dateSchema, localTimeSchema } from '../fields';
import { parsePastLocalTime, toLocalDate } from '../local-time';
import { type FormOutcome, type OfficeRouter, reportSuccess } from '../office/office-router';
import { listQuerySchema, optionalIdSchema } from '../office/urls';
import { getStoredName, listEvents, listOpenCheckIns } from './event-queries';
import { getPersonEventsUrl } from './event-urls';
import { EventsPage } from './pages/EventsPage';
import { ManualEntryPage } from './pages/ManualEntryPage';
import { PresencePage } from './pages/PresencePage';

const eventsQuerySchema = listQuerySchema.extend({
  status: z.enum(EVENT_STATUSES).optional().catch(undefined),
  personId: optionalIdSchema,
});

const manualEntryQuerySchema = z.object({
  personId: optionalIdSchema,
  date: dateSchema.optional().catch(undefined),
  direction: resolvedDirectionSchema.catch('in'),
});

const manualEntryFormSchema = localTimeSchema.extend({
  id: z.guid(),
  employee: employeeReferenceSchema,
  direction: resolvedDirectionSchema,
  comment: commentSchema,
});

async function loadPresencePage(context: Context, request: FastifyRequest): Promise<ReactNode> {
  return (
    <PresencePage
      checkIns={await listOpenCheckIns(context)}
      activeEmployeeCount={(await countEmployees(context.database)).active}
      pageNumber={listQuerySchema.parse(request.query).page}
    />
  );
}

async function loadEventsPage(context: Context, request: FastifyRequest): Promise<ReactNode> {
  const today = toLocalDate(new Date(), context.settings.timeZone);
  const query = request.query as Record<string, unknown>;
  const filter = eventsQuerySchema.parse(
    query.personId ? query : { from: today, to: today, ...query },
  );
  const personName = filter.personId && (await getStoredName(context.database, filter.personId));
  return (
    <EventsPage
      events={await listEvents(context, filter)}
      filter={filter}
      personName={personName}
    />
  );
}

async function loadManualEntryPage(
  { database, settings }: Context,
  request: FastifyRequest,
): Promise<ReactNode> {
  const { personId, date, direction } = manualEntryQuerySchema.parse(request.query);
  const employee =
    personId && (await selectEmployees(database).where('id', '=', personId).executeTakeFirst());
  const values = {
    employee: employee && formatEmployeeReference(employee),
    date: date ?? toLocalDate(new Date(), settings.timeZone),
    direction,
  };
  return <ManualEntryPage values={values} />;
}

async function submitManualEntry(context: Context, request: FastifyRequest): Promise<FormOutcome> {
  const { id, direction, comment, ...form } = manualEntryFormSchema.parse(request.body);
  const employee = await resolveEmployee(context.database, form.employee);
  const occurredAt = parsePastLocalTime(form, context.settings.timeZone);
  const entry = { id, personId: employee.id, occurredAt, direction };
  await addManualEntry(context, entry, { userEmail: request.session.email, comment });
  return reportSuccess(
    `The entry for ${employee.name} was added.`,
    getPersonEventsUrl(employee.id, { from: form.date, to: form.date }),
  );
}

export function addAttendanceRoutes(router: OfficeRouter): void {
  router.addPage('/attendance', loadPresencePage);
  router.addPage('/attendance/events', loadEventsPage);
  router.addPage('/attendance/manual-entry', loadManualEntryPage);
  router.addForm('/attendance/manual-entry', submitManualEntry);
}
