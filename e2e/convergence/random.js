import { createHash } from 'node:crypto';

/** Returns a generator whose sequence depends only on `seed`. */
export function createRandom(seed) {
  let drawCount = 0;

  function drawFraction() {
    drawCount += 1;
    const digest = createHash('sha256').update(`${seed}:${drawCount}`).digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  /** Both bounds are included. */
  const drawInteger = (minimum, maximum) =>
    minimum + Math.floor(drawFraction() * (maximum - minimum + 1));

  return {
    drawInteger,
    drawBoolean: (probability = 0.5) => drawFraction() < probability,
    /** Returns undefined for an empty array. */
    drawItem: items => items[drawInteger(0, items.length - 1)],
  };
}
