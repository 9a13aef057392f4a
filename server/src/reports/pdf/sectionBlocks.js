import { drawBarChart, drawFigures, drawPhoto, FIGURE_CARD } from './drawGraphics.js';
import { CELL_PADDING, LINE_SPACING, TEXT_STYLES } from './theme.js';
import { wrapText } from './wrapText.js';

/**
 * @typedef {object} Table
 * @property {{headers: string[], width: number, align?: string}[]} columns Widths are relative.
 * @property {unknown[][]} rows A cell is a value, or a list of values one below the other.
 * @property {number} [widthRatio] Of the page's width.
 *
 * @typedef {object} Section Its parts are optional, and are drawn in this order.
 * @property {string} [title] Repeated on each page, with the header row of `table`.
 * @property {Table} [table]
 * @property {{text: string, style: object}[]} [paragraphs]
 * @property {Record<string, string>} [figures] Values by label, in two rows.
 * @property {import('./drawGraphics.js').Chart} [chart] Beside `figures`.
 * @property {Uint8Array[]} [photos]
 * @property {number} [photosPerRow]
 * @property {boolean} [keepsTogether] Moves to the next page instead of being split.
 *
 * @typedef {object} Block A row of text with `cells`, or a graphic with `drawContent`.
 * @property {number} height
 * @property {'header' | 'body' | 'text'} [kind]
 * @property {{x: number, width: number, align?: string, lines: object[]}[]} [cells]
 * @property {(doc: object, y: number) => void} [drawContent]
 */

const GAP = FIGURE_CARD.gap;
const GRAPHIC_HEIGHT = 2 * FIGURE_CARD.height + GAP;
const PHOTO_HEIGHT_RATIO = 3 / 4;
// The style of a cell's first value, and that of its other values.
const CELL_STYLES = {
  header: [TEXT_STYLES.header, TEXT_STYLES.headerDetail],
  body: [TEXT_STYLES.body, TEXT_STYLES.detail],
};

/** All lines of a block have the same font size. */
export function createTextBlock(kind, cells, width) {
  const lineCount = Math.max(...cells.map((cell) => cell.lines.length));
  const fontSize = Math.max(...cells.map((cell) => cell.lines[0]?.style.size ?? 0));
  const lineHeight = fontSize * LINE_SPACING;
  return { kind, cells, width, lineHeight, height: lineCount * lineHeight + 2 * CELL_PADDING.y };
}

function createParagraphBlock({ text, style }, { left, width }) {
  return createTextBlock('text', [{ x: left, width, lines: wrapText(text, style, width) }], width);
}

/** Returns `createRowBlock(kind, row)`. */
function createRowFactory({ columns, widthRatio = 1 }, pageFormat) {
  const tableWidth = pageFormat.width * widthRatio;
  const scale = tableWidth / columns.reduce((total, column) => total + column.width, 0);
  let columnX = pageFormat.left;
  const boxes = columns.map(({ width, align }) => {
    const box = { x: columnX + CELL_PADDING.x, width: width * scale - 2 * CELL_PADDING.x, align };
    columnX += width * scale;
    return box;
  });

  return function createRowBlock(kind, row) {
    const [firstStyle, otherStyle] = CELL_STYLES[kind];
    const cells = row.map((cell, columnIndex) => {
      const box = boxes[columnIndex];
      const wrapValue = (value, index) =>
        value === null
          ? []
          : wrapText(String(value), index === 0 ? firstStyle : otherStyle, box.width);
      return { ...box, lines: Array.isArray(cell) ? cell.flatMap(wrapValue) : wrapValue(cell, 0) };
    });
    return createTextBlock(kind, cells, tableWidth);
  };
}

function createGraphicBlock({ figures = {}, chart }, { left, width }) {
  const columnCount = Math.ceil(Object.keys(figures).length / 2);
  const cardWidth = chart ? FIGURE_CARD.width : (width + GAP) / columnCount - GAP;
  const chartOffset = columnCount * (cardWidth + GAP);
  const chartBox = { x: left + chartOffset, width: width - chartOffset, height: GRAPHIC_HEIGHT };
  return {
    height: GRAPHIC_HEIGHT,
    drawContent(doc, y) {
      drawFigures(doc, figures, { x: left, y, cardWidth, columnCount });
      if (chart) drawBarChart(doc, chart, { ...chartBox, y });
    },
  };
}

function* generatePhotoBlocks({ photos, photosPerRow }, pageFormat) {
  const width = (pageFormat.width + GAP) / photosPerRow - GAP;
  const height = width * PHOTO_HEIGHT_RATIO;
  for (let startIndex = 0; startIndex < photos.length; startIndex += photosPerRow) {
    yield {
      height: height + GAP,
      drawContent(doc, y) {
        photos.slice(startIndex, startIndex + photosPerRow).forEach((photo, index) => {
          const x = pageFormat.left + index * (width + GAP);
          drawPhoto(doc, photo, { x, y: y + GAP / 2, width, height });
        });
      },
    };
  }
}

/**
 * `blocks` is lazy, since a table can have thousands of rows. A section without blocks is not drawn.
 *
 * @param {Section} section
 * @returns {{heading: Block[], blocks: Iterable<Block>}}
 */
export function listSectionBlocks(section, pageFormat) {
  const { title, table, paragraphs = [] } = section;
  const createRowBlock = table && createRowFactory(table, pageFormat);
  const headers = table?.columns.map((column) => column.headers);
  const heading = [
    title && createParagraphBlock({ text: title, style: TEXT_STYLES.heading }, pageFormat),
    table && createRowBlock('header', headers),
  ];

  function* generateBlocks() {
    for (const row of table?.rows ?? []) yield createRowBlock('body', row);
    for (const paragraph of paragraphs) yield createParagraphBlock(paragraph, pageFormat);
    if (section.figures || section.chart) yield createGraphicBlock(section, pageFormat);
    if (section.photos) yield* generatePhotoBlocks(section, pageFormat);
  }

  return { heading: heading.filter(Boolean), blocks: generateBlocks() };
}
