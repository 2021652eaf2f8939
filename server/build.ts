import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import inferencePackage from '../packages/inference/package.json';
import serverPackage from './package.json';

function resolvePath(path: string): string {
  return fileURLToPath(new URL(path, import.meta.url));
}

const outputDirectory = resolvePath('../dist/server');
const dependencyNames = Object.keys({
  ...serverPackage.dependencies,
  ...inferencePackage.dependencies,
});

await rm(outputDirectory, { recursive: true, force: true });
await build({
  entryPoints: [resolvePath('src/main.ts'), resolvePath('src/photos/photo-worker.ts')],
  entryNames: '[name]',
  outdir: outputDirectory,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  // The workspace packages are TypeScript, so only they are bundled.
  external: dependencyNames.filter(name => !name.startsWith('@lintel/')),
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
});
await cp(resolvePath('src/office/static'), join(outputDirectory, 'static'), { recursive: true });
