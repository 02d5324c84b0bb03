import { fileURLToPath } from 'node:url';
import { createLogger, defineConfig } from 'vite';
import { jsxPlugin } from '../../scripts/jsxPlugin.mjs';
import { API_PATH, MAIL_PATH } from './proxyPaths.mjs';

// `.web.js` selects the browser files that React Native libraries ship.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
// The project and several React Native libraries keep JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' };

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

const createProxyRoute = (prefix, target) => ({
  [`${prefix}/`]: {
    target,
    ws: true,
    rewrite: path => path.slice(prefix.length),
  },
});

const logger = createLogger('error');

/** Logs every error, except that of a proxied WebSocket which a closing page has reset. */
function logError(message, options) {
  const isSocketReset =
    message.includes('ws proxy') &&
    ['ECONNRESET', 'EPIPE'].includes(options?.error?.code);
  if (!isSocketReset) {
    logger.error(message, options);
  }
}

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  customLogger: { ...logger, error: logError },
  plugins: [jsxPlugin],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  server: {
    // dev/stack/preview.mjs sets both variables.
    proxy: {
      ...createProxyRoute(API_PATH, process.env.PREVIEW_API_URL),
      ...createProxyRoute(MAIL_PATH, process.env.PREVIEW_MAIL_URL),
    },
  },
  optimizeDeps: {
    // The dependency scan does not follow workers.
    include: ['sql.js'],
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      resolve: { extensions: EXTENSIONS },
    },
  },
  build: {
    minify: false,
    rolldownOptions: {
      input: [resolvePath('index.html'), resolvePath('phone.html')],
      moduleTypes: MODULE_TYPES,
    },
  },
}));
