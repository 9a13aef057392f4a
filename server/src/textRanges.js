import { normalizeSearchText } from '@gatebook/domain/search';

/** @typedef {{start: number, end: number}} TextRange The indexes of `text.slice`. */

/** @param {RegExp} pattern Has the `g` flag. */
export function findPatternRanges(text, pattern) {
  return Array.from(text.matchAll(pattern), ({ 0: match, index }) => ({
    start: index,
    end: index + match.length,
  }));
}

/** Adds `term`, the normalized text of the range. */
export function buildToken(text, { start, end }) {
  return { term: normalizeSearchText(text.slice(start, end)), start, end };
}

/** Of two ranges that overlap, keeps the one with the lower index in `ranges`. Sorts by `start`. */
export function omitOverlaps(ranges) {
  const keptRanges = [];
  for (const range of ranges) {
    const hasOverlap = keptRanges.some(({ start, end }) => range.start < end && start < range.end);
    if (!hasOverlap) keptRanges.push(range);
  }
  return keptRanges.sort((first, second) => first.start - second.start);
}

/** Replaces each of the sorted, disjoint `ranges` with the result of `getReplacement(range)`. */
export function replaceRanges(text, ranges, getReplacement) {
  return ranges.reduceRight(
    (result, range) =>
      result.slice(0, range.start) + getReplacement(range) + result.slice(range.end),
    text
  );
}
