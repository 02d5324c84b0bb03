import { expect } from '@playwright/test';
import { capturePhoto } from './taskSteps.mjs';
import { getButton } from './visitSteps.mjs';

export const getMarkers = page =>
  page.getByTestId('facing-markers').locator('> *');

export function openMarkers(page) {
  return page.getByRole('button', { name: /^Count on a photo/ }).click();
}

/** Waits until the photo that is to be marked has loaded. */
export async function waitForPhoto(page) {
  await expect(page.getByTestId('facing-markers')).toBeVisible();
}

/** From Shelf, takes the open category's first photo and waits until it can be marked. */
export async function startMarking(page) {
  await openMarkers(page);
  await getButton(page, 'Take photo').click();
  await capturePhoto(page);
  await waitForPhoto(page);
}

export async function pickProduct(page, name) {
  await getButton(page, 'Choose from all products').click();
  await page.getByRole('dialog').getByRole('radio', { name }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Taps the photo at each `[x, y]` of `positions`, in fractions of its size at the current zoom. */
export async function tapPhoto(page, positions) {
  const box = await page.getByTestId('facing-markers').boundingBox();
  for (const [x, y] of positions) {
    await page.mouse.click(box.x + x * box.width, box.y + y * box.height);
  }
}

/** Returns the center of each marker as `[x, y]`, in hundredths of the `photoBox` on screen. */
export async function locateMarkers(page, photoBox) {
  const boxes = await Promise.all(
    (await getMarkers(page).all()).map(marker => marker.boundingBox()),
  );
  return boxes.map(({ x, y, width, height }) => [
    Math.round((100 * (x + width / 2 - photoBox.x)) / photoBox.width),
    Math.round((100 * (y + height / 2 - photoBox.y)) / photoBox.height),
  ]);
}
