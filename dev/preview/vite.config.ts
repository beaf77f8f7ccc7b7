import { defineConfig } from 'vite';
import {
  API_PORT,
  getLoopbackUrl,
  LOOPBACK_HOST,
  PREVIEW_API_PATH,
  PREVIEW_PORT,
} from '../addresses.js';
import { createWorkletsPlugin } from './worklets-plugin.js';

/** React Native libraries ship their browser implementations as `.web.*` files. */
const EXTENSIONS = [
  ...['.web.tsx', '.web.ts', '.web.mjs', '.web.js'],
  ...['.tsx', '.ts', '.mjs', '.js', '.json'],
];

/** Some React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [createWorkletsPlugin()],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [createWorkletsPlugin()],
      resolve: { extensions: EXTENSIONS },
      moduleTypes: MODULE_TYPES,
    },
  },
  build: {
    // The build serves browser tests, whose stack traces need the original names.
    minify: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      // Libraries' 'use client' directives have no meaning without server rendering.
      checks: { moduleLevelDirective: false },
    },
  },
  server: {
    host: LOOPBACK_HOST,
    port: PREVIEW_PORT,
    strictPort: true,
    proxy: {
      [`${PREVIEW_API_PATH}/`]: {
        target: getLoopbackUrl(API_PORT),
        rewrite: path => path.slice(PREVIEW_API_PATH.length),
        ws: true,
      },
    },
  },
}));
