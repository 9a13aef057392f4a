import { createArrivalComparator } from '@gatebook/domain/duplicateVisitors';

import { isSamePhoneNumber } from '../../utils/phoneNumbers';

const compareArrivals = createArrivalComparator(isSamePhoneNumber);

const ARRIVAL = {
  visitor: {
    id: 'first',
    fullName: 'Noemí Díaz',
    phone: '+60 12-555 0142',
    email: 'nd@example.com',
  },
  vehicle: { plate: 'WXY 4821' },
};

test.each([
  ['same', { id: 'first', fullName: 'N. Díaz' }],
  ['same', { fullName: 'diaz, noemi', phone: '012 555 0142' }],
  ['same', { fullName: 'Noemi Diaz', email: 'ND@example.com' }],
  ['same', { fullName: 'Noemi Diaz', plate: 'WXY4821' }],
  ['similar', { fullName: 'Noemí Díaz', phone: '012 555 0143' }],
  ['similar', { fullName: 'Noemí María Díaz', phone: '012 555 0142' }],
  ['different', { fullName: 'Noemí María Díaz', phone: '019 777 3310' }],
  ['different', { fullName: 'Carlos Díaz', phone: '012 555 0142', plate: 'WXY 4821' }],
])('returns %s for %j', (expectedResult, { plate, ...visitor }) => {
  const otherArrival = { visitor: { id: 'second', ...visitor }, vehicle: plate && { plate } };

  expect(compareArrivals(ARRIVAL, otherArrival)).toBe(expectedResult);
});
