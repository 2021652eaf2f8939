import type { FastifyRequest } from 'fastify';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { getEvent, listEvents } from '../attendance/event-queries';
import type { Context } from '../context';
import type { OfficeRouter } from '../office/office-router';
import { getIdParameter, listQuerySchema, optionalIdSchema } from '../office/urls';
import {
  EMPLOYEE_STATUSES,
  countEmployees,
  listEmployees,
  listPhotoIds,
  suggestEmployees,
} from './employee-search';
import { getEmployee } from './employees';
import {
  submitActivation,
  submitDetails,
  submitFaceDataDeletion,
  submitNewEmployee,
  submitPhotoRemoval,
  submitPhotos,
} from './forms';
import { EmployeePage } from './pages/EmployeePage';
import { EmployeesPage } from './pages/EmployeesPage';
import { NewEmployeePage } from './pages/NewEmployeePage';

const RECENT_EVENT_COUNT = 6;

const employeesQuerySchema = listQuerySchema.extend({
  status: z.enum(EMPLOYEE_STATUSES).catch('active'),
});
const newEmployeeQuerySchema = z.object({ eventId: optionalIdSchema });

async function loadEmployeesPage(
  { database }: Context,
  request: FastifyRequest,
): Promise<ReactNode> {
  const filter = employeesQuerySchema.parse(request.query);
  return (
    <EmployeesPage
      employees={await listEmployees(database, filter)}
      counts={await countEmployees(database, filter.search)}
      filter={filter}
    />
  );
}

async function loadNewEmployeePage(
  { database }: Context,
  request: FastifyRequest,
): Promise<ReactNode> {
  const { eventId } = newEmployeeQuerySchema.parse(request.query);
  return <NewEmployeePage event={eventId ? await getEvent(database, eventId) : undefined} />;
}

async function loadEmployeePage(context: Context, request: FastifyRequest): Promise<ReactNode> {
  const personId = getIdParameter(request);
  return (
    <EmployeePage
      employee={await getEmployee(context.database, personId)}
      photoIds={await listPhotoIds(context.database, personId)}
      events={(await listEvents(context, { personId, page: 1 }, RECENT_EVENT_COUNT)).rows}
    />
  );
}

export function addEmployeeRoutes(router: OfficeRouter): void {
  router.addPage('/employees', loadEmployeesPage);
  router.addPage('/employees/new', loadNewEmployeePage);
  router.addForm('/employees/new', submitNewEmployee);
  router.addPage('/employees/:id', loadEmployeePage);
  router.addForm('/employees/:id', submitDetails);
  router.addForm('/employees/:id/activation', submitActivation);
  router.addForm('/employees/:id/photos', submitPhotos);
  router.addForm('/employees/:id/photos/:photoId/remove', submitPhotoRemoval);
  router.addForm('/employees/:id/delete-face-data', submitFaceDataDeletion);
  router.app.get('/employees/suggestions', request =>
    suggestEmployees(router.context.database, listQuerySchema.parse(request.query).search),
  );
}
