import { defineConfig } from 'vite';

// Libraries ship their browser builds as `.web` files.
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const webFirstExtensions = [
  ...extensions.map(extension => `.web${extension}`),
  ...extensions,
];

// Some React Native libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
  },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: webFirstExtensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes,
      resolve: { extensions: webFirstExtensions },
    },
  },
  build: {
    chunkSizeWarningLimit: 8000,
    // Libraries carry "use client" directives, which only servers read.
    rolldownOptions: {
      moduleTypes,
      checks: { moduleLevelDirective: false, bundlerTimings: false },
    },
  },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
}));
