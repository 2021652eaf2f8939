export * from './logo';
export * from './palettes';
