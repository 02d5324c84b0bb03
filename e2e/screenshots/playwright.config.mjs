import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config.mjs';

export default defineConfig(baseConfig, {
  testDir: '.',
  testIgnore: [],
  metadata: { isSeeded: true },
  use: { deviceScaleFactor: 2 },
});
