import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { listRenderedTexts } from '../../../dev/testing/listRenderedTexts';
import {
  openCountScreen,
  pressButton,
  typeDigits,
} from '../../../dev/testing/openCountScreen';
import { buildProduct } from '../../../dev/testing/records';

const PRODUCTS = Array.from({ length: 350 }, (_, index) =>
  buildProduct({
    sku: `P${index}`,
    name: `Product ${index}`,
    suggestedPrice: '20.00',
    minStock: 12,
  }),
);

const listTextsOfKeystroke = (label, text) =>
  listRenderedTexts(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );

test('a stepper tap on Shelf renders only its row and the totals', async () => {
  await openCountScreen('Shelf Share & Availability', { products: PRODUCTS });
  // The first answer to a pulled visit creates its draft, which changes the visit's record.
  await pressButton('Mark absent: Product 1');

  const texts = await listRenderedTexts(() =>
    pressButton('Increase Product 2 facings'),
  );

  expect(texts).toEqual([
    '1 own facing',
    'Own',
    'Product 2',
    'Share of shelf',
    'Soft drinks 2/350',
  ]);
});

test('a keystroke on Stock renders only its row and the totals', async () => {
  await openCountScreen('Stock', { products: PRODUCTS });
  await typeDigits('Product 2 units', '2');

  expect(await listTextsOfKeystroke('Product 2 units', '24')).toEqual([
    '0.3%',
    '1 of 350 products counted',
    'Minimum 12',
    'Product 2',
    'Stock compliance',
  ]);
});

test('a keystroke on Price Check renders only its row and the totals', async () => {
  await openCountScreen('Price Check', { products: PRODUCTS });
  await typeDigits('Product 2 price', '2');

  expect(await listTextsOfKeystroke('Product 2 price', '20')).toEqual([
    '1 of 350 prices entered',
    '100%',
    'In range',
    'Price compliance',
    'Product 2',
    'Suggested $20.00',
  ]);
});

test('a stepper tap renders no icon', async () => {
  await openCountScreen('Shelf Share & Availability', { products: PRODUCTS });
  await pressButton('Increase Product 2 facings');
  const renderSpy = jest.spyOn(Text.prototype, 'render');

  await pressButton('Increase Product 2 facings');

  const icons = renderSpy.mock.contexts.filter(
    ({ props }) => props['aria-hidden'],
  );
  renderSpy.mockRestore();
  expect(icons).toHaveLength(0);
});
