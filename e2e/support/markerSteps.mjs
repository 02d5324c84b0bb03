import { expect } from '@playwright/test';
import { SHELF_TITLE } from './countSteps.mjs';
import { seedVisit } from './seedVisit.mjs';
import { capturePhoto } from './taskSteps.mjs';
import { checkIn, getButton, openTask } from './visitSteps.mjs';

const DRAG_STEP_COUNT = 10;

export const getMarkers = page =>
  page.getByTestId('facing-markers').locator('> *');

/** Opens Shelf in a new visit that lists `products`, and returns `{ phone, store, visit }`. */
export async function openShelf({ supervisor, rep, openPhone }, products) {
  const { store, visit } = await seedVisit({ supervisor, rep }, { products });
  const phone = await openPhone(rep);
  await checkIn(phone, store);
  await openTask(phone.page, SHELF_TITLE);
  return { phone, store, visit };
}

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

/** Returns a function that puts one finger on each `[x, y]` of `start`, drags them to `end`, and lifts them. */
export async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(([x, y], id) => ({ x, y, id })),
    });
  return async (start, end) => {
    await dispatchTouch('touchStart', start);
    for (let step = 1; end && step <= DRAG_STEP_COUNT; step += 1) {
      const progress = step / DRAG_STEP_COUNT;
      await dispatchTouch(
        'touchMove',
        start.map(([x, y], index) => [
          x + (end[index][0] - x) * progress,
          y + (end[index][1] - y) * progress,
        ]),
      );
    }
    await dispatchTouch('touchEnd', []);
  };
}
