import { openURL } from 'expo-linking';

import { dialer } from '../../services/dialer';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test.each([
  ['+60 12-555 0142', 'tel:+60125550142'],
  ['(03) 555.0100', 'tel:035550100'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['555 0100 ext. 12', 'tel:5550100,12'],
  ['555 0100 #12', 'tel:5550100,12'],
  ['٠١٢ ５５５', 'tel:012555'],
])('dials %s as %s', async (phone, expectedUrl) => {
  await dialer.dialNumber(phone);

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});
