import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig, transformWithOxc } from 'vite';

// React Native libraries ship their browser code in `.web` files.
const EXTENSIONS = ['.web.mjs', '.web.js', '.mjs', '.js', '.json'];
const MODULE_TYPES = { '.js': 'jsx' };
const UNWATCHED_DIRECTORIES = ['android', 'ios', 'dist', 'test-results'];

function resolveProjectPath(relativePath) {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}

/** Metro accepts JSX in `.js` files; Vite expects the `.jsx` extension. */
function createJsxPlugin({ isDevelopment }) {
  return {
    name: 'jsx-in-js',
    enforce: 'pre',
    transform: {
      filter: { id: { include: /\.js$/, exclude: /node_modules|^\0/ } },
      handler: (code, id) =>
        transformWithOxc(code, id, {
          lang: 'jsx',
          jsx: { runtime: 'automatic', development: isDevelopment },
        }),
    },
  };
}

export default defineConfig(({ mode }) => {
  const isDevelopment = mode === 'development';
  return {
    root: resolveProjectPath('dev'),
    plugins: [createJsxPlugin({ isDevelopment }), react()],
    define: { __DEV__: isDevelopment, global: 'globalThis' },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      // The dependency scan skips workers, and a late find reloads the page.
      include: ['comlink', 'zxing-wasm/reader'],
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
      },
    },
    worker: { format: 'es' },
    server: {
      host: '127.0.0.1',
      watch: {
        ignored: UNWATCHED_DIRECTORIES.map(name =>
          resolveProjectPath(`${name}/**`),
        ),
      },
    },
    build: {
      outDir: resolveProjectPath('dist'),
      emptyOutDir: true,
      // The app is one bundle, as on a phone.
      chunkSizeWarningLimit: 2000,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
  };
});
