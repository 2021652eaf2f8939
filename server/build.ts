import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { bundleServer } from './bundle-server';

const outputDirectory = fileURLToPath(new URL('../dist/server', import.meta.url));

await rm(outputDirectory, { recursive: true, force: true });
await bundleServer(outputDirectory);
