import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react()],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  // React Native's CommonJS packages expect a default import to follow `__esModule`, as in Metro.
  legacy: { inconsistentCjsInterop: true },
  optimizeDeps: {
    // Only the worker imports these, and the dependency scan does not look there.
    include: ['@litertjs/core', '@litertjs/core/wasm/litert_wasm_internal.js'],
    rolldownOptions: { resolve: { extensions } },
  },
  worker: { format: 'es' as const },
  build: { outDir: '../dist/web', emptyOutDir: true, chunkSizeWarningLimit: 3000 },
}));
