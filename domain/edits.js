// An edit is `{...changedFields, expectedValues}`. `expectedValues` has the value that each changed
// field had on the user's screen.

// A visit embeds its visitor, whose fields are edited one by one. Any other object is one value.
const EMBEDDED_RECORD_FIELD = 'visitor';

/** Null equals undefined, and a Date equals any text of its instant. */
export function isSameValue(first, second) {
  if (first instanceof Date || second instanceof Date) {
    return Boolean(first && second) && new Date(first).getTime() === new Date(second).getTime();
  }
  if (first && second && typeof first === 'object' && typeof second === 'object') {
    return Object.keys({ ...first, ...second }).every((key) =>
      isSameValue(first[key], second[key])
    );
  }
  return (first ?? null) === (second ?? null);
}

/** Returns paths such as `destination` and `visitor.phone`. */
export function listFieldPaths(fields) {
  return Object.entries(fields).flatMap(([name, value]) =>
    name === EMBEDDED_RECORD_FIELD ? Object.keys(value ?? {}).map((key) => `${name}.${key}`) : name
  );
}

export function getFieldValue(fields, path) {
  return path.split('.').reduce((value, name) => value?.[name], fields);
}

/** Returns a copy of `fields`. */
export function setFieldValue(fields, path, value) {
  const [name, key] = path.split('.');
  return { ...fields, [name]: key ? { ...fields[name], [key]: value } : value };
}

export function pickFields(fields, paths) {
  return paths.reduce(
    (picked, path) => setFieldValue(picked, path, getFieldValue(fields, path) ?? null),
    {}
  );
}

/** Returns a copy of `record` that has the values of `fields`. */
export function applyFields(record, fields) {
  return listFieldPaths(fields).reduce(
    (result, path) => setFieldValue(result, path, getFieldValue(fields, path)),
    record
  );
}

export function getChanges({ expectedValues, ...changes }) {
  return changes;
}

export function hasChanges(edit) {
  return listFieldPaths(getChanges(edit)).length > 0;
}

/** The paths of `fields` whose value differs in `record`. */
export function listChangedPaths(record, fields) {
  return listFieldPaths(fields).filter(
    (path) => !isSameValue(getFieldValue(record, path), getFieldValue(fields, path))
  );
}

export function buildEdit(record, fields, changedPaths = listChangedPaths(record, fields)) {
  return { ...pickFields(fields, changedPaths), expectedValues: pickFields(record, changedPaths) };
}

/** The edited paths at which `record` no longer has the expected value. */
export function listOutdatedPaths(record, { expectedValues = {}, ...changes }) {
  const editedPaths = listFieldPaths(changes);
  return listChangedPaths(record, expectedValues).filter((path) => editedPaths.includes(path));
}

/** The edited paths at which `record` has a third value: neither the expected nor the new one. */
export function listConflictPaths(record, edit) {
  const outdatedPaths = listOutdatedPaths(record, edit);
  return listChangedPaths(record, getChanges(edit)).filter((path) => outdatedPaths.includes(path));
}
