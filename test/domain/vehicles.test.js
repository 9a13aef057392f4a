import { compactPlate, isValidPlate, normalizePlate } from '@gatebook/domain/vehicles';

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

test.each([
  ['MH 12 AB 4821', 'MH12AB4821'],
  ['mh-12-ab-4821', 'MH12AB4821'],
  ['30A-482.15', '30A-48215'],
  ['京A·12345', '京A12345'],
  ['\u200eAB–123–CD', 'AB-123-CD'],
  ['WXY 4821', 'WXY 4821'],
  ['MH 12 ABC 48210', 'MH 12 ABC 48210'],
  ['AB#12', 'AB#12'],
])('compactPlate(%j) is %j', (plate, expectedPlate) => {
  expect(compactPlate(plate)).toBe(expectedPlate);
});
