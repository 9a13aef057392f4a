import { isValidPlate, normalizePlate } from '@gatebook/domain/vehicles';

test('normalizePlate trims and upper-cases', () => {
  expect(normalizePlate(' mü-ab 12 ')).toBe('MÜ-AB 12');
});

test.each(['A1', 'WXY 4821', 'ABCDE-1234', '京A 12345', 'กข 1234'])(
  '%s is a valid plate',
  (plate) => {
    expect(isValidPlate(plate)).toBe(true);
  }
);

test.each(['', 'A', 'ABCDEF-1234', 'AB_12', '--'])('%j is not a valid plate', (plate) => {
  expect(isValidPlate(plate)).toBe(false);
});
