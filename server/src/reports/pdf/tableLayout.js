import { CONTENT, LINE_SPACING, SECTION_GAP, TEXT_STYLES } from './theme.js';
import { wrapText } from './wrapText.js';

/**
 * @typedef {object} Table
 * @property {string} title Repeated on each page, with the header row.
 * @property {{headers: string[], width: number, align?: string}[]} columns Widths are relative.
 * @property {unknown[][][]} rows Each cell is a list of values, one below the other.
 * @property {number} width
 *
 * @typedef {object} Block One row of a table on one page.
 * @property {'title' | 'header' | 'body'} kind
 * @property {{x: number, width: number, align?: string, lines: object[]}[]} cells
 * @property {number} y
 * @property {number} width
 * @property {number} height
 */

export const CELL_PADDING = { x: 6, y: 4 };

const BODY_LINE_HEIGHT = TEXT_STYLES.body.size * LINE_SPACING;
// A row with more lines continues on the next page, instead of moving there whole.
const MAX_UNSPLIT_LINE_COUNT = 10;
// The style of a cell's first value, and that of its other values.
const CELL_STYLES = {
  title: [TEXT_STYLES.heading],
  header: [TEXT_STYLES.header, TEXT_STYLES.headerDetail],
  body: [TEXT_STYLES.body, TEXT_STYLES.detail],
};

function calculateCellBoxes({ columns, width: tableWidth }) {
  const scale = tableWidth / columns.reduce((total, column) => total + column.width, 0);
  let columnX = CONTENT.left;
  return columns.map(({ width, align }) => {
    const box = { x: columnX + CELL_PADDING.x, width: width * scale - 2 * CELL_PADDING.x, align };
    columnX += width * scale;
    return box;
  });
}

function wrapCells(kind, boxes, row) {
  const [firstStyle, otherStyle] = CELL_STYLES[kind];
  return row.map((values, columnIndex) => {
    const box = boxes[columnIndex];
    const lines = values.flatMap((value, index) =>
      value === null
        ? []
        : wrapText(String(value), index === 0 ? firstStyle : otherStyle, box.width)
    );
    return { ...box, lines };
  });
}

function countLines(cells) {
  return Math.max(...cells.map((cell) => cell.lines.length));
}

function sliceLines(cells, startIndex, endIndex) {
  return cells.map((cell) => ({ ...cell, lines: cell.lines.slice(startIndex, endIndex) }));
}

function measureHeight(kind, cells) {
  return countLines(cells) * CELL_STYLES[kind][0].size * LINE_SPACING + 2 * CELL_PADDING.y;
}

function appendBlock(page, kind, cells, width) {
  const height = measureHeight(kind, cells);
  page.blocks.push({ kind, cells, y: page.nextY, width, height });
  page.nextY += height;
}

/** Starts on `firstPage`. Yields each page that it fills, and returns the one that it ends on. */
function* layOutTable(table, firstPage) {
  const boxes = calculateCellBoxes(table);
  const titleCells = wrapCells(
    'title',
    [{ x: CONTENT.left, width: CONTENT.width }],
    [[table.title]]
  );
  const headerRow = table.columns.map((column) => column.headers);
  const headerCells = wrapCells('header', boxes, headerRow);
  const headingHeight = measureHeight('title', titleCells) + measureHeight('header', headerCells);
  let page = firstPage;
  let hasHeading = false;

  for (const row of table.rows) {
    let cells = wrapCells('body', boxes, row);
    while (countLines(cells) > 0) {
      const rowY = page.nextY + (hasHeading ? 0 : headingHeight);
      const freeHeight = CONTENT.bottom - rowY - 2 * CELL_PADDING.y;
      const freeLineCount = Math.floor(freeHeight / BODY_LINE_HEIGHT);
      if (freeLineCount < Math.min(countLines(cells), MAX_UNSPLIT_LINE_COUNT)) {
        yield page;
        page = { blocks: [], nextY: CONTENT.top };
        hasHeading = false;
        continue;
      }
      if (!hasHeading) {
        appendBlock(page, 'title', titleCells, table.width);
        appendBlock(page, 'header', headerCells, table.width);
        hasHeading = true;
      }
      appendBlock(page, 'body', sliceLines(cells, 0, freeLineCount), table.width);
      cells = sliceLines(cells, freeLineCount);
    }
  }
  return page;
}

/**
 * Yields at least one page. A table without rows is left out.
 *
 * @param {Table[]} tables
 * @param {number} startY The bottom of the first page's other content.
 * @returns {Generator<{blocks: Block[]}>}
 */
export function* layOutTables(tables, startY) {
  let page = { blocks: [], nextY: startY };
  for (const table of tables.filter(({ rows }) => rows.length > 0)) {
    page.nextY += SECTION_GAP;
    page = yield* layOutTable(table, page);
  }
  yield page;
}

/** Keeps no page, since the layout of a whole report would take more memory than its rows. */
export function countPages(tables, startY) {
  const pages = layOutTables(tables, startY);
  let pageCount = 0;
  while (!pages.next().done) pageCount += 1;
  return pageCount;
}
