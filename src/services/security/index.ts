export { AdminAccess } from './admin-access';
export type { AttemptResult } from './attempt-limiter';
