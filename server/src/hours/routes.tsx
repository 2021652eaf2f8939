import type { FastifyRequest } from 'fastify';
import type { ReactNode } from 'react';
import type { Context } from '../context';
import { slicePage } from '../database/pagination';
import { addToDate, getPeriod, toLocalDate } from '../local-time';
import type { OfficeRouter } from '../office/office-router';
import { listQuerySchema } from '../office/urls';
import { HoursPage } from './pages/HoursPage';
import { IncompleteShiftsPage } from './pages/IncompleteShiftsPage';
import { listIncompleteShifts, loadTimesheet } from './shift-queries';

async function loadHoursPage(context: Context, request: FastifyRequest): Promise<ReactNode> {
  const query = listQuerySchema.parse(request.query);
  const week = getPeriod(query.from ?? toLocalDate(new Date(), context.settings.timeZone), 'week');
  return (
    <HoursPage {...await loadTimesheet(context, week, query)} week={week} search={query.search} />
  );
}

async function loadIncompleteShiftsPage(
  context: Context,
  request: FastifyRequest,
): Promise<ReactNode> {
  const query = listQuerySchema.parse(request.query);
  const to = query.to ?? toLocalDate(new Date(), context.settings.timeZone);
  const filter = { ...query, from: query.from ?? addToDate(to, { months: -1 }), to };
  const shifts = slicePage(await listIncompleteShifts(context, filter), query.page);
  return <IncompleteShiftsPage shifts={shifts} filter={filter} />;
}

export function addHoursRoutes(router: OfficeRouter): void {
  router.addPage('/attendance/hours', loadHoursPage);
  router.addPage('/attendance/incomplete', loadIncompleteShiftsPage);
}
