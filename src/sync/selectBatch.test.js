import { selectBatch } from './selectBatch';

const RETRY_STATE = { deferredIds: new Set(), isolatedIds: new Set() };

const buildItems = (count, data) =>
  Array.from({ length: count }, (_, index) => ({
    id: `item-${index}`,
    table: 'forms',
    recordId: `form-${index}`,
    op: 'upsert',
    baseVersion: 1,
    data,
  }));

test('a batch has at most 200 items', () => {
  const items = buildItems(201, { title: 'Cooler' });

  expect(selectBatch(items, RETRY_STATE)).toHaveLength(200);
});

test.each([
  [5_000_000, 2],
  [15_000_000, 1],
])('a batch takes items of %i bytes %i at a time', (size, expectedCount) => {
  const items = buildItems(4, { title: 'x'.repeat(size) });

  expect(selectBatch(items, RETRY_STATE).length).toBe(expectedCount);
});

describe('the deletion of a store', () => {
  const deletion = {
    id: 'deletion',
    table: 'stores',
    recordId: 'store',
    op: 'delete',
    baseVersion: 1,
    data: null,
  };
  const plan = {
    id: 'plan',
    table: 'visits',
    recordId: 'visit',
    op: 'upsert',
    baseVersion: null,
    data: { storeId: 'store' },
  };

  test('waits for an edit that refers to it, even from an earlier position', () => {
    expect(selectBatch([deletion, plan], RETRY_STATE)).toEqual([plan]);
  });

  test('waits for the retry of an edit that refers to it', () => {
    const retryState = { ...RETRY_STATE, deferredIds: new Set([plan.id]) };

    expect(selectBatch([plan, deletion], retryState)).toEqual([]);
  });

  test('does not wait for a refused edit', () => {
    const items = [{ ...plan, state: 'failed' }, deletion];

    expect(selectBatch(items, RETRY_STATE)).toEqual([deletion]);
  });
});
