// Imitates how react-native-worklets moves functions to another runtime: only their serialised
// source and a copy of their captured values arrive there.
import { transformFileSync } from '@babel/core';
import { createRequire } from 'node:module';
import { dirname, resolve } from 'node:path';
import { compileFunction, createContext, runInContext } from 'node:vm';

interface Worklet {
  __initData?: { code: string };
  __closure?: object;
}

/**
 * Compiles a TypeScript module and its imports with the app's Babel configuration, and runs it.
 * `modules` caches them by path, and may hold stand-ins by package name.
 */
export function loadWithBabel<Module>(path: string, modules = new Map<string, object>()): Module {
  if (!modules.has(path)) {
    const exports = {};
    modules.set(path, exports);
    const requireModule = (specifier: string): unknown =>
      specifier.startsWith('.')
        ? loadWithBabel(resolve(dirname(path), `${specifier}.ts`), modules)
        : (modules.get(specifier) ?? createRequire(path)(specifier));
    const code = transformFileSync(path)?.code ?? '';
    compileFunction(code, ['exports', 'require'], { filename: path })(exports, requireModule);
  }
  return modules.get(path) as Module;
}

/**
 * Copies `value` into an empty context. Throws when it reaches a function that is no worklet.
 * `hostObjects` stand for native objects, which are shared and not copied.
 */
export function copyToWorkletRuntime<Value>(value: Value, hostObjects: unknown[] = []): Value {
  // LiteRT.js recognises a tensor's type by instanceof, so that constructor is shared.
  const context = createContext({ Float32Array, performance });

  function copyValue(source: unknown, name: string): unknown {
    if (hostObjects.includes(source)) return source;
    if (source === undefined) throw new Error(`${name} is captured before it is defined`);
    if (typeof source === 'function') {
      const { __initData, __closure } = source as Worklet;
      if (!__initData) throw new Error(`${name} is not a worklet`);
      return runInContext(`(${__initData.code})`, context).bind({
        __closure: copyValue(__closure, name),
      });
    }
    if (Array.isArray(source)) return source.map(item => copyValue(item, name));
    if (typeof source !== 'object' || source === null) return source;
    return Object.fromEntries(
      Object.entries(source).map(([key, item]) => [key, copyValue(item, key)]),
    );
  }

  return copyValue(value, 'value') as Value;
}
