export * from './useBackPress';
export * from './useCameraPermission';
export * from './useCameraWatchdog';
export * from './useIsAppActive';
export * from './useKioskScale';
export * from './usePolledValue';
export * from './useRuntime';
export * from './useValidatedForm';
