export { createModelRunner, type ModelRunnerOptions } from './browser';
export type { ModelRunner } from './model-runner';
