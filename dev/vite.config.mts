import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {fileURLToPath} from 'node:url';
import {createLogger, defineConfig, type Plugin} from 'vite';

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

const previewPort = Number(process.env.RHUMB_PREVIEW_PORT ?? 5173);
const serverPort = Number(process.env.RHUMB_SERVER_PORT ?? 8000);

// A proxy error names the request's URL, whose query holds coordinates.
const logger = createLogger();
const logError = logger.error;
logger.error = (message, options) =>
  logError(message.replace(/(\/address)\?\S*/g, '$1'), options);

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  clearScreen: false,
  customLogger: logger,
  plugins: [workletsPlugin, react()],
  define: {global: 'globalThis', __DEV__: 'true'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {resolve: {extensions}, plugins: [workletsPlugin]},
  },
  server: {
    port: previewPort,
    strictPort: true,
    proxy: {
      '/api/': {
        target: `http://127.0.0.1:${serverPort}`,
        changeOrigin: true,
        rewrite: path => path.replace(/^\/api/, ''),
      },
    },
  },
  preview: {port: previewPort},
  build: {
    outDir: '../output/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {checks: {pluginTimings: false}},
  },
});
