import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { printing } from '../../services/printing';
import { CARD_FORMAT } from '../../utils/pageFormats';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const pageFormat = { widthPt: 595, heightPt: 842, marginPt: 28 };
const DOCUMENT = { html: '<p>Main gate</p>', pageFormat };
const EXPECTED_OPTIONS = {
  html: '<p>Main gate</p>',
  width: 595,
  height: 842,
  orientation: 'portrait',
  margins: { top: 28, right: 28, bottom: 28, left: 28 },
};

async function writeFakePdf({ html }) {
  const file = new File(Paths.cache, 'generated.pdf');
  file.create();
  file.write(html);
  return { uri: file.uri };
}

test('printHtml passes the HTML, page size and margins to the print dialog', async () => {
  await printing.printHtml(DOCUMENT);

  expect(printAsync).toHaveBeenLastCalledWith(EXPECTED_OPTIONS);
});

test('printHtml prints a card in landscape', async () => {
  await printing.printHtml({ ...DOCUMENT, pageFormat: CARD_FORMAT });

  expect(printAsync.mock.lastCall[0]).toMatchObject({
    width: 244,
    height: 153,
    orientation: 'landscape',
  });
});

test('printHtml resolves when the user cancels', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printing.printHtml(DOCUMENT)).resolves.toBeUndefined();
});

test('printHtml rejects when the print job fails', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });

  await expect(printing.printHtml(DOCUMENT)).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});

describe('sharePdf', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    printToFileAsync.mockImplementation(writeFakePdf);
  });

  /** Resolves with the shared file. */
  async function sharePdf(html = DOCUMENT.html) {
    await printing.sharePdf({ html, pageFormat, fileName: 'labels.pdf' });
    return new File(shareAsync.mock.lastCall[0]);
  }

  test('renders with the page size and margins', async () => {
    await sharePdf();

    expect(printToFileAsync).toHaveBeenLastCalledWith(EXPECTED_OPTIONS);
  });

  test('shares the latest document under fileName', async () => {
    await sharePdf('previous');

    const sharedFile = await sharePdf('latest');

    expect(sharedFile.name).toBe('labels.pdf');
    expect(await sharedFile.text()).toBe('latest');
  });

  test('does not overwrite a file that its receiver can still read', async () => {
    const previousFile = await sharePdf('previous');

    await sharePdf('latest');

    expect(await previousFile.text()).toBe('previous');
  });

  test('deletes the file after 10 minutes', async () => {
    const sharedFile = await sharePdf();

    jest.advanceTimersByTime(10 * 60_000);

    expect(sharedFile.exists).toBe(false);
  });
});
