import path from 'node:path';

import {defineConfig} from 'vite';

import {inlineRequiredImages, transformWorklets} from './vitePlugins.mts';

const previewDirectory = import.meta.dirname;
const repositoryDirectory = path.resolve(previewDirectory, '../..');

// React Native libraries ship their browser implementations as *.web.* files.
const sourceExtensions = ['.mjs', '.js', '.ts', '.jsx', '.tsx'];
const extensions = [
  ...sourceExtensions.map(extension => `.web${extension}`),
  ...sourceExtensions,
  '.json',
];
const jsx = {runtime: 'automatic', importSource: 'nativewind'} as const;
const moduleTypes = {'.js': 'jsx'} as const;
const define = {global: 'globalThis', __DEV__: 'true'};
const plugins = [transformWorklets(), inlineRequiredImages()];

export default defineConfig({
  root: previewDirectory,
  cacheDir:
    process.env.PREVIEW_CACHE_DIRECTORY ??
    path.join(repositoryDirectory, 'node_modules/.vite'),
  clearScreen: false,
  define,
  plugins,
  oxc: {jsx},
  css: {postcss: previewDirectory},
  resolve: {
    extensions,
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {find: '@', replacement: path.join(repositoryDirectory, 'src')},
    ],
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions},
      transform: {jsx, define},
      moduleTypes,
      plugins,
    },
  },
  server: {
    host: '127.0.0.1',
    proxy: {
      '/api': {
        target: `http://127.0.0.1:${process.env.API_PORT ?? 8000}`,
        rewrite: requestPath => requestPath.slice('/api'.length),
        ws: true,
      },
    },
  },
  // Only the end-to-end tests build the preview.
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(page =>
        path.join(previewDirectory, page),
      ),
      moduleTypes,
      checks: {moduleLevelDirective: false, pluginTimings: false},
      // Tesseract requests its language data by the original file name.
      output: {assetFileNames: 'assets/[name][extname]'},
    },
  },
});
