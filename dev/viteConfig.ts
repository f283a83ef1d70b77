import { resolve } from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { InlineConfig, Plugin } from 'vite';
import { HOST, type ServicePorts } from './servicePorts';

// Libraries ship their own `.web` files; the project has none.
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
const WORKLET_LIBRARY_PATTERN =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\//;
const WORKLET_IMPORT_PATTERN = /react-native-(reanimated|worklets|gesture-handler)/;

export interface PageSettings {
  ports: ServicePorts;
  isDevelopment: boolean;
  /** Undefined while the stand-in endpoint answers. */
  aiModel?: string;
}

function containsWorklets(code: string, path: string): boolean {
  if (!/\.[jt]sx?$/.test(path)) return false;
  return path.includes('node_modules')
    ? WORKLET_LIBRARY_PATTERN.test(path)
    : WORKLET_IMPORT_PATTERN.test(code);
}

// The same compile step as on the phone. Without it animations freeze with no error.
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, path) {
    if (!containsWorklets(code, path)) return undefined;
    const result = await transformAsync(code, {
      filename: path,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: path.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result?.code ?? code, map: result?.map };
  },
};

export function createViteConfig(settings: PageSettings): InlineConfig {
  const address = { host: HOST, port: settings.ports.app, strictPort: true };
  return {
    configFile: false,
    root: resolve('dev/browser'),
    cacheDir: resolve('.dev/vite'),
    logLevel: 'warn',
    plugins: [workletsPlugin, react()],
    define: {
      __DEV__: JSON.stringify(settings.isDevelopment),
      global: 'globalThis',
      PAGE_SETTINGS: JSON.stringify(settings),
    },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, plugins: [workletsPlugin] },
    },
    build: {
      outDir: resolve(`.dev/app-${settings.ports.app}`),
      emptyOutDir: true,
      chunkSizeWarningLimit: 10_000,
      // tesseract.js finds its language data by file name.
      rolldownOptions: { output: { assetFileNames: 'assets/[name][extname]' } },
    },
    server: address,
    preview: address,
  };
}
