const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a Lehmer generator of numbers in [0, 1) that is deterministic for the integer `seed`. */
export function createSeededRandom(seed: number): () => number {
  // Scrambled, because small seeds would otherwise start with small outputs.
  let state = (Math.abs(Math.imul(seed + 1, 0x9e3779b1)) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return (state - 1) / (MODULUS - 1);
  };
}
