import { screen } from '@testing-library/react-native';
import {
  leaveInput,
  openCountScreen,
  pressButton,
  typeDigits,
} from '../../../dev/testing/openCountScreen';
import { buildProduct } from '../../../dev/testing/records';

const PRODUCTS = [
  buildProduct({ name: 'Cola', minStock: 12 }),
  buildProduct({ sku: 'L1', name: 'Lime', minStock: 6 }),
  buildProduct({ sku: 'R1', name: 'Rival' }),
];

const openStock = () => openCountScreen('Stock', { products: PRODUCTS });

test('scores the must-stock products as they are counted', async () => {
  await openStock();

  await typeDigits('Cola units', '12');

  expect(screen.getByText('1 of 2 products counted')).toBeOnTheScreen();
  expect(screen.getByText('50%')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Rival units')).toBeNull();
});

test('fault 9: the screen says that a count was not saved on a full disk', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { services } = await openStock();
  services.databases.failStatements(/visit_draft/);

  await typeDigits('Cola units', '7');

  expect(
    await screen.findByText('Your last answers aren’t saved.'),
  ).toBeOnTheScreen();
  warn.mockRestore();
});

test('a count below the minimum turns red once it is settled', async () => {
  await openStock();
  const input = screen.getByLabelText('Cola units');

  await typeDigits('Cola units', '3');
  expect(input).toHaveProp('aria-invalid', false);
  await leaveInput('Cola units');

  expect(input).toHaveProp('aria-invalid', true);
});

test('a tap on the flag gives a haptic', async () => {
  const { services } = await openCountScreen('Stock', {
    products: PRODUCTS,
    answers: { stockEntries: [{ productId: PRODUCTS[0].id, units: 3 }] },
  });

  await pressButton('Below minimum · 9 short');

  expect(services.haptics.triggered).toEqual(['warning']);
});

test('Done stays on an unfinished count, with a haptic', async () => {
  const { services } = await openStock();

  await pressButton('Done');

  expect(services.haptics.triggered).toEqual(['warning']);
  expect(screen.getByLabelText('Cola units')).toBeOnTheScreen();
});
