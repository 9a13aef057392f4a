import { ApiError } from './errors.js';

/** Returns the parsed input, or throws a 400 that names the first invalid field. */
export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const [issue] = error.issues;
  const path = issue.code === 'unrecognized_keys' ? [...issue.path, issue.keys[0]] : issue.path;
  throw new ApiError('invalid_input', { field: path.join('.') || null, message: issue.message });
}
