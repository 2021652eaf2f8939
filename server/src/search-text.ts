/** Lower case with no accents, so that "nguyen duc" finds "Nguyễn Đức". */
export function toSearchText(...parts: (string | null)[]): string {
  return parts
    .join(' ')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('đ', 'd')
    .replaceAll('ł', 'l')
    .replaceAll('ø', 'o')
    .replace(/\s+/g, ' ')
    .trim();
}

/** One LIKE pattern for each word of `query`, with wildcards escaped. */
export function toSearchPatterns(query: string): string[] {
  return toSearchText(query)
    .split(/[ ()]+/)
    .map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}
