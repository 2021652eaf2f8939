export * from './evidence';
export * from './frequency';
export * from './presets';
