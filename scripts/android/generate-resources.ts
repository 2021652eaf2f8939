import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { renderResources } from './resources';

for (const [path, content] of Object.entries(renderResources())) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
  console.log(path);
}
