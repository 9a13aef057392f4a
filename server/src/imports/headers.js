import { normalizeSearchText } from '@gatebook/domain/search';

const MAX_HEADER_LENGTH = 200;
const BRACKETED_HINT_PATTERN = /[([]([^)\]]*)[)\]]/g;
// Such a hint changes the meaning: "Phone (host)" is not the visitor's phone.
const QUALIFIER_PATTERN = /\b(host|manager|emergency|birth|created|end|out|departure)\b/i;
// Also "tt.mm.jjjj" and "jj/mm/aaaa", as German and French spreadsheets write it.
const DAY_FIRST_PATTERN = /\b(dd?|tt|jj)\W?mm?\W?(y+|j+|a+)\b/i;
const MONTH_FIRST_PATTERN = /\bmm?\W?dd?\W?y+\b/i;
const OTHER_FORMAT_PATTERN = /\b(y+\W?mm\W?dd|hh?\W?mm(\W?ss)?|24 ?h(ours?|rs?)?|utc|gmt)\b/gi;
const TIMEZONE_HINT_PATTERN =
  /\b(?:UTC|GMT|utc|gmt)(?: ?[+-][\d:]+)?|(?<=[([])(?:[A-Z]{1,3}T|[A-Z][a-z]+\/[A-Z][\w/]+)(?=[)\]])/;

/** Words that headers use interchangeably, or that add nothing. */
const WORD_REPLACEMENTS = [
  [/\b(no|nr|num)\b|#/g, 'number'],
  [/\b(guest|invitee|attendee)/g, 'visitor'],
  [/['’]s\b/g, ''],
  [/\blicense/g, 'licence'],
  [/\borganiz/g, 'organis'],
];

/** Gives "visitorName", "visitor_name" and "Guest's Name*" the same key. */
export function normalizeHeader(header) {
  const words = header
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replaceAll('_', ' ')
    .toLowerCase();
  return normalizeSearchText(
    WORD_REPLACEMENTS.reduce((text, [pattern, word]) => text.replace(pattern, word), words)
  );
}

/** The most literal key is first. "Name (host)" is the host's name before it is a name. */
function listHeaderKeys(header) {
  const text = header.slice(0, MAX_HEADER_LENGTH).replaceAll('_', ' ');
  const hints = [...text.matchAll(BRACKETED_HINT_PATTERN)].map(([, hint]) => hint);
  const baseText = [
    BRACKETED_HINT_PATTERN,
    DAY_FIRST_PATTERN,
    MONTH_FIRST_PATTERN,
    OTHER_FORMAT_PATTERN,
  ].reduce((rest, pattern) => rest.replace(pattern, ' '), text);
  const qualifiedText = `${hints.join(' ')} ${baseText}`;
  const isQualified = hints.some((hint) => QUALIFIER_PATTERN.test(hint));
  return (isQualified ? [text, qualifiedText] : [text, qualifiedText, baseText]).map(
    normalizeHeader
  );
}

/**
 * Returns `matchHeader(header)`, which gives `{field, rank}` or undefined.
 *
 * @param {Record<string, string[]>} headersByField A header's index in its list is its `rank`.
 */
export function createHeaderMatcher(headersByField) {
  const matchesByKey = new Map(
    Object.entries(headersByField).flatMap(([field, headers]) =>
      headers.map((header, rank) => [normalizeHeader(header), { field, rank }])
    )
  );
  return function matchHeader(header) {
    const keys = header ? listHeaderKeys(header) : [];
    return keys.map((key) => matchesByKey.get(key)).find(Boolean);
  };
}

/** Returns "dmy" for a header such as "Date (dd/mm/yyyy)", "mdy", or null. */
export function parseDateOrderHint(header) {
  const text = header.replaceAll('_', ' ');
  if (DAY_FIRST_PATTERN.test(text)) return 'dmy';
  return MONTH_FIRST_PATTERN.test(text) ? 'mdy' : null;
}

/** Returns "UTC" for a header such as "Start (UTC)", or undefined. */
export function parseTimezoneHint(header) {
  return header.replace(/_(?=utc|gmt)/i, ' ').match(TIMEZONE_HINT_PATTERN)?.[0];
}
