import { openURL } from 'expo-linking';

import { mail } from '../../services/mail';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test('percent-encodes the address, subject and text', async () => {
  await mail.composeMail({ address: 'a?cc=b@example.com', subject: 'Tom & Co', text: 'Here #1' });

  expect(openURL).toHaveBeenCalledWith(
    'mailto:a%3Fcc%3Db@example.com?subject=Tom%20%26%20Co&body=Here%20%231'
  );
});
