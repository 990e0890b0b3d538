import { createHash } from 'node:crypto';

/** Returns a generator whose sequence depends only on seed. */
export function createRandom(seed) {
  let drawCount = 0;
  const drawFraction = () => createHash('sha256').update(`${seed}/${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
  const drawInteger = (min, max) => min + Math.floor(drawFraction() * (max - min + 1));

  return {
    drawInteger,
    drawItem: (items) => items[drawInteger(0, items.length - 1)],

    /** Returns a key of probabilitiesByFault with that probability, or undefined. */
    drawFault(probabilitiesByFault) {
      let remainder = drawFraction();
      return Object.keys(probabilitiesByFault).find((fault) => (remainder -= probabilitiesByFault[fault]) < 0);
    },
  };
}
