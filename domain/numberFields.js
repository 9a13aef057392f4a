/**
 * Returns a schema for `minimum` to `maximum` inclusive, with `message` for every failure.
 *
 * @param createNumberSchema `z.number` or `z.int`.
 */
export function createNumberRange(createNumberSchema, minimum, maximum, message) {
  return createNumberSchema(message).min(minimum, message).max(maximum, message);
}
