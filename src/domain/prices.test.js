import { comparePrice, convertToCents, getPriceRefusal } from './prices';

const PRODUCT = { suggestedPrice: '20.00', priceTolerancePct: 5 };

test.each([
  ['19.99', 1999],
  ['4.5', 450],
  ['7', 700],
])('%s is %i cents', (price, expectedCents) => {
  expect(convertToCents(price)).toBe(expectedCents);
});

test('a comparison gives the signed difference', () => {
  expect(comparePrice('18.50', PRODUCT)).toEqual({
    differenceCents: -150,
    differencePct: -7.5,
    isInRange: false,
  });
});

test('exactly 10 times the suggested price is accepted', () => {
  expect(getPriceRefusal('200.00', PRODUCT)).toBeNull();
});

test.each(['0.00', '200.01'])('%s is refused as a typo', price => {
  expect(getPriceRefusal(price, PRODUCT)).toEqual(expect.any(String));
});
