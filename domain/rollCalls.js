export const PERSON_KINDS = ['visitor', 'staff'];

/** Keeps a request under the 100 kB body limit with 200 four-byte characters in every text. */
export const MAX_ROLL_CALL_BATCH_SIZE = 50;

export function countRollCallPeople(people) {
  return { personCount: people.length, safeCount: people.filter(({ safeAt }) => safeAt).length };
}
