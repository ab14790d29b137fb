/** Returns a generator of integers in [0, upperBound) that depends only on `seed`. */
export function createSeededRandom(seed: number): (upperBound: number) => number {
  const modulus = 2_147_483_647;
  let state = (Math.abs(seed) % (modulus - 1)) + 1;
  function getNextInteger(upperBound: number): number {
    state = (state * 48_271) % modulus;
    return Math.floor((state / modulus) * upperBound);
  }
  // The first outputs of adjacent seeds are close, so they are discarded.
  getNextInteger(1);
  getNextInteger(1);
  return getNextInteger;
}
