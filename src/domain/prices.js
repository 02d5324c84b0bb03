const TYPO_FACTOR = 10;
const TOLERANCE_SCALE = 1_000_000;

/** Converts a decimal string with at most two decimals to integer cents. */
export function convertToCents(price) {
  const [units, decimals = ''] = price.split('.');
  return Number(units) * 100 + Number(decimals.padEnd(2, '0'));
}

/** Compares a shelf price with the product's suggested price, boundaries included. */
export function comparePrice(price, { suggestedPrice, priceTolerancePct }) {
  const suggestedCents = convertToCents(suggestedPrice);
  const differenceCents = convertToCents(price) - suggestedCents;
  // Integers throughout: in floating point, 1.05 is more than 5% above 1.00.
  const scaledTolerance = BigInt(
    Math.round(priceTolerancePct * TOLERANCE_SCALE),
  );
  const isInRange =
    BigInt(Math.abs(differenceCents)) * BigInt(100 * TOLERANCE_SCALE) <=
    scaledTolerance * BigInt(suggestedCents);
  return {
    differenceCents,
    differencePct: (100 * differenceCents) / suggestedCents,
    isInRange,
  };
}

/** Returns why `price` is refused as a likely typo, or null when it is accepted. */
export function getPriceRefusal(price, { suggestedPrice }) {
  const cents = convertToCents(price);
  if (cents <= 0) {
    return 'Enter a price above 0.';
  }
  if (cents > TYPO_FACTOR * convertToCents(suggestedPrice)) {
    return `That’s over ${TYPO_FACTOR} times the suggested price. Check for a typo.`;
  }
  return null;
}
