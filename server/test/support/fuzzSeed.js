/** The default is constant, so that the property tests are deterministic. */
export const FUZZ_SEED = Number(process.env.FUZZ_SEED ?? 1);
