import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

/** The workspace packages are TypeScript, and only a few of Lucide's many icons are used. */
const BUNDLED_PACKAGE_NAME = /^(@lintel\/|lucide-react$)/;

function resolvePath(path: string): string {
  return fileURLToPath(new URL(path, import.meta.url));
}

async function listDependencies(manifestPath: string): Promise<string[]> {
  return Object.keys(JSON.parse(await readFile(resolvePath(manifestPath), 'utf8')).dependencies);
}

/** `outputDirectory` must lie two levels below the project root, as src/paths.ts assumes. */
export async function bundleServer(outputDirectory: string): Promise<void> {
  const dependencyNames = [
    ...(await listDependencies('package.json')),
    ...(await listDependencies('../packages/inference/package.json')),
  ];
  await build({
    entryPoints: [resolvePath('src/main.ts'), resolvePath('src/photos/photo-worker.ts')],
    entryNames: '[name]',
    outdir: outputDirectory,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    external: dependencyNames.filter(name => !BUNDLED_PACKAGE_NAME.test(name)),
    mainFields: ['module', 'main'],
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
  });
  await cp(resolvePath('src/office/static'), join(outputDirectory, 'static'), { recursive: true });
}
