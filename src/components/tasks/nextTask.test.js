import { screen } from '@testing-library/react-native';
import {
  openCountScreen,
  pressButton,
  typeDigits,
} from '../../../dev/testing/openCountScreen';
import { buildPhoto, buildProduct } from '../../../dev/testing/records';

const SHELF_TITLE = 'Shelf Share & Availability';
const COLA = buildProduct({
  name: 'Cola',
  minStock: 6,
  suggestedPrice: '2.00',
});
const WATER = buildProduct({ sku: 'W1', name: 'Still', category: 'Water' });
const STOCK_ANSWERS = { stockEntries: [{ productId: COLA.id, units: 9 }] };
const SHELF_ANSWERS = {
  shelfEntries: [{ productId: COLA.id, facings: 2, available: true }],
  shelfTotals: [{ category: 'Soft drinks', totalFacings: 40 }],
  photos: [buildPhoto({ ownerType: 'shelf' })],
};

const openTask = (title, answers) =>
  openCountScreen(title, { products: [COLA], answers });
const queryNextTaskButton = () =>
  screen.queryByRole('button', { name: /^Next: / });

test('an unfinished task offers no next task', async () => {
  await openTask('Stock');

  expect(queryNextTaskButton()).toBeNull();
});

test('Back from the next task returns to Store Visit', async () => {
  await openTask('Stock', STOCK_ANSWERS);
  await pressButton('Next: Price Check');
  await screen.findByLabelText('Cola price');

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'Check out' }),
  ).toBeOnTheScreen();
});

test('the last task offers an earlier one that is unfinished', async () => {
  await openTask('Price Check', {
    ...SHELF_ANSWERS,
    priceEntries: [{ productId: COLA.id, price: '2.00' }],
  });

  expect(queryNextTaskButton()).toHaveTextContent('Next: Stock');
});

test('Next on the last field opens the next task', async () => {
  await openTask('Stock');
  await typeDigits('Cola units', '9');

  await pressButton('Next');

  expect(await screen.findByLabelText('Cola price')).toBeOnTheScreen();
});

test('Next on the last field of the last task returns to Store Visit', async () => {
  await openTask('Price Check', { ...SHELF_ANSWERS, ...STOCK_ANSWERS });
  await typeDigits('Cola price', '2');

  await pressButton('Next');

  expect(
    await screen.findByRole('button', { name: 'Check out' }),
  ).toBeOnTheScreen();
});

test('Next on the last field of a category opens the next category', async () => {
  await openCountScreen(SHELF_TITLE, {
    products: [COLA, WATER],
    answers: { ...SHELF_ANSWERS, shelfEntries: [] },
  });
  await typeDigits('Cola facings', '2');

  await pressButton('Next');

  expect(screen.getByRole('tab', { name: /^Water/ })).toBeSelected();
});

test.each([
  ['flagged', '3', /Out of range/],
  ['refused', '200', /wasn’t saved/],
])('Next leaves a %s last value in view', async (_kind, text, expectedText) => {
  await openTask('Price Check');
  await typeDigits('Cola price', text);

  await pressButton('Next');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
});
