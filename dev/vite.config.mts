import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {fileURLToPath} from 'node:url';
import {defineConfig, type Plugin} from 'vite';

// The `.web` extensions select the libraries' own browser files. The app has none.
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

const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: {include: /\.[jt]sx?$/, exclude: /\.vite\/deps/},
      code: /['"]worklet['"]|react-native-reanimated|react-native-gesture-handler/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result?.code ?? code, map: result?.map};
    },
  },
};

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  clearScreen: false,
  plugins: [workletsPlugin, react()],
  define: {global: 'globalThis', __DEV__: 'true'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {resolve: {extensions}, plugins: [workletsPlugin]},
  },
});
