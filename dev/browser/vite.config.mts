import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

const LIBRARIES_WITH_WORKLETS =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet|@shopify\/react-native-skia)\/.*\.js$/;
const APP_SOURCE = /^(?!.*node_modules).*\.tsx?$/;

const createWorkletsPlugin = (id: RegExp): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {id},
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        presets: ['@babel/preset-typescript'],
        plugins: ['react-native-worklets/plugin'],
        parserOpts: {plugins: filename.endsWith('.ts') ? [] : ['jsx']},
      });
      return {code: result?.code ?? code, map: result?.map};
    },
  },
});

// `.web.js` comes first, so that libraries resolve their own browser builds.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({mode}) => {
  const define = {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode === 'development'),
  };
  const libraryPlugin = createWorkletsPlugin(LIBRARIES_WITH_WORKLETS);
  return {
    define,
    cacheDir: process.env.VITE_CACHE_DIRECTORY,
    plugins: [createWorkletsPlugin(APP_SOURCE), libraryPlugin],
    resolve: {
      extensions,
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        plugins: [libraryPlugin],
        resolve: {extensions},
        transform: {define},
      },
    },
    build: {
      outDir: '../../build/browser',
      emptyOutDir: true,
      rolldownOptions: {moduleTypes},
    },
  };
});
