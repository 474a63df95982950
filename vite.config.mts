import react from '@vitejs/plugin-react';
import { defineConfig, type UserConfig } from 'vite';

const app: UserConfig = {
  root: 'web',
  plugins: [react()],
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    // A `.web` twin wins over its phone file, in the libraries too.
    extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'],
  },
  build: { outDir: '../dist/web', emptyOutDir: true, chunkSizeWarningLimit: 2000 },
};

const server: UserConfig = {
  build: {
    outDir: 'dist/server',
    rolldownOptions: { input: 'scripts/server/cli.ts', output: { entryFileNames: 'cli.mjs' } },
  },
};

export default defineConfig(({ isSsrBuild }) => ({
  logLevel: 'warn',
  ...(isSsrBuild ? server : app),
}));
