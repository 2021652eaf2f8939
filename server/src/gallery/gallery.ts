import type { SubjectType } from '@lintel/contract';
import { acquireEditingLock } from '../database/locks';
import type { Database } from '../database/schema';
import { decodeEmbedding, encodeEmbedding } from './embedding-codec';
import { TemplateIndex } from './template-index';

const LOAD_BATCH_SIZE = 1000;

type TemplateIndexes = Record<SubjectType, TemplateIndex>;

/** An in-memory copy of the `templates` table that follows it by revision. */
export class Gallery {
  private readonly indexes = { employee: new TemplateIndex(), guest: new TemplateIndex() };
  private revision = 0;

  /**
   * The indexes, with every change that any process has committed. Inside a transaction, call this
   * before `saveTemplate`: a rollback would not undo what it read.
   */
  async loadIndexes(database: Database): Promise<TemplateIndexes> {
    for (;;) {
      const rows = await database
        .selectFrom('templates')
        .select(['personId', 'subjectType', 'embedding', 'revision'])
        .where('revision', '>', this.revision)
        .orderBy('revision')
        .limit(LOAD_BATCH_SIZE)
        .execute();
      for (const { personId, subjectType, embedding, revision } of rows) {
        // A concurrent call may already have applied this row or a later one.
        if (revision <= this.revision) continue;
        if (embedding) this.indexes[subjectType].setTemplate(personId, decodeEmbedding(embedding));
        else this.indexes[subjectType].deleteTemplate(personId);
        this.revision = revision;
      }
      if (rows.length < LOAD_BATCH_SIZE) return this.indexes;
    }
  }
}

/** A null `template` removes the person. The lock makes revisions commit in ascending order. */
export async function saveTemplate(
  transaction: Database,
  person: { id: string; subjectType: SubjectType },
  template: Float32Array | null,
): Promise<void> {
  await acquireEditingLock(transaction);
  const embedding = template && encodeEmbedding(template);
  await transaction
    .insertInto('templates')
    .values({ personId: person.id, subjectType: person.subjectType, embedding })
    .onConflict(conflict =>
      conflict
        .column('personId')
        .doUpdateSet(({ ref }) => ({ embedding, revision: ref('excluded.revision') })),
    )
    .execute();
}
