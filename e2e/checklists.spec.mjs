import { expect, test } from './support/fixtures.mjs';
import { seedVisit } from './support/seedVisit.mjs';
import {
  answerYesNo,
  capturePhoto,
  deliverVisit,
  finishTask,
  listPhotoFiles,
  openCamera,
  takePhoto,
} from './support/taskSteps.mjs';
import { uploadPhoto } from './support/uploadPhoto.mjs';
import { checkIn, getButton, goBack, openTask } from './support/visitSteps.mjs';

test('a planogram is scored live and needs its photo', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { store, visit } = await seedVisit(
    { supervisor, rep },
    { planogramItems: ['Brand block at eye level', 'Price tags'] },
  );
  const phone = await openPhone(rep);
  const { page } = phone;
  await checkIn(phone, store);
  await openTask(page, 'Planogram');

  await answerYesNo(page, 'Brand block at eye level', 'Yes');
  await answerYesNo(page, 'Price tags', 'No');
  await expect(page.getByText('50%', { exact: true })).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(page.getByText('Take a photo.')).toBeInViewport();
  await takePhoto(page, 'Planogram');
  await finishTask(page);

  expect(await deliverVisit(phone, supervisor, visit)).toMatchObject({
    scores: { planogramCompliancePct: 50 },
    photos: [{ ownerType: 'planogram', state: 'uploaded' }],
  });
});

test('absent POP is not correct, and its photo shows the empty spot', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { store, visit } = await seedVisit(
    { supervisor, rep },
    { popMaterials: ['Header card', 'Shelf strip'] },
  );
  const phone = await openPhone(rep);
  const { page } = phone;
  await checkIn(phone, store);
  await openTask(page, 'POP');

  for (const name of ['Header card', 'Shelf strip']) {
    await answerYesNo(page, `Present, ${name}`, 'Yes');
    await answerYesNo(page, `Correctly placed, ${name}`, 'Yes');
  }
  await takePhoto(page, 'POP: Header card');
  await answerYesNo(page, 'Present, Shelf strip', 'No');
  await openCamera(page, 'POP: Shelf strip');
  await expect(page.getByText(/^Show the empty spot/)).toBeVisible();
  await capturePhoto(page);
  await finishTask(page);

  expect(await deliverVisit(phone, supervisor, visit)).toMatchObject({
    scores: { popCompliancePct: 50 },
    document: {
      popAnswers: [
        { present: true, correct: true },
        { present: false, correct: false },
      ],
    },
  });
});

test('reference images show offline, after a restart', async ({
  stack,
  supervisor,
  rep,
  openPhone,
}) => {
  const { store, group } = await seedVisit({ supervisor, rep });
  const phone = await openPhone(rep);
  const { page, device } = phone;
  const jpeg = await page.screenshot({ type: 'jpeg' });
  const refImageKey = await uploadPhoto(stack, supervisor, jpeg);
  const item = { groupId: group.id, refImageKey, sortIndex: 0 };
  await supervisor.push([
    { table: 'planogramItems', data: { ...item, text: 'Brand block' } },
    { table: 'popMaterials', data: { ...item, name: 'Shelf strip' } },
  ]);
  await expect
    .poll(() => listPhotoFiles(page))
    .toEqual([expect.stringContaining(refImageKey)]);
  await device.setAirplaneMode(true);
  await device.restartApp();
  await checkIn(phone, store);

  for (const [title, name] of [
    ['Planogram', 'Planogram'],
    ['POP', 'Shelf strip'],
  ]) {
    await openTask(page, title);
    await getButton(page, `Reference image, ${name}`).click();
    const image = page.getByRole('img', { name, exact: true }).locator('img');
    await expect(image).toHaveAttribute('src', /^blob:/);
    await expect(image).toHaveJSProperty('naturalWidth', 390);
    await getButton(page, 'Close').click();
    await goBack(page);
  }
});
