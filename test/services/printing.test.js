import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { printing } from '../../services/printing';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function writeFakePdf({ html }) {
  const file = new File(Paths.cache, 'generated.pdf');
  file.create();
  file.write(html);
  return { uri: file.uri };
}

test('printHtml passes the HTML to the print dialog', async () => {
  await printing.printHtml('<p>Main gate</p>');

  expect(printAsync).toHaveBeenLastCalledWith({ html: '<p>Main gate</p>' });
});

test('printHtml resolves when the user cancels', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printing.printHtml('<p></p>')).resolves.toBeUndefined();
});

test('printHtml rejects when the print job fails', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });

  await expect(printing.printHtml('<p></p>')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});

test('sharePdf shares the latest document under fileName', async () => {
  printToFileAsync.mockImplementation(writeFakePdf);
  await printing.sharePdf({ html: 'previous', fileName: 'labels.pdf' });

  await printing.sharePdf({ html: 'latest', fileName: 'labels.pdf' });

  const sharedFile = new File(shareAsync.mock.lastCall[0]);
  expect(sharedFile.name).toBe('labels.pdf');
  expect(await sharedFile.text()).toBe('latest');
});
