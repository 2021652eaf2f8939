import { link, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import type { FastifyBaseLogger } from 'fastify';
import type { Context } from '../context';
import type { Database } from '../database/schema';
import type { ImportPlan, PlannedRow } from './plan-import';
import { type RowResult, importRow } from './run-import';

/** A job with no progress for this long belonged to a process that was killed. */
const STALL_TIMEOUT_MS = 60_000;

export interface ImportProgress {
  fileName: string;
  rowCount: number;
  unusedPhotoNames: string[];
  isRunning: boolean;
  results: RowResult[];
}

export async function getImportProgress(database: Database, id: string): Promise<ImportProgress> {
  const job = await database
    .selectFrom('imports')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const results = await database
    .selectFrom('importRows')
    .selectAll()
    .where('importId', '=', id)
    .orderBy(({ eb }) => eb('problem', 'is', null))
    .orderBy('rowNumber')
    .execute();
  const isRunning = job.isRunning && Date.now() - job.updatedAt.getTime() < STALL_TIMEOUT_MS;
  return { ...job, isRunning, results };
}

/** Links the uploaded photos into `directory`, where they outlive the request. */
async function linkPhotos(row: PlannedRow, directory: string): Promise<PlannedRow> {
  const photos = [];
  for (const photo of row.photos) {
    const path = join(directory, basename(photo.path));
    await link(photo.path, path);
    photos.push({ ...photo, path });
  }
  return { ...row, photos };
}

/** Runs imports in the background. Progress is in the database, so any process can show it. */
export class ImportJobs {
  private readonly runningJobs = new Set<Promise<unknown>>();
  private isStopping = false;

  constructor(
    private readonly context: Context,
    private readonly log: FastifyBaseLogger,
  ) {}

  /** Returns the job's id. */
  async startJob(fileName: string, plan: ImportPlan, consentDate: string): Promise<string> {
    const { id } = await this.context.database
      .insertInto('imports')
      .values({ fileName, rowCount: plan.rows.length, unusedPhotoNames: plan.unusedPhotoNames })
      .returning('id')
      .executeTakeFirstOrThrow();
    const directory = await mkdtemp(join(tmpdir(), 'lintel-import-'));
    const rows = await Promise.all(plan.rows.map(row => linkPhotos(row, directory)));
    const job = this.runJob(id, rows, consentDate)
      .finally(() => rm(directory, { recursive: true, force: true }))
      .catch(error => this.log.error({ err: error, importId: id }, 'import failed'))
      .finally(() => this.runningJobs.delete(job));
    this.runningJobs.add(job);
    return id;
  }

  /** Ends each job after its current row. */
  async stopJobs(): Promise<void> {
    this.isStopping = true;
    await Promise.all(this.runningJobs);
  }

  private async runJob(importId: string, rows: PlannedRow[], consentDate: string): Promise<void> {
    const { database } = this.context;
    const jobUpdate = database.updateTable('imports').where('id', '=', importId);
    try {
      for (const row of rows) {
        if (this.isStopping) return;
        const result = await importRow(this.context, row, consentDate);
        await database
          .insertInto('importRows')
          .values({ importId, ...result })
          .execute();
        await jobUpdate.set({ updatedAt: new Date() }).execute();
      }
    } finally {
      await jobUpdate.set({ isRunning: false }).execute();
    }
  }
}
