import { fileURLToPath } from 'node:url';
import { defineConfig } from '@playwright/test';
import {
  LAUNCH_OPTIONS,
  PHONE_CONTEXT_OPTIONS,
} from './e2e/support/chromium.mjs';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.mjs',
  testIgnore: '**/e2e/screenshots/**',
  globalSetup: fileURLToPath(
    new URL('e2e/support/globalSetup.mjs', import.meta.url),
  ),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
