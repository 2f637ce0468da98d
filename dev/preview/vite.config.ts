import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

// Libraries ship `.web.*` files. The app has none.
const EXTENSIONS = [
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
const GLOBALS = { __DEV__: 'true', global: 'globalThis' };
const WORKLET_FILE_PATTERN =
  /(frontend\/src\/.*\.tsx|node_modules\/react-native-(reanimated|worklets|gesture-handler)\/.*\.js)$/;

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(source, filename) {
    if (!WORKLET_FILE_PATTERN.test(filename) || !/worklet|reanimated/i.test(source)) {
      return null;
    }
    const result = await transformAsync(source, {
      filename,
      babelrc: false,
      configFile: false,
      retainLines: true,
      parserOpts: { plugins: ['jsx', 'typescript'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result?.code ?? source, map: null };
  },
};

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: process.env.PREVIEW_CACHE_DIRECTORY,
  clearScreen: false,
  plugins: [workletsPlugin],
  define: {
    ...GLOBALS,
    'import.meta.env.API_URL': JSON.stringify(`http://localhost:${process.env.PORT ?? 3000}`),
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [workletsPlugin],
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx' },
      transform: { define: GLOBALS },
    },
  },
  server: { port: 5173, strictPort: true },
});
