import { screen } from '@testing-library/react-native';
import {
  leaveInput,
  openCountScreen,
  pressButton,
  typeDigits,
} from '../../../dev/testing/openCountScreen';
import { buildProduct } from '../../../dev/testing/records';

const COLA = buildProduct({ name: 'Cola', suggestedPrice: '20.00' });
const LIME = buildProduct({ sku: 'L1', name: 'Lime', suggestedPrice: '1.00' });

const openPriceCheck = answers =>
  openCountScreen('Price Check', { products: [COLA, LIME], answers });

test('a decimal comma gives the difference and the live compliance', async () => {
  await openPriceCheck();

  await typeDigits('Cola price', '19,5');

  expect(screen.getByText('−$0.50 (−2.5%) · In range')).toBeOnTheScreen();
  expect(screen.getByText('100%')).toBeOnTheScreen();
});

test.each(['2', '.'])('a first keystroke of %p is not red', async text => {
  await openPriceCheck();

  await typeDigits('Cola price', text);

  expect(screen.getByLabelText('Cola price')).toHaveProp('aria-invalid', false);
});

test('a typo is named, and its field is blank again', async () => {
  await openPriceCheck();

  await typeDigits('Cola price', '2150');
  await leaveInput('Cola price');

  expect(screen.getByText(/^2150.00 wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Cola price')).toHaveDisplayValue('');
});

test('an unavailable product needs no price, and Next skips it', async () => {
  await openPriceCheck({
    shelfEntries: [{ productId: LIME.id, facings: 0, available: false }],
  });

  await typeDigits('Cola price', '20');

  expect(screen.getByText(/no price needed/)).toBeOnTheScreen();
  expect(screen.getByText('1 of 1 prices entered')).toBeOnTheScreen();
  await pressButton('Next');
  expect(await screen.findByText('Share of shelf')).toBeOnTheScreen();
});
