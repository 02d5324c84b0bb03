import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../dev/stack/processes.mjs';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'build/screenshots');
const FRAME_INTERVAL_MS = 150;
const MAXIMUM_FRAME_COUNT = 8;
const NARROW_VIEWPORT = { width: 320, height: 568 };

/** Returns the first frame that equals the one before it, or the last if an animation loops. */
async function captureStableFrame(page) {
  let frame = await page.screenshot();
  for (let count = 1; count < MAXIMUM_FRAME_COUNT; count += 1) {
    await sleep(FRAME_INTERVAL_MS);
    const previousFrame = frame;
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) {
      break;
    }
  }
  return frame;
}

/** Writes `name`-dark.png and `name`-light.png to build/screenshots/. */
export async function captureScreen(page, name) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  // A phone has no pointer to hover with.
  await page.mouse.move(0, 0);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await writeFile(
      join(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`),
      await captureStableFrame(page),
    );
  }
}

/** Captures `name`-narrow on the smallest supported phone, and restores the viewport. */
export async function captureNarrowScreen(page, name) {
  const viewport = page.viewportSize();
  await page.setViewportSize(NARROW_VIEWPORT);
  await captureScreen(page, `${name}-narrow`);
  await page.setViewportSize(viewport);
}

/** Holds the requests to `urlPattern`, and returns a function that answers them with status 500. */
export async function holdRequests(page, urlPattern) {
  let failRequests;
  const failure = new Promise(resolve => {
    failRequests = resolve;
  });
  await page.route(urlPattern, async route => {
    await failure;
    await route.fulfill({ status: 500 });
  });
  return failRequests;
}

/** Captures the screen that `openScreen` loads, with the requests to `urlPattern` held, failed and retried. */
export async function captureQueryStates(
  { page, device },
  name,
  urlPattern,
  openScreen,
) {
  const failRequests = await holdRequests(page, urlPattern);
  await openScreen();
  await captureScreen(page, `${name}-loading`);
  failRequests();
  await expect(page.getByText('This didn’t load').last()).toBeVisible();
  await captureScreen(page, `${name}-error`);
  await page.unrouteAll({ behavior: 'wait' });
  await device.setAirplaneMode(true);
  await captureScreen(page, `${name}-offline`);
  await device.setAirplaneMode(false);
}
