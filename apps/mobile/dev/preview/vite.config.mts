import path from 'node:path';

import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const port = Number(process.env.PREVIEW_PORT ?? 5173);

// Third-party libraries ship `.web.*` variants. No file of this project has one.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

/** Outside its root, Vite watches single files, and loses a file that Git replaces. */
const watchSourceDirectory: Plugin = {
  name: 'watch-source-directory',
  configureServer(server) {
    server.watcher.add(path.resolve(server.config.root, '../../src'));
  },
};

export default defineConfig(({ mode }) => ({
  plugins: [react(), watchSourceDirectory],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: { rolldownOptions: { moduleTypes }, chunkSizeWarningLimit: 4000 },
  server: { host: '127.0.0.1', port, strictPort: true },
  preview: { port },
}));
