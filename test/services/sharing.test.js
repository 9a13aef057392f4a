import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sharing } from '../../services/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shareTextFile overwrites a previous file with the same fileName', async () => {
  const file = { fileName: 'changes.json', mimeType: 'application/json' };
  await sharing.shareTextFile({ ...file, text: '["previous"]' });

  await sharing.shareTextFile({ ...file, text: '[]' });

  const [uri, options] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('[]');
  expect(options).toEqual({ mimeType: 'application/json' });
});
