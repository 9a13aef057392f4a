/** A fixed default, so that a commit has the same result on every run. */
export const FUZZ_SEED = Number(process.env.FUZZ_SEED ?? 1);
