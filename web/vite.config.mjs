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
    // With one script, a page that stays open across a deployment never asks for a deleted chunk.
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      // Libraries mark modules 'use client', which means nothing without server components.
      checks: { moduleLevelDirective: false },
    },
  },
});
