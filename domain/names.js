export function normalizeName(name) {
  return name.trim().replace(/\s+/g, ' ').normalize('NFC').toLowerCase();
}

/** Ignores case, and surrounding or repeated spaces. */
function isSameName(firstName, secondName) {
  return normalizeName(firstName) === normalizeName(secondName);
}

/**
 * Whether saving `{id, name}` would take the name of another of `storedRecords`. A record keeps the
 * name that it is stored with, even if that is a duplicate.
 */
export function isNameTaken({ id, name }, storedRecords) {
  const matchingRecords = storedRecords.filter((record) => isSameName(record.name, name));
  return matchingRecords.length > 0 && !matchingRecords.some((record) => record.id === id);
}
