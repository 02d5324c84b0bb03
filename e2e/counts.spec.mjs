import {
  enterNumber,
  getKeypadButton,
  getNumberInput,
  SHELF_TITLE,
  typeOverValue,
} from './support/countSteps.mjs';
import { expect, test as base } from './support/fixtures.mjs';
import { seedVisit } from './support/seedVisit.mjs';
import {
  checkIn,
  getButton,
  goBack,
  openTask,
  openVisit,
} from './support/visitSteps.mjs';

const PRODUCTS = [
  { name: 'Cola', suggestedPrice: '20.00' },
  { name: 'Orange', suggestedPrice: '20.00' },
];
const TOTAL_LABEL = 'Soft drinks total facings';

const test = base.extend({
  /** `startTask(title, products?)` checks in to a new visit and opens that task. */
  startTask: ({ supervisor, rep, openPhone }, provide) =>
    provide(async (title, products = PRODUCTS) => {
      const { store } = await seedVisit({ supervisor, rep }, { products });
      const phone = await openPhone(rep);
      await checkIn(phone, store);
      await openTask(phone.page, title);
      return { ...phone, store };
    }),
});

test('acceptance 3: own facings of 6 and 4 in a total of 40 show 25%', async ({
  startTask,
}) => {
  const { page, device } = await startTask(SHELF_TITLE);
  const initialHaptics = await device.getHaptics();

  await enterNumber(page, 'Cola facings', '6');
  await enterNumber(page, 'Orange facings', '4');
  await enterNumber(page, TOTAL_LABEL, '40');

  await expect(
    page.getByRole('progressbar', { name: 'Share of shelf' }),
  ).toHaveText('25%');
  expect(await device.getHaptics()).toEqual(initialHaptics);
});

test('acceptance 4: own facings of 50 in a total of 40 show an error and are not saved', async ({
  startTask,
}) => {
  const { page } = await startTask(SHELF_TITLE);

  await enterNumber(page, TOTAL_LABEL, '40');
  await enterNumber(page, 'Cola facings', '50');

  await expect(
    page.getByText('Own facings (50) can’t be more than the total (40).'),
  ).toBeVisible();
  await goBack(page);
  await openTask(page, SHELF_TITLE);
  await expect(getNumberInput(page, TOTAL_LABEL)).toHaveValue('40');
  await expect(getNumberInput(page, 'Cola facings')).toHaveValue('');
});

test('acceptance 5: 21.50 against a suggested 20.00 is flagged, and compliance drops', async ({
  startTask,
}) => {
  const { page, device } = await startTask('Price Check');
  await enterNumber(page, 'Orange price', '20');
  await expect(page.getByText('100%', { exact: true })).toBeVisible();
  const initialHaptics = await device.getHaptics();

  await enterNumber(page, 'Cola price', '21.50');

  await expect(page.getByText('+$1.50 (+7.5%) · Out of range')).toBeVisible();
  await expect(page.getByText('50%', { exact: true })).toBeVisible();
  expect(await device.getHaptics()).toEqual([...initialHaptics, 'warning']);
});

test.describe('in a German locale', () => {
  test.use({ locale: 'de-DE' });

  test('fault 15: a price typed as 21,50 is still valid when the screen is reopened', async ({
    startTask,
  }) => {
    const { page, device, store } = await startTask('Price Check', [
      { name: 'Cola', suggestedPrice: '21.50' },
    ]);
    const expectValidPrice = async () => {
      await expect(getNumberInput(page, 'Cola price')).toHaveValue('21,50');
      await expect(page.getByText('In range', { exact: true })).toBeVisible();
    };

    await enterNumber(page, 'Cola price', '21,50');
    await getButton(page, 'Done').click();
    await openTask(page, 'Price Check');
    await expectValidPrice();

    await device.restartApp();
    await openVisit(page, store);
    await openTask(page, 'Price Check');
    await expectValidPrice();
  });
});

test('Next and Previous reach each product of a long list, and each keeps its own count', async ({
  startTask,
}) => {
  const products = Array.from({ length: 40 }, (_, index) => ({
    name: `Product ${index + 1}`,
    category: index < 20 ? 'Juice' : 'Water',
    minStock: 1,
  }));
  const { page } = await startTask('Stock', products);
  const getInput = number => getNumberInput(page, `Product ${number} units`);

  await getButton(page, '40 products left to count').click();
  for (let number = 1; number < products.length; number += 1) {
    await expect(getInput(number)).toBeFocused();
    await expect(getInput(number)).toHaveValue('');
    await typeOverValue(page, String(number));
    await getKeypadButton(page, 'Next').click();
  }
  for (let number = products.length - 1; number >= 1; number -= 1) {
    await getKeypadButton(page, 'Previous').click();
    await expect(getInput(number)).toBeFocused();
    await expect(getInput(number)).toHaveValue(String(number));
    await expect(getInput(number)).toBeInViewport();
  }

  await getKeypadButton(page, 'Done').click();
  await getButton(page, 'Done').click();
  await expect(getInput(products.length)).toBeFocused();
});
