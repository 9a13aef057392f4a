import { createTextBlock, listSectionBlocks } from './sectionBlocks.js';
import { CELL_PADDING, SECTION_GAP } from './theme.js';

// A block with more lines continues on the next page, instead of moving there whole.
const MAX_UNSPLIT_LINE_COUNT = 10;

function sumHeights(blocks) {
  return blocks.reduce((total, block) => total + block.height, 0);
}

function sliceLines({ kind, cells, width }, startIndex, endIndex) {
  const sliceCell = (cell) => ({ ...cell, lines: cell.lines.slice(startIndex, endIndex) });
  return createTextBlock(kind, cells.map(sliceCell), width);
}

/** Returns the part of `block` that fits `freeHeight`, and the remainder. Either can be null. */
function splitBlock(block, freeHeight) {
  if (block.height <= freeHeight) return [block, null];
  if (!block.cells) return [null, block];
  const lineCount = Math.floor((freeHeight - 2 * CELL_PADDING.y) / block.lineHeight);
  if (lineCount < MAX_UNSPLIT_LINE_COUNT) return [null, block];
  return [sliceLines(block, 0, lineCount), sliceLines(block, lineCount)];
}

function createPage(pageFormat) {
  return { blocks: [], nextY: pageFormat.top };
}

function appendBlocks(page, blocks) {
  for (const block of blocks) {
    page.blocks.push({ ...block, y: page.nextY });
    page.nextY += block.height;
  }
}

/** Whether a section that `keepsTogether` fits an empty page, and does not fit `page`. */
function needsNewPage(section, page, pageFormat) {
  if (!section.keepsTogether) return false;
  const { heading, blocks } = listSectionBlocks(section, pageFormat);
  const height = sumHeights([...heading, ...blocks]);
  return page.nextY + height > pageFormat.bottom && pageFormat.top + height <= pageFormat.bottom;
}

/** Starts on `firstPage`. Yields each page that it fills, and returns the one that it ends on. */
function* layOutSection(section, firstPage, pageFormat) {
  const { heading, blocks } = listSectionBlocks(section, pageFormat);
  let page = firstPage;
  let pendingHeading = heading;
  for (let block of blocks) {
    while (block) {
      const freeHeight = pageFormat.bottom - page.nextY - sumHeights(pendingHeading);
      const [fittingPart, remainder] = splitBlock(block, freeHeight);
      if (fittingPart) appendBlocks(page, [...pendingHeading, fittingPart]);
      if (remainder) {
        yield page;
        page = createPage(pageFormat);
      }
      pendingHeading = remainder ? heading : [];
      block = remainder;
    }
  }
  return page;
}

/**
 * Yields at least one page.
 *
 * @param {import('./sectionBlocks.js').Section[]} sections
 * @param {number} startY The bottom of the first page's other content.
 * @returns {Generator<{blocks: (import('./sectionBlocks.js').Block & {y: number})[]}>}
 */
export function* layOutPages(sections, pageFormat, startY) {
  let page = { blocks: [], nextY: startY };
  for (const section of sections) {
    page.nextY += SECTION_GAP;
    if (needsNewPage(section, page, pageFormat)) {
      yield page;
      page = createPage(pageFormat);
    }
    page = yield* layOutSection(section, page, pageFormat);
  }
  yield page;
}

/** Keeps no page, since the layout of a whole report would take more memory than its rows. */
export function countPages(sections, pageFormat, startY) {
  const pages = layOutPages(sections, pageFormat, startY);
  let pageCount = 0;
  while (!pages.next().done) pageCount += 1;
  return pageCount;
}
