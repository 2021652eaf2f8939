import type { SelectQueryBuilder } from 'kysely';

const TABLE_PAGE_SIZE = 50;
export const CARD_PAGE_SIZE = 20;

export interface Paged<Row> {
  rows: Row[];
  pageNumber: number;
  hasNextPage: boolean;
}

export async function fetchPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  pageNumber: number,
  pageSize = TABLE_PAGE_SIZE,
): Promise<Paged<Row>> {
  const rows: Row[] = await query
    .limit(pageSize + 1)
    .offset((pageNumber - 1) * pageSize)
    .execute();
  return { rows: rows.slice(0, pageSize), pageNumber, hasNextPage: rows.length > pageSize };
}

export function slicePage<Row>(
  rows: Row[],
  pageNumber: number,
  pageSize = TABLE_PAGE_SIZE,
): Paged<Row> {
  const endIndex = pageNumber * pageSize;
  return {
    rows: rows.slice(endIndex - pageSize, endIndex),
    pageNumber,
    hasNextPage: rows.length > endIndex,
  };
}
