import { type RawBuilder, sql } from 'kysely';

/** Lower case with no accents, so that "nguyen duc" finds "Nguyễn Đức". */
export function toSearchText(...parts: (string | null)[]): string {
  return parts
    .join(' ')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('’', "'")
    .replaceAll('đ', 'd')
    .replaceAll('ł', 'l')
    .replaceAll('ø', 'o')
    .replace(/\s+/g, ' ')
    .trim();
}

/** A condition on `people`: the search text contains every word of `query`. */
export function matchesSearch(query: string | undefined): RawBuilder<boolean> {
  if (!query) return sql`true`;
  const patterns = toSearchText(query)
    .split(/[ ()]+/)
    .map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return sql`people.search_text like all (${patterns})`;
}
