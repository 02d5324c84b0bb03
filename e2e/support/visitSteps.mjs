import { expect } from '@playwright/test';

const INSIDE_DISTANCE_M = 40;
const VISIT_DURATION_MS = 4 * 60_000;

export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

/** Returns the row of the task called `title` on Store Visit. */
export const getTaskRow = (page, title) =>
  page.getByRole('button', { name: `${title}, ` });

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Opens the visit to `store` from Route or History. */
export function openVisit(page, store) {
  return page.getByRole('button', { name: store.name }).first().click();
}

/** Opens the planned visit to `store` from Route, and checks in inside the store's area. */
export async function checkIn({ page, device }, store) {
  await device.setPositionNear(store, INSIDE_DISTANCE_M);
  await openVisit(page, store);
  await getButton(page, 'Check in').click();
  await expect(page.getByText(/^Checked in at/)).toBeVisible();
}

export function openTask(page, title) {
  return getTaskRow(page, title).click();
}

export function goBack(page) {
  return getButton(page, 'Back').last().click();
}

/** Checks out from Store Visit, late enough for no "Short visit" flag and no clock flag. */
export async function checkOut({ page, device }) {
  await device.advanceClock(VISIT_DURATION_MS);
  await getButton(page, 'Check out').click();
  await expect(getButton(page, 'Submit visit')).toBeVisible();
}

/** Submits from Visit Summary. */
export async function submitVisit(page) {
  await getButton(page, 'Submit visit').click();
  await expect(getButton(page, 'Back to route')).toBeVisible();
}

/** Waits until the screen shows `count` thumbnails whose images the browser has decoded. */
export async function expectLoadedPhotos(page, count) {
  const images = page
    .getByRole('button', { name: /^Photo \d+ of/ })
    .locator('img');
  await expect
    .poll(() =>
      images.evaluateAll(all => all.filter(img => img.naturalWidth > 0).length),
    )
    .toBe(count);
}
