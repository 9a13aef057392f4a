import { sendSMSAsync } from 'expo-sms';

import { textMessages } from '../../services/textMessages';

jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn() }));

test('opens the composer with unformatted numbers and the text', async () => {
  await textMessages.composeMessage(['+60 12-555 0142'], 'SOS at Tom & Co');

  expect(sendSMSAsync).toHaveBeenCalledWith(['+60125550142'], 'SOS at Tom & Co');
});

test("omits a number's extension", async () => {
  await textMessages.composeMessage(['555 0100 ext. 12'], 'SOS');

  expect(sendSMSAsync).toHaveBeenLastCalledWith(['5550100'], 'SOS');
});
