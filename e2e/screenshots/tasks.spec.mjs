import {
  captureNarrowScreen,
  captureScreen,
} from '../support/captureScreen.mjs';
import { test as base, expect } from '../support/fixtures.mjs';
import {
  answerYesNo,
  chooseOption,
  getThumbnails,
  listPhotoFiles,
  openCamera,
  takePhoto,
} from '../support/taskSteps.mjs';
import {
  checkIn,
  getButton,
  goBack,
  openTask,
} from '../support/visitSteps.mjs';

const STORE = { name: 'Northgate Market', lat: 45.5352, lng: -122.6555 };
const REFERENCE_IMAGE_COUNT = 9;

/** `phone` shows the demo rep's started visit, in airplane mode so that the demo data stays as it is. */
const test = base.extend({
  phone: async ({ openPhone }, provide) => {
    const phone = await openPhone({ email: 'rep@demo.example.com' });
    await expect
      .poll(() => listPhotoFiles(phone.page))
      .toHaveLength(REFERENCE_IMAGE_COUNT);
    await phone.device.setAirplaneMode(true);
    await checkIn(phone, STORE);
    await provide(phone);
  },
});

test('camera and photo viewer', async ({ phone, consoleGuard }) => {
  const { page, device } = phone;
  await openTask(page, 'Planogram');
  await takePhoto(page, 'Planogram');
  await openCamera(page, 'Planogram');
  await captureScreen(page, 'camera');
  await getButton(page, 'Shutter').click();
  await expect(getButton(page, 'Retake')).toBeVisible();
  await captureScreen(page, 'camera-review');
  await captureNarrowScreen(page, 'camera-review');
  await getButton(page, 'Use photo').click();
  await getThumbnails(page).first().click();
  await captureScreen(page, 'photo-viewer');
  await getButton(page, 'Close').click();

  await device.setPermission('camera', 'denied');
  await openCamera(page, 'Planogram');
  await captureScreen(page, 'camera-denied');
  consoleGuard.allowMessage(/The camera failed/);
  await device.setPermission('camera', 'granted');
  await device.setCameraAvailable(false);
  await getButton(page, 'Allow camera').click();
  await captureScreen(page, 'camera-error');
});

test('planogram and POP', async ({ phone }) => {
  const { page } = phone;
  await openTask(page, 'Planogram');
  await answerYesNo(page, 'Brand block at eye level', 'Yes');
  await answerYesNo(page, 'Cola first', 'No');
  await captureScreen(page, 'planogram');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'planogram-missing');
  await goBack(page);

  await openTask(page, 'POP');
  await answerYesNo(page, 'Present, Header card', 'Yes');
  await answerYesNo(page, 'Correctly placed, Header card', 'Yes');
  await takePhoto(page, 'POP: Header card');
  await answerYesNo(page, 'Present, Shelf strip', 'No');
  await captureScreen(page, 'pop');
  await captureNarrowScreen(page, 'pop');
});

test('reference image that is not on the phone', async ({ phone }) => {
  const { page, device } = phone;
  for (const path of await listPhotoFiles(page)) {
    await device.removeFile(path);
  }
  await openTask(page, 'POP');
  await captureScreen(page, 'pop-offline');
  await page
    .getByRole('button', { name: /^Reference image/ })
    .first()
    .click();
  await captureScreen(page, 'photo-viewer-offline');
});

test('placements', async ({ phone }) => {
  const { page } = phone;
  await openTask(page, 'Activation/Secondary Placement');
  await captureScreen(page, 'placements-empty');
  await getButton(page, 'Add placement').click();
  await chooseOption(page, 'Type', 'End cap');
  await page.getByRole('button', { name: /^Products: / }).click();
  await page.getByRole('checkbox').nth(2).click();
  await page.getByRole('checkbox').nth(3).click();
  await getButton(page, 'Done').last().click();
  await page.getByRole('textbox', { name: 'Facings' }).fill('24');
  await takePhoto(page, 'Placement');
  await captureScreen(page, 'placement');
  await goBack(page);
  await getButton(page, 'Add placement').click();
  await chooseOption(page, 'Type', 'Cooler');
  await goBack(page);
  await captureScreen(page, 'placements');
  await captureNarrowScreen(page, 'placements');
});

test('mission and form', async ({ phone }) => {
  const { page } = phone;
  await page
    .getByRole('button', { name: /Mark it done|stock \d/i })
    .first()
    .click();
  await page.getByRole('switch', { name: 'Mission completed' }).click();
  await takePhoto(page, 'Mission');
  await captureScreen(page, 'mission');
  await goBack(page);

  await openTask(page, 'Cooler check');
  await answerYesNo(page, 'Is our cooler in use?', 'Yes');
  await captureScreen(page, 'form');
  await page.getByRole('textbox', { name: 'Temperature' }).fill('380');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'form-errors');
  await captureNarrowScreen(page, 'form-errors');
});
