/** Keeps what the phone sends below the server's limit of 16 MB for a request body. */

// The remainder is for a visit's photo records, facing markers, placements and form answers.
export const REQUEST_BUDGET_BYTES = 14 * 1024 * 1024;
// The longest shelf, stock and price entries of one product.
const PRODUCT_ENTRY_BYTES = 230;

/** Returns an upper bound of the size of `value` as JSON in UTF-8. */
export function estimateJsonBytes(value) {
  const text = JSON.stringify(value ?? null);
  // A UTF-16 code unit outside ASCII takes at most three bytes.
  return text.length + 2 * text.replace(/[ -~]+/g, '').length;
}

/** Returns whether a visit with these lists could be too large to upload once it is answered. */
export function isSnapshotTooLarge(configSnapshot) {
  const entryBytes = configSnapshot.products.length * PRODUCT_ENTRY_BYTES;
  return estimateJsonBytes(configSnapshot) + entryBytes > REQUEST_BUDGET_BYTES;
}
