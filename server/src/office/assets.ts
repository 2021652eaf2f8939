import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { DARK_PALETTE, LIGHT_PALETTE, LOGO_PATHS, LOGO_SIZE, type Palette } from '@lintel/theme';
import type { FastifyInstance } from 'fastify';
import { computeSha256 } from '../hashing';
import { IMMUTABLE_CACHE_CONTROL } from '../http/web-kiosk';

const STYLESHEET_PARTS = ['base', 'layout', 'controls', 'content', 'events'];
const FONT_STYLES = ['400Regular', '500Medium', '700Bold'];

const assets = new Map<string, { type: string; content: string | Buffer }>();

/** Returns the asset's URL, which changes with its content. */
function defineAsset(name: string, type: string, content: string | Buffer): string {
  const path = `/assets/${computeSha256(content).toString('hex', 0, 6)}/${name}`;
  assets.set(path, { type, content });
  return `/office${path}`;
}

/** The build copies static/ beside the bundle. */
function readStaticFile(name: string): string {
  return readFileSync(new URL(`static/${name}`, import.meta.url), 'utf8');
}

function defineFontFace(style: string): string {
  const name = `NotoSans_${style}.ttf`;
  const path = createRequire(import.meta.url).resolve(
    `@expo-google-fonts/noto-sans/${style}/${name}`,
  );
  const url = defineAsset(name, 'font/ttf', readFileSync(path));
  return `@font-face { font-family: 'Noto Sans'; font-weight: ${parseInt(style)}; font-display: swap; src: url(${url}); }`;
}

function declareColors(palette: Palette): string {
  const declarations = Object.entries(palette).map(
    ([name, color]) => `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}: ${color};`,
  );
  return `:root { ${declarations.join(' ')} }`;
}

export const STYLESHEET_URL = defineAsset(
  'office.css',
  'text/css; charset=utf-8',
  [
    ...FONT_STYLES.map(defineFontFace),
    declareColors(LIGHT_PALETTE),
    `@media (prefers-color-scheme: dark) { ${declareColors(DARK_PALETTE)} }`,
    ...STYLESHEET_PARTS.map(part => readStaticFile(`${part}.css`)),
  ].join('\n'),
);

export const SCRIPT_URL = defineAsset('office.js', 'text/javascript', readStaticFile('office.js'));

export const ICON_URL = defineAsset(
  'icon.svg',
  'image/svg+xml',
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}"><path fill="${DARK_PALETTE.accent}" d="${LOGO_PATHS.join('')}"/></svg>`,
);

export function registerAssetRoutes(app: FastifyInstance): void {
  for (const [path, { type, content }] of assets) {
    app.get(path, (_request, reply) =>
      reply.type(type).header('Cache-Control', IMMUTABLE_CACHE_CONTROL).send(content),
    );
  }
}
