import { fileURLToPath } from 'node:url';

// This module and the bundle in dist/server both lie two levels below the project root.
export const MODELS_DIRECTORY = fileURLToPath(new URL('../../models', import.meta.url));
export const WEB_KIOSK_DIRECTORY = fileURLToPath(new URL('../../dist/web', import.meta.url));
