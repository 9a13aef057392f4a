import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sharing } from '../../services/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers();
});

test('shareTextFile shares the new text when fileName was used before', async () => {
  const file = { fileName: 'changes.json', mimeType: 'application/json' };
  await sharing.shareTextFile({ ...file, text: '["previous"]' });

  await sharing.shareTextFile({ ...file, text: '[]' });

  const [uri, options] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('[]');
  expect(options).toEqual({ mimeType: 'application/json' });
});

test('shareTextFile deletes the file after 10 minutes', async () => {
  await sharing.shareTextFile({ fileName: 'change.txt', mimeType: 'text/plain', text: '{' });
  const [uri] = shareAsync.mock.lastCall;

  jest.advanceTimersByTime(10 * 60_000);

  expect(new File(uri).exists).toBe(false);
});
