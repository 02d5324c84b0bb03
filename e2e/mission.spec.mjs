import { writeFile } from 'node:fs/promises';
import { test as base, expect } from './support/fixtures.mjs';
import { getToday, seedVisit } from './support/seedVisit.mjs';
import {
  deliverVisit,
  finishShelfTask,
  finishTask,
  takePhoto,
} from './support/taskSteps.mjs';
import { checkIn, getButton, openTask } from './support/visitSteps.mjs';

/** `phone` shows an out-of-stock mission, the last open task of its visit. */
const test = base.extend({
  phone: async ({ organization, supervisor, rep, openPhone }, provide) => {
    const { store, visit } = await seedVisit(
      { supervisor, rep },
      { products: [{ name: 'Cola 600 ml' }] },
    );
    const salesPath = test.info().outputPath('sales.csv');
    await writeFile(
      salesPath,
      `storeCode,sku,periodEnd,unitsSold,stockOnHand\n${store.code},Cola 600 ml,${getToday()},96,0\n`,
    );
    await organization.importFile('sales', salesPath);
    const { items } = await supervisor.request('GET', '/missions');
    const [mission] = items;
    await supervisor.request('POST', '/missions/assign', {
      ids: [mission.id],
      visitId: visit.id,
    });

    const phone = await openPhone(rep);
    await checkIn(phone, store);
    await finishShelfTask(phone.page, 'Cola 600 ml');
    await openTask(phone.page, mission.title);
    await provide({ ...phone, visit, mission });
  },
});

test('a completed mission needs its photo', async ({ phone, supervisor }) => {
  const { page, visit, mission } = phone;
  await expect(page.getByText(mission.requiredAction)).toBeVisible();

  await page.getByRole('switch', { name: 'Mission completed' }).click();
  await getButton(page, 'Done').click();
  await expect(page.getByText('Take a photo.')).toBeVisible();
  await takePhoto(page, 'Mission');
  await finishTask(page);
  await deliverVisit(phone, supervisor, visit);

  expect(
    await supervisor.request('GET', `/missions/${mission.id}`),
  ).toMatchObject({ status: 'done' });
});

test('a note that says why not answers a mission', async ({
  phone,
  supervisor,
}) => {
  const { page, visit, mission } = phone;
  const note = 'The back room is empty too.';
  await getButton(page, 'Done').click();
  await expect(page.getByText(/^Say why not/)).toBeVisible();

  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await finishTask(page);

  const report = await deliverVisit(phone, supervisor, visit);
  expect(report.document.missionAnswers).toEqual([
    { missionId: mission.id, done: false, note },
  ]);
});
