export * from './metrics';
export * from './navigation-themes';
export * from './typography';
