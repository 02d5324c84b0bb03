import { screen, userEvent } from '@testing-library/react-native';
import {
  leaveInput,
  openCountScreen,
  pressButton,
  typeDigits,
} from '../../../dev/testing/openCountScreen';
import { buildPhoto, buildProduct } from '../../../dev/testing/records';

const COLA = buildProduct({ name: 'Cola' });
const WATER = buildProduct({ sku: 'W1', name: 'Água', category: 'Water' });
const TOTAL_LABEL = 'Soft drinks total facings';
const SOFT_DRINK_ANSWERS = {
  shelfEntries: [{ productId: COLA.id, facings: 9, available: true }],
  shelfTotals: [{ category: 'Soft drinks', totalFacings: 40 }],
};
const WATER_ANSWERS = {
  shelfEntries: [{ productId: WATER.id, facings: 1, available: true }],
  shelfTotals: [{ category: 'Water', totalFacings: 4 }],
};

const openShelf = options =>
  openCountScreen('Shelf Share & Availability', {
    products: [COLA, WATER],
    ...options,
  });

test('the last visit’s values are hints, and the fields stay blank', async () => {
  await openShelf({ previousAnswers: SOFT_DRINK_ANSWERS });

  expect(await screen.findByText('Own · last 9')).toBeOnTheScreen();
  expect(screen.getByText('Last visit 22.5%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cola facings')).toHaveDisplayValue('');
  expect(screen.getByLabelText(TOTAL_LABEL)).toHaveDisplayValue('');
});

test('one tap marks an unanswered product absent and counts it', async () => {
  await openShelf();
  expect(screen.queryByRole('switch')).toBeNull();

  await pressButton('Mark absent: Cola');

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByLabelText('Cola facings')).toHaveDisplayValue('0');
  expect(screen.getByRole('tab', { name: 'Soft drinks 1/1' })).toBeSelected();
});

test('a total of 0 gives n/a', async () => {
  await openShelf();

  await typeDigits(TOTAL_LABEL, '0');

  expect(screen.getByText('n/a')).toBeOnTheScreen();
});

test('Done leads back to a category that was passed over', async () => {
  await openShelf({ answers: { ...WATER_ANSWERS, photos: [buildPhoto()] } });
  await pressButton('Next category');
  expect(screen.getByText('Finish Soft drinks')).toBeOnTheScreen();

  await pressButton('Done');

  expect(screen.getByRole('tab', { name: 'Soft drinks 0/1' })).toBeSelected();
});

test('once the task is done, any category offers Done, which returns to the visit', async () => {
  await openShelf({ answers: { ...WATER_ANSWERS, photos: [buildPhoto()] } });
  await typeDigits(TOTAL_LABEL, '9');
  await pressButton('Mark absent: Cola');

  await pressButton('Done');

  expect(await screen.findByText(/^Checked in at/)).toBeOnTheScreen();
});

test('opens on the first category with a blank field', async () => {
  await openShelf({ answers: SOFT_DRINK_ANSWERS });

  expect(screen.getByRole('tab', { name: 'Water 0/1' })).toBeSelected();
});

test('search finds another category’s product, ignoring case and accents', async () => {
  await openShelf();

  await pressButton('Search');
  await userEvent.paste(screen.getByLabelText('Search products'), 'AGUA');

  expect(screen.getByLabelText('Água facings')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Cola facings')).toBeNull();
});

test('a row recycled for a product of the same name keeps no text or error', async () => {
  const namesake = buildProduct({
    sku: 'ZERO',
    name: 'Cola',
    category: 'Water',
  });
  await openShelf({ products: [COLA, namesake] });
  await typeDigits(TOTAL_LABEL, '40');
  await leaveInput(TOTAL_LABEL);
  await pressButton('Search');
  const searchInput = screen.getByLabelText('Search products');
  await userEvent.paste(searchInput, COLA.sku);
  await typeDigits('Cola facings', '50');
  expect(screen.getByRole('alert')).toBeOnTheScreen();

  await userEvent.paste(searchInput, namesake.sku);

  expect(screen.getByLabelText('Cola facings')).toHaveDisplayValue('');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('leaving in the middle of a refused total says that it was not saved', async () => {
  await openShelf();
  await pressButton('Increase Cola facings');
  await typeDigits(TOTAL_LABEL, '0');

  await pressButton('Back');

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByText(TOTAL_LABEL)).toBeOnTheScreen();
});
