import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';

interface EmscriptenOptions {
  locateFile: () => string;
  print: (line: string) => void;
  printErr: (line: string) => void;
}

/** What one of LiteRT's Emscripten scripts defines. */
export type ModuleFactory = (options: EmscriptenOptions) => Promise<unknown>;

function logRuntimeLine(line: string): void {
  if (!/^(INFO|VERBOSE|WARNING):/.test(line)) console.error(line);
}

/**
 * Starts LiteRT once per thread. Its loader calls `importScripts` and then `self.ModuleFactory`,
 * which works in neither Node nor a module worker, so both are supplied while it loads.
 */
export async function startRuntime(factory: ModuleFactory, wasmLocation: string): Promise<void> {
  const startedRuntime = getGlobalLiteRtPromise();
  if (startedRuntime) {
    await startedRuntime;
    return;
  }
  const options = {
    locateFile: () => wasmLocation,
    print: logRuntimeLine,
    printErr: logRuntimeLine,
  };
  const { self, importScripts } = globalThis as Record<string, unknown>;
  const { warn } = console;
  Object.assign(globalThis, {
    importScripts: () => undefined,
    ModuleFactory: () => factory(options),
    ...(self ? {} : { self: globalThis }),
  });
  // The loader always asks for a WebGPU device, which is not used, and warns when there is none.
  console.warn = (...values) => {
    if (!String(values[0]).includes('WebGPU')) warn(...values);
  };
  try {
    await loadLiteRt('');
  } finally {
    console.warn = warn;
    Object.assign(globalThis, { importScripts });
    if (!self) Reflect.deleteProperty(globalThis, 'self');
  }
}
