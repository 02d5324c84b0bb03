import { Buffer } from 'node:buffer';
import { buildProduct } from '../../dev/testing/records';
import { estimateJsonBytes, isSnapshotTooLarge } from './requestSize';

test.each(['Cola', 'Piña €', '可乐', '😀', '\ud83d', 'a\n"b"'])(
  'the estimate for %j is not below its size in UTF-8',
  text => {
    expect(estimateJsonBytes({ text })).toBeGreaterThanOrEqual(
      Buffer.byteLength(JSON.stringify({ text })),
    );
  },
);

test.each([
  [20_000, false],
  [40_000, true],
])('%i listed products are too many: %s', (productCount, expected) => {
  const products = Array(productCount).fill(buildProduct());

  expect(isSnapshotTooLarge({ products })).toBe(expected);
});
