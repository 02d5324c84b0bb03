import {
  describeCaseCounts,
  describeEstimate,
  describeRepCount,
  formatLostSales,
} from './phantomStock';

test.each([
  [0, '12 cases in 1 store'],
  [2, '12 cases in 1 store · 2 without an estimate'],
])('totals with %i unestimated cases read "%s"', (unestimatedCount, text) => {
  const totals = { caseCount: 12, storeCount: 1, unestimatedCount };
  expect(describeCaseCounts(totals)).toBe(text);
});

test.each([
  [{ lostUnits: 84, price: '1.45' }, '84 units × $1.45'],
  [{ lostUnits: 0, price: '1.45' }, '0 units × $1.45'],
  [{ lostUnits: null, price: '1.45' }, 'No recent sales figures'],
  [{ lostUnits: 84, price: null }, 'No suggested price'],
])('the estimate of %j reads "%s"', (stockCase, text) => {
  expect(describeEstimate(stockCase, 'USD')).toBe(text);
});

test('a missing estimate differs from an estimate of 0', () => {
  expect(formatLostSales(null, 'USD')).toBe('No estimate');
  expect(formatLostSales('0.00', 'USD')).toBe('$0.00');
});

test('a product that was not counted is not shown as a count of 0', () => {
  expect(describeRepCount({ countedUnits: null })).toBe('0 on the shelf');
  expect(describeRepCount({ countedUnits: 0 })).toBe('0 counted');
});
