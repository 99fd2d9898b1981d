import path from 'node:path';
import { defineConfig, transformWithOxc } from 'vite';
import { API_BASE_URL, CACHE_DIRECTORY, LOOPBACK_HOST, PORTS } from '../scripts/environment.js';

// Libraries ship their browser implementations as `.web.js` files. The app has none.
const EXTENSIONS = ['.web.js', '.web.tsx', '.web.ts', '.mjs', '.js', '.tsx', '.ts', '.json'];
const MODULE_TYPES = { '.js': 'jsx' };

const jsxInJsPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules|\.cache/ } },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

// All phones connect from the loopback address. A test phone names an address of its own in its
// user agent, so that it does not share rate limits with the others.
function forwardClientAddress(proxyRequest, request) {
  const address = /ClientAddress\/(\S+)/.exec(request.headers['user-agent'])?.[1];
  proxyRequest.setHeader('X-Forwarded-For', address ?? LOOPBACK_HOST);
}

// A page cannot observe a redirect to `constata://`, which ends a phone's browser session.
function captureAppRedirect({ headers }) {
  if (headers.location?.startsWith('constata://')) {
    headers.location = `/app-redirect.html#${headers.location}`;
  }
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: path.join(CACHE_DIRECTORY, 'vite'),
  appType: 'mpa',
  logLevel: 'warn',
  plugins: [jsxInJsPlugin],
  define: {
    global: 'globalThis',
    __DEV__: mode === 'development',
    'process.env': { NODE_ENV: mode },
    __PORTS__: PORTS,
  },
  resolve: { dedupe: ['react-native'], extensions: EXTENSIONS },
  optimizeDeps: {
    // The scan misses this import, which jsxInJsPlugin adds. Finding it later reloads the page.
    include: ['react/jsx-runtime'],
    rolldownOptions: { moduleTypes: MODULE_TYPES, resolve: { extensions: EXTENSIONS } },
  },
  build: {
    outDir: path.join(CACHE_DIRECTORY, 'preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    // One file, as on the phone, where a lazy import needs no network.
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      checks: { moduleLevelDirective: false },
      output: { codeSplitting: false },
    },
  },
  server: {
    host: LOOPBACK_HOST,
    port: PORTS.preview,
    strictPort: true,
    // The API allows no cross-origin requests, which a phone does not need.
    proxy: {
      '/api/': {
        target: API_BASE_URL.replace(/\/api$/, ''),
        configure(proxy) {
          proxy.on('proxyReq', forwardClientAddress);
          proxy.on('proxyRes', captureAppRedirect);
        },
      },
    },
  },
  preview: { port: PORTS.builtPreview },
}));
