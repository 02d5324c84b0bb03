import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { jsxPlugin } from '../scripts/jsxPlugin.mjs';
import { tokensPlugin } from './tokensPlugin.mjs';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  root: resolvePath('.'),
  base: '/portal/',
  plugins: [jsxPlugin, tokensPlugin],
  build: {
    outDir: resolvePath('../build/portal'),
    emptyOutDir: true,
    // The content security policy allows no data: URL.
    assetsInlineLimit: 0,
    // All pages share one script, so that navigation works offline and across a deployment.
    chunkSizeWarningLimit: 1000,
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      // Libraries mark modules 'use client', which means nothing without server components.
      checks: { moduleLevelDirective: false },
    },
  },
});
