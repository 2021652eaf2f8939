// @ts-expect-error The Emscripten script has no type declarations.
import moduleFactory from '@litertjs/core/wasm/litert_wasm_internal.js';
import { compileModelRunner, type ModelBytes, type ModelRunner } from './model-runner';
import { type ModuleFactory, startRuntime } from './runtime';

export interface ModelRunnerOptions {
  /** URL of `@litertjs/core/wasm/litert_wasm_internal.wasm`. In Vite, import it with `?url`. */
  wasmUrl: string;
  modelBytes: ModelBytes;
}

/**
 * Compiles and verifies the models on one thread, in a page or a module worker. The caller serves
 * only the wasm file and the models; the Emscripten script is bundled. The browser needs relaxed
 * SIMD (Chromium 114), and a Content-Security-Policy must allow 'wasm-unsafe-eval'.
 */
export async function createModelRunner(options: ModelRunnerOptions): Promise<ModelRunner> {
  await startRuntime(moduleFactory as ModuleFactory, options.wasmUrl);
  return compileModelRunner(options.modelBytes);
}
