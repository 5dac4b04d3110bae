import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

const EXTENSIONS = [
  '.web.mjs',
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
const WORKLET_LIBRARY_PATTERN =
  /node_modules\/(@gorhom\/bottom-sheet|react-native-(reanimated|worklets|gesture-handler|draggable-flatlist|keyboard-controller|zoom-toolkit))\/.*\.[jt]sx?$/;
const APP_SOURCE_PATTERN = /\/src\/presentation\/.*\.tsx?$/;

/** react-native-calendars publishes JSX in .js files. */
const MODULE_TYPES = { '.js': 'jsx' };

/** Runs the Babel plugin that Reanimated needs, as Metro does. */
function createWorkletsPlugin() {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: [WORKLET_LIBRARY_PATTERN, APP_SOURCE_PATTERN],
        code: /worklet|useAnimated|useDerivedValue|Gesture\./,
      },
      async handler(source, filename) {
        const { code, map } = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code, map };
      },
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  return {
    root: import.meta.dirname,
    cacheDir: '../build/vite',
    define,
    plugins: [createWorkletsPlugin()],
    resolve: {
      extensions: EXTENSIONS,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: MODULE_TYPES,
        transform: { define },
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      outDir: '../build/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        checks: { moduleLevelDirective: false, pluginTimings: false },
      },
    },
  };
});
