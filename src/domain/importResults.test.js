import {
  buildImportRecord,
  buildImportResult,
  buildSalesPreview,
} from '../../dev/testing/imports';
import {
  describeImportRecord,
  describeParsedRow,
  describeSkippedCell,
  summarizeImportResult,
} from './importResults';

test('describes a sales import by its rows, missions and skipped rows', () => {
  const result = buildImportResult({
    createdCount: 1500,
    updatedCount: 90,
    missionCounts: { oos: 30, low_stock: 12, sales_drop: 0 },
    skippedCount: 3,
  });
  expect(describeImportRecord(buildImportRecord({ result }))).toMatchObject({
    title: 'week-02.csv imported',
    message: '1,590 rows · 42 new missions',
    trailing: '3 skipped',
  });
});

test('does not count an unchanged record as updated', () => {
  const result = buildImportResult({ updatedCount: 5, unchangedCount: 3 });
  expect(summarizeImportResult('stores', result)).toBe(
    '1 new · 2 updated · 3 unchanged',
  );
});

test.each([
  [{ column: 'Price', value: 'free' }, 'Row 7 · Price: “free”'],
  [{ column: 'SKU', value: '' }, 'Row 7 · SKU'],
  [{ column: null, value: null }, 'Row 7'],
])('locates the skipped cell %j', (cell, expected) => {
  expect(describeSkippedCell({ rowNumber: 7, ...cell })).toBe(expected);
});

test('a previewed row keeps codes and zeros, and omits values that are not given', () => {
  const row = {
    storeCode: '004551',
    sku: '10-1-1',
    periodEnd: '2026-09-30',
    unitsSold: null,
    stockOnHand: 0,
  };
  const { values } = describeParsedRow(row, buildSalesPreview(), 'USD');
  expect(values.map(value => value.text)).toEqual([
    '004551',
    '10-1-1',
    'Sep 30, 2026',
    '0',
  ]);
});
