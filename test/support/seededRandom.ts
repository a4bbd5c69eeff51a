/** Returns a repeatable stand-in for `Math.random`: the Park–Miller generator. */
export function createSeededRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
