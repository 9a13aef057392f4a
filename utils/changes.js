function isSameValue(first, second) {
  if (first instanceof Object && second instanceof Object) {
    return Object.keys({ ...first, ...second }).every((key) =>
      isSameValue(first[key], second[key])
    );
  }
  return (first ?? null) === (second ?? null);
}

/** Returns the `fields` that differ from `record`, so that an edit overwrites no other field. */
export function pickChanges(record, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([key, value]) => !isSameValue(record[key], value))
  );
}
