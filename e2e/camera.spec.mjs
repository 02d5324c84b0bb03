import { test as base, expect } from './support/fixtures.mjs';
import { seedVisit } from './support/seedVisit.mjs';
import {
  capturePhoto,
  getThumbnails,
  listPhotoFiles,
  openCamera,
  takePhoto,
} from './support/taskSteps.mjs';
import { checkIn, getButton, openTask } from './support/visitSteps.mjs';

/** `phone` shows the Planogram screen of a visit that started 40 m from the store. */
const test = base.extend({
  phone: async ({ supervisor, rep, openPhone }, provide) => {
    const { store } = await seedVisit(
      { supervisor, rep },
      { planogramItems: ['Brand block at eye level'] },
    );
    const phone = await openPhone(rep);
    await checkIn(phone, store);
    await openTask(phone.page, 'Planogram');
    await provide(phone);
  },
});

test('a retaken or abandoned photo leaves no file', async ({ phone }) => {
  const { page } = phone;
  await openCamera(page, 'Planogram');
  await getButton(page, 'Shutter').click();
  await expect(page.getByLabel('The photo you took').first()).toBeVisible();
  const [retakenFile] = await listPhotoFiles(page);
  await getButton(page, 'Retake').click();
  await capturePhoto(page);

  await openCamera(page, 'Planogram');
  await getButton(page, 'Shutter').click();
  await expect(getButton(page, 'Use photo')).toBeVisible();
  await getButton(page, 'Close').click();

  await expect(getThumbnails(page)).toHaveCount(1);
  await expect.poll(() => listPhotoFiles(page)).toHaveLength(1);
  expect(await listPhotoFiles(page)).not.toContain(retakenFile);
});

test('a denied camera explains why and can be allowed', async ({ phone }) => {
  const { page, device } = phone;
  await device.setPermission('camera', 'denied');
  await openCamera(page, 'Planogram');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await expect(getButton(page, 'Shutter')).toHaveCount(0);

  await device.setPermission('camera', 'undetermined');
  await getButton(page, 'Allow camera').click();

  await expect(getButton(page, 'Shutter')).toBeEnabled();
});

test('a blocked camera starts on the return from Settings', async ({
  phone,
}) => {
  const { page, device } = phone;
  await device.setPermission('camera', 'blocked');
  await openCamera(page, 'Planogram');
  await getButton(page, 'Open Settings').click();

  await device.setPermission('camera', 'granted');
  await device.foregroundApp();

  await expect(getButton(page, 'Shutter')).toBeEnabled();
});

test('a camera that failed can be retried', async ({ phone, consoleGuard }) => {
  const { page, device } = phone;
  consoleGuard.allowMessage(/The camera failed/);
  await device.setCameraAvailable(false);
  await openCamera(page, 'Planogram');
  await expect(page.getByText('The camera didn’t start')).toBeVisible();

  await device.setCameraAvailable(true);
  await getButton(page, 'Retry').click();

  await expect(getButton(page, 'Shutter')).toBeEnabled();
});

test('a photo that cannot be saved stays in review', async ({
  phone,
  consoleGuard,
}) => {
  const { page, device } = phone;
  consoleGuard.allowMessage(/A write to the database failed/);
  await openCamera(page, 'Planogram');
  await getButton(page, 'Shutter').click();
  await device.failStatements(/INSERT/);
  await getButton(page, 'Use photo').click();
  await expect(page.getByText('That wasn’t saved').first()).toBeVisible();

  await device.stopFailing();
  await getButton(page, 'Use photo').click();

  await expect(getThumbnails(page)).toHaveCount(1);
  expect(await listPhotoFiles(page)).toHaveLength(1);
});

test('without a fix, a photo is stamped with the latest position of the visit', async ({
  phone,
}) => {
  const { page, device } = phone;
  await device.setPosition({
    lat: 45.52345,
    lng: -122.67654,
    accuracyM: 5,
    isMocked: false,
  });
  await takePhoto(page, 'Planogram');
  await device.setPosition(null);
  await takePhoto(page, 'Planogram');

  await getThumbnails(page).last().click();

  await expect(page.getByText('Photo 2 of 2')).toBeVisible();
  await expect(page.getByText('45.52345, -122.67654')).toBeVisible();
});

test('the viewer pages, zooms and deletes', async ({ phone }) => {
  const { page } = phone;
  await takePhoto(page, 'Planogram');
  await takePhoto(page, 'Planogram');
  await getThumbnails(page).first().click();
  await getButton(page, 'Next photo').click();
  await expect(page.getByText('Photo 2 of 2')).toBeVisible();

  await page.mouse.move(100, 400);
  await page.mouse.down();
  await page.mouse.move(300, 400, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByText('Photo 1 of 2')).toBeVisible();

  const image = page.getByLabel('Planogram', { exact: true }).first();
  const getImageWidth = async () => (await image.boundingBox()).width;
  const initialWidth = await getImageWidth();
  await page.mouse.dblclick(200, 400);
  await expect.poll(getImageWidth).toBeGreaterThan(initialWidth * 2);

  await getButton(page, 'Delete photo').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Photo 1 of 1')).toBeVisible();
  await expect.poll(() => listPhotoFiles(page)).toHaveLength(1);
});
