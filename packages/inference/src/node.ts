import { MODEL_SPECS, type ModelName } from '@lintel/vision';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { compileFunction } from 'node:vm';
import { compileModelRunner, type ModelBytes, type ModelRunner } from './model-runner';
import { type ModuleFactory, startRuntime } from './runtime';

export type { ModelRunner };

/** The build without relaxed SIMD, which Node 20 lacks. */
const RUNTIME_SPECIFIER = '@litertjs/core/wasm/litert_wasm_compat_internal';

const requireModule = createRequire(import.meta.url);

/** The script is CommonJS inside an ES module package, so neither import nor require loads it. */
async function loadModuleFactory(): Promise<ModuleFactory> {
  const filename = requireModule.resolve(`${RUNTIME_SPECIFIER}.js`);
  const source = `${await readFile(filename, 'utf8')}\nreturn ModuleFactory;`;
  const runScript = compileFunction(source, ['require', '__dirname'], { filename });
  return runScript(requireModule, dirname(filename));
}

/** Compiles and verifies the named models from the directory that `npm run models` writes. */
export async function loadModelRunner(
  modelsDirectory: string,
  modelNames: readonly ModelName[],
): Promise<ModelRunner> {
  const modelBytes: ModelBytes = {};
  for (const name of modelNames) {
    const path = join(modelsDirectory, MODEL_SPECS[name].fileName);
    modelBytes[name] = await readFile(path).catch(cause => {
      throw new Error(`model file ${path} is missing or unreadable; run "npm run models"`, {
        cause,
      });
    });
  }
  await startRuntime(await loadModuleFactory(), requireModule.resolve(`${RUNTIME_SPECIFIER}.wasm`));
  return compileModelRunner(modelBytes);
}
