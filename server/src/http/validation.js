import { ApiError, ERROR_CATALOGUE } from './errors.js';

/** Replaces zod's technical text where a schema has no message of its own. */
function getDefaultMessage() {
  return ERROR_CATALOGUE.invalid_input.message;
}

/** Returns the parsed input, or throws a 400 that names the first invalid field. */
export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input, { error: getDefaultMessage });
  if (!error) return data;
  const [issue] = error.issues;
  const path = issue.code === 'unrecognized_keys' ? [...issue.path, issue.keys[0]] : issue.path;
  throw new ApiError('invalid_input', { field: path.join('.') || null, message: issue.message });
}
