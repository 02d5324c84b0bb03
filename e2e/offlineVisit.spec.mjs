import { enterNumber, getNumberInput } from './support/countSteps.mjs';
import { expect, test } from './support/fixtures.mjs';
import { openStoreReport } from './support/reportSteps.mjs';
import { seedVisit } from './support/seedVisit.mjs';
import { answerYesNo, finishTask, takePhoto } from './support/taskSteps.mjs';
import {
  checkIn,
  checkOut,
  expectLoadedPhotos,
  getButton,
  getTaskRow,
  goBack,
  openTask,
  submitVisit,
} from './support/visitSteps.mjs';

const PLANOGRAM_ITEM = 'Brand block at eye level';

async function checkInOffline(phone, store) {
  await expect(phone.page.getByText(store.name)).toBeVisible();
  await phone.device.setAirplaneMode(true);
  await checkIn(phone, store);
}

test('acceptance 6: a visit with 4 photos is submitted offline and syncs on reconnection', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { store } = await seedVisit(
    { supervisor, rep },
    { planogramItems: [PLANOGRAM_ITEM] },
  );
  const phone = await openPhone(rep);
  const { page, device } = phone;
  await checkInOffline(phone, store);
  await openTask(page, 'Planogram');
  await answerYesNo(page, PLANOGRAM_ITEM, 'Yes');
  for (let count = 0; count < 4; count += 1) {
    await takePhoto(page, 'Planogram');
  }
  await finishTask(page);
  await checkOut(phone);

  await submitVisit(page);
  await expect(
    page.getByRole('status').filter({ hasText: 'Submitted.' }),
  ).toContainText('4 pending uploads');
  await device.setAirplaneMode(false);

  await expect(page.getByText('Synced.')).toBeVisible();
  const { page: supervisorPage } = await openPhone(supervisor);
  await openStoreReport(supervisorPage, store);
  await expectLoadedPhotos(supervisorPage, 4);
});

test('a restart during capture loses no answer and no photo', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { store } = await seedVisit(
    { supervisor, rep },
    {
      products: [{ name: 'Cola 600 ml', minStock: 6 }],
      planogramItems: [PLANOGRAM_ITEM],
    },
  );
  const phone = await openPhone(rep);
  const { page, device } = phone;
  await checkInOffline(phone, store);
  await openTask(page, 'Stock');
  await enterNumber(page, 'Cola 600 ml units', '4');
  await goBack(page);
  await openTask(page, 'Planogram');
  await answerYesNo(page, PLANOGRAM_ITEM, 'Yes');
  await takePhoto(page, 'Planogram');

  await device.restartApp();

  await getButton(page, `Continue visit, ${store.name}`).click();
  await expect(getTaskRow(page, 'Planogram')).toContainText('1 of 1 compliant');
  await openTask(page, 'Stock');
  await expect(getNumberInput(page, 'Cola 600 ml units')).toHaveValue('4');
  await goBack(page);
  await openTask(page, 'Planogram');
  await expectLoadedPhotos(page, 1);
});
