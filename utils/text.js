/** Joins the truthy `parts` with a middle dot. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns "Daily cap" for both "dailyCap" and "daily_cap". */
export function humanizeIdentifier(identifier) {
  const words = identifier
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replaceAll('_', ' ')
    .toLowerCase();
  return capitalizeText(words);
}

export function getFirstName(displayName) {
  return displayName.split(/\s+/)[0];
}

export function getInitials(displayName) {
  const firstLetters = displayName.split(/\s+/).map((word) => [...word][0]);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}
