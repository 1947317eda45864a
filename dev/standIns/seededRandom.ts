const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Repeatable numbers in [0, 1) from the MINSTD generator. */
export function createSeededRandom(seed: number): () => number {
  // Scrambling keeps the sequences of consecutive seeds apart.
  let state = (((Math.abs(seed) % MODULUS) * 1_000_003) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

export function createSeededByteSource(
  seed: number,
): (byteCount: number) => Uint8Array {
  const getRandom = createSeededRandom(seed);
  return byteCount =>
    Uint8Array.from({ length: byteCount }, () => Math.floor(getRandom() * 256));
}
