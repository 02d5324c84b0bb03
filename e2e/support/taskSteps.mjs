import { expect } from '@playwright/test';
import { enterNumber, SHELF_TITLE } from './countSteps.mjs';
import { checkOut, getButton, openTask, submitVisit } from './visitSteps.mjs';

/** Opens the camera from the "Take photo" tile of `label`, such as "Planogram" or "POP: Shelf strip". */
export function openCamera(page, label) {
  return page.getByRole('button', { name: `Take photo, ${label}` }).click();
}

/** Takes and keeps a photo on the open camera. */
export async function capturePhoto(page) {
  await getButton(page, 'Shutter').click();
  await getButton(page, 'Use photo').click();
  await expect(page.getByTestId('camera-view')).toHaveCount(0);
}

export async function takePhoto(page, label) {
  await openCamera(page, label);
  await capturePhoto(page);
}

export const getThumbnails = page =>
  page.getByRole('button', { name: /^Photo \d+ of/ });

/** Chooses `answer`, 'Yes' or 'No', for the question `label`. */
export function answerYesNo(page, label, answer) {
  return page
    .getByRole('radiogroup', { name: label })
    .getByRole('radio', { name: answer })
    .click();
}

export async function chooseOption(page, label, option) {
  await page.getByRole('combobox', { name: label }).click();
  await page.getByRole('menuitem', { name: option }).click();
}

/** Presses Done on a finished task, and waits for Store Visit. */
export async function finishTask(page) {
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Done')).toHaveCount(0);
}

/** Does the shelf task from Store Visit, for a visit that lists only `productName`. */
export async function finishShelfTask(page, productName) {
  await openTask(page, SHELF_TITLE);
  await enterNumber(page, 'Soft drinks total facings', '10');
  await enterNumber(page, `${productName} facings`, '2');
  await takePhoto(page, 'Shelf');
  await finishTask(page);
}

/** Checks out and submits from Store Visit, and returns the server's report of the synced visit. */
export async function deliverVisit(phone, supervisor, visit) {
  await checkOut(phone);
  await submitVisit(phone.page);
  await expect(phone.page.getByText('Everything is uploaded.')).toBeVisible();
  return supervisor.request('GET', `/visits/${visit.id}`);
}

/** Returns the paths of the photo files on the phone. */
export async function listPhotoFiles(page) {
  const paths = await page.evaluate(() => window.device.listFiles());
  return paths.filter(path => path.endsWith('.jpg'));
}
