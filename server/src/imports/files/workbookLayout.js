// read-excel-file returns only values. This module reads the formatting that changes their meaning.

import { parseDigitFormat } from './digitFormats.js';

/**
 * A `line` is the row number that a spreadsheet shows.
 *
 * @typedef {object} SheetLayout
 * @property {Set<number>} hiddenLines
 * @property {Set<number>} strikethroughLines
 * @property {{columnIndex: number, firstLine: number, lastLine: number}[]} mergedRanges
 * @property {Iterable<{columnIndex: number, line: number, tokens: string[]}>} digitFormatCells
 */

const ATTRIBUTE_PATTERN = /\s(?:\w+:)?(\w+)="([^"]*)"/g;
const TRUE_VALUES = ['1', 'true'];

export function parseColumnNumber(letters) {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** Parses a reference such as "B12". */
function parseCellReference(reference = '') {
  const [, letters, digits] = reference.match(/^([A-Z]*)(\d*)/);
  return { columnIndex: parseColumnNumber(letters) - 1, line: Number(digits) };
}

/** Yields the attributes of each element, with `isEmpty` for a self-closing one. */
function* iterateElements(xml, tagName) {
  const pattern = new RegExp(`<(?:\\w{1,20}:)?${tagName}\\b([^<>]{0,1000})>`, 'g');
  for (const [, text] of xml.matchAll(pattern)) {
    const attributes = [...text.matchAll(ATTRIBUTE_PATTERN)].map((match) => match.slice(1));
    yield { ...Object.fromEntries(attributes), isEmpty: text.endsWith('/') };
  }
}

/** Returns the XML between the start tag and the end tag of the first such element. */
function getElementContent(xml, tagName) {
  return xml.split(new RegExp(`[</:]${tagName}[\\s>]`), 2)[1] ?? '';
}

function hasStrikethrough(fontXml) {
  const [strike] = iterateElements(fontXml, 'strike');
  return Boolean(strike) && TRUE_VALUES.includes(strike.val ?? 'true');
}

function findStrikethroughStyleIndexes(stylesXml) {
  const [, ...fonts] = getElementContent(stylesXml, 'fonts').split(/<(?:\w{1,20}:)?font\b/);
  const isStrikethroughByFontId = fonts.map(hasStrikethrough);
  const styles = [...iterateElements(getElementContent(stylesXml, 'cellXfs'), 'xf')];
  return new Set(
    styles.flatMap(({ fontId }, index) => (isStrikethroughByFontId[fontId] ? [index] : []))
  );
}

function findStrikethroughLines(sheetXml, styleIndexes) {
  const lines = new Set();
  if (styleIndexes.size === 0) return lines;
  for (const cell of iterateElements(sheetXml, 'c')) {
    if (!cell.isEmpty && styleIndexes.has(Number(cell.s))) {
      lines.add(parseCellReference(cell.r).line);
    }
  }
  return lines;
}

/** Returns the result of `parseDigitFormat` for each cell style. */
function listDigitFormats(stylesXml) {
  const formats = iterateElements(getElementContent(stylesXml, 'numFmts'), 'numFmt');
  const codesById = new Map(Array.from(formats, (format) => [format.numFmtId, format.formatCode]));
  const styles = iterateElements(getElementContent(stylesXml, 'cellXfs'), 'xf');
  return Array.from(styles, ({ numFmtId }) =>
    parseDigitFormat(codesById.get(numFmtId)?.replaceAll('&quot;', '"') ?? '')
  );
}

function* iterateDigitFormatCells(sheetXml, digitFormats) {
  if (!digitFormats.some(Boolean)) return;
  for (const { r: reference, s: styleIndex, t: type = 'n' } of iterateElements(sheetXml, 'c')) {
    const tokens = digitFormats[Number(styleIndex)];
    if (tokens && type === 'n') yield { ...parseCellReference(reference), tokens };
  }
}

function findHiddenLines(sheetXml) {
  const lines = new Set();
  for (const row of iterateElements(sheetXml, 'row')) {
    if (TRUE_VALUES.includes(row.hidden)) lines.add(Number(row.r));
  }
  return lines;
}

function listMergedRanges(sheetXml) {
  return Array.from(iterateElements(sheetXml, 'mergeCell'), ({ ref = '' }) => {
    const [first, last = first] = ref.split(':').map(parseCellReference);
    return { columnIndex: first.columnIndex, firstLine: first.line, lastLine: last.line };
  });
}

/**
 * Returns `{isHidden, readLayout}` for each sheet, in the workbook's order.
 *
 * @param {Map<string, string>} xmlByPath
 */
export function listSheetProperties(xmlByPath) {
  const getXml = (path = '') =>
    xmlByPath.get(path.startsWith('/') ? path.slice(1) : `xl/${path}`) ?? '';
  const relationships = iterateElements(getXml('_rels/workbook.xml.rels'), 'Relationship');
  const pathsById = new Map(Array.from(relationships, ({ Id, Target }) => [Id, Target]));

  /** @returns {SheetLayout} */
  function readLayout(relationshipId) {
    const sheetXml = getXml(pathsById.get(relationshipId));
    const stylesXml = getXml('styles.xml');
    const styleIndexes = findStrikethroughStyleIndexes(stylesXml);
    return {
      hiddenLines: findHiddenLines(sheetXml),
      strikethroughLines: findStrikethroughLines(sheetXml, styleIndexes),
      mergedRanges: listMergedRanges(sheetXml),
      digitFormatCells: iterateDigitFormatCells(sheetXml, listDigitFormats(stylesXml)),
    };
  }

  const sheets = iterateElements(getXml('workbook.xml'), 'sheet');
  return Array.from(sheets, ({ id, state = 'visible' }) => ({
    isHidden: state !== 'visible',
    readLayout: () => readLayout(id),
  }));
}
