import { Readable } from 'node:stream';
import type { FastifyRequest } from 'fastify';
import type { ReactNode } from 'react';
import type { Context } from '../context';
import { listIncompleteShifts } from '../hours/shift-queries';
import { getPeriod, toLocalDate, toTimeRange } from '../local-time';
import { listFieldErrors } from '../office/form-errors';
import type { OfficeRouter } from '../office/office-router';
import { type OpenCounts, countOpenItems } from '../review/open-counts';
import { exportEvents } from './export-events';
import { exportHours } from './export-hours';
import { type ExportOptions, exportOptionsSchema } from './export-options';
import { ExportPage } from './pages/ExportPage';

const EXPORTERS = { events: exportEvents, hours: exportHours };

/** The name carries the open counts, so that they reach whoever is handed the file. */
function buildFileName(kind: string, { from, to }: ExportOptions, counts: OpenCounts): string {
  const parts = [`lintel-${kind}`, from, to];
  if (counts.decisionCount > 0) parts.push(`open-decisions-${counts.decisionCount}`);
  if (counts.reviewCount > 0) parts.push(`open-reviews-${counts.reviewCount}`);
  return `${parts.join('_')}.csv`;
}

async function loadExportPage(context: Context, request: FastifyRequest): Promise<ReactNode> {
  const { timeZone } = context.settings;
  const today = toLocalDate(new Date(), timeZone);
  const values = { ...getPeriod(today, 'month'), ...(request.query as object) };
  const { data: options, error } = exportOptionsSchema.safeParse(values);
  if (error) return <ExportPage today={today} values={values} errors={listFieldErrors(error)} />;
  const openCounts = await countOpenItems(context.database, toTimeRange(options, timeZone));
  const incompleteShiftCount = (await listIncompleteShifts(context, options)).length;
  const readiness = { ...options, ...openCounts, incompleteShiftCount };
  return <ExportPage today={today} values={options} errors={{}} readiness={readiness} />;
}

export function addExportRoutes(router: OfficeRouter): void {
  const { app, context } = router;
  router.addPage('/export', loadExportPage);

  for (const [kind, exportRows] of Object.entries(EXPORTERS)) {
    app.get(`/export/${kind}.csv`, { exposeHeadRoute: false }, async (request, reply) => {
      const { data: options } = exportOptionsSchema.safeParse(request.query);
      // The page shows what is wrong with the same query.
      if (!options) return reply.redirect(request.url.replace(`/${kind}.csv`, ''));
      const range = toTimeRange(options, context.settings.timeZone);
      const fileName = buildFileName(kind, options, await countOpenItems(context.database, range));
      return reply
        .type('text/csv; charset=utf-8')
        .header('Content-Disposition', `attachment; filename="${fileName}"`)
        .send(Readable.from(exportRows(context, options), { objectMode: false }));
    });
  }
}
