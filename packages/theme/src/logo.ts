/** A person in a doorway under its lintel: filled SVG paths in a square of `LOGO_SIZE` units. */
export const LOGO_SIZE = 48;
export const LOGO_PATHS = [
  'M6 5h36a2 2 0 0 1 2 2v4a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2z',
  'M7 16h4v27H7z',
  'M37 16h4v27h-4z',
  'M24 19a5.5 5.5 0 1 1 0 11a5.5 5.5 0 1 1 0-11z',
  'M15 43v-1.5a9 9 0 0 1 18 0V43z',
];
