import { captureNarrowScreen } from '../support/captureScreen.mjs';
import { enterNumber, SHELF_TITLE } from '../support/countSteps.mjs';
import { test } from '../support/fixtures.mjs';
import { seedVisit } from '../support/seedVisit.mjs';
import { answerYesNo, finishTask, takePhoto } from '../support/taskSteps.mjs';
import {
  checkIn,
  getButton,
  openTab,
  openTask,
  submitVisit,
} from '../support/visitSteps.mjs';

const STORE = {
  name: 'Northgate Neighborhood Market and Pharmacy at Riverside Mall',
  address: '21400 Southwest Alder Street, Building C, Lower Ground Floor',
};
const PRODUCT = {
  name: 'Sparkling Mineral Water with Blood Orange Zest 12 × 330 ml',
  suggestedPrice: '1249.99',
  minStock: 1200,
};
const ITEM_TEXT = 'Brand block at eye level, left of the leading competitor';
const MATERIAL_NAME = 'Double-sided ceiling banner for the summer promotion';
const REP_NAME = 'Maria de los Ángeles Fernández-Villaverde y Castellanos';

test('a rep’s screens with long names', async ({
  organization,
  supervisor,
  openPhone,
}) => {
  test.slow();
  const rep = await organization.inviteUser({ displayName: REP_NAME });
  const { store } = await seedVisit(
    { supervisor, rep },
    {
      store: STORE,
      products: [PRODUCT],
      planogramItems: [ITEM_TEXT],
      popMaterials: [MATERIAL_NAME],
    },
  );
  const phone = await openPhone(rep);
  const { page } = phone;
  const capture = name => captureNarrowScreen(page, `${name}-long-names`);

  await checkIn(phone, store);
  await capture('store-visit');
  await openTask(page, SHELF_TITLE);
  await enterNumber(page, 'Soft drinks total facings', '1200');
  await enterNumber(page, `${PRODUCT.name} facings`, '120');
  await capture('shelf');
  await takePhoto(page, 'Shelf');
  await getButton(page, 'Next: Stock').click();
  await enterNumber(page, `${PRODUCT.name} units`, '1100');
  await capture('stock');
  await getButton(page, 'Next: Planogram').click();
  await answerYesNo(page, ITEM_TEXT, 'Yes');
  await takePhoto(page, 'Planogram');
  await capture('planogram');
  await getButton(page, 'Next: Price Check').click();
  await enterNumber(page, `${PRODUCT.name} price`, '11249.99');
  await capture('price-check');
  await getButton(page, 'Next: POP').click();
  await answerYesNo(page, `Present, ${MATERIAL_NAME}`, 'No');
  await takePhoto(page, `POP: ${MATERIAL_NAME}`);
  await capture('pop');
  await finishTask(page);

  await getButton(page, 'Check out').click();
  await capture('store-visit-short');
  await getButton(page, 'Check out anyway').click();
  await submitVisit(page);
  await capture('visit-summary');
  await getButton(page, 'Back to route').click();
  await capture('route');
  await openTab(page, 'History');
  await capture('history');
  await openTab(page, 'Settings');
  await capture('settings');
});
