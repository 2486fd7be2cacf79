/** A seeded pseudo-random number generator. */
export interface Random {
  /** Uniform in [min, max). */
  getUniform(min: number, max: number): number;
  /** Approximately normal, with mean 0 and standard deviation 1. */
  getNormal(): number;
  getElement<Element>(elements: readonly Element[]): Element;
}

/** Hashes a 32-bit integer to [0, 1) with the MurmurHash3 finalizer. */
function hashToFraction(value: number): number {
  let hash = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

export function createRandom(seed: number): Random {
  let state = Math.floor(hashToFraction(seed) * 2 ** 32);
  function getUniform(min: number, max: number): number {
    state = (state + 0x9e3779b9) | 0;
    return min + hashToFraction(state) * (max - min);
  }
  return {
    getUniform,
    getNormal: () => getUniform(-1, 1) + getUniform(-1, 1) + getUniform(-1, 1),
    getElement: (elements) => elements[Math.floor(getUniform(0, elements.length))],
  };
}

/** Returns a source of autocorrelated noise that decorrelates over `correlationSteps` calls. */
export function createDrift(
  random: Random,
  standardDeviation: number,
  correlationSteps: number,
): () => number {
  const retention = Math.exp(-1 / correlationSteps);
  const stepDeviation = standardDeviation * Math.sqrt(1 - retention ** 2);
  let value = 0;
  return () => (value = value * retention + stepDeviation * random.getNormal());
}

export function interpolateValue(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Smooth two-dimensional value noise in [0, 1), with features about one unit wide. */
export function getValueNoise(seed: number, x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const getCorner = (columnOffset: number, rowOffset: number): number =>
    hashToFraction(seed + (column + columnOffset) * 7919 + (row + rowOffset) * 104_729);
  const easeFraction = (fraction: number): number => fraction * fraction * (3 - 2 * fraction);
  return interpolateValue(
    interpolateValue(getCorner(0, 0), getCorner(1, 0), easeFraction(x - column)),
    interpolateValue(getCorner(0, 1), getCorner(1, 1), easeFraction(x - column)),
    easeFraction(y - row),
  );
}
