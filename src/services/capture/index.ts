export * from './capture-reducer';
export * from './capture-state';
export { getFrameState, getRecordedName, getStatusFeedback, type FrameState } from './feedback';
export { getExcludedTrackIds, isCameraActive, isCaptureEnabled, isDimmed } from './frames';
export { ADMIN_PRESS_DURATION_MS, hasAdminTimedOut } from './operator';
export { getSpecialRequest } from './special';
export { getEventOutcome, isAccepted } from './submissions';
export { CameraWatchdog } from './watchdog';
export * from './frame-statistics';
