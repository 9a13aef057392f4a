import { normalizeSearchText } from '@gatebook/domain/search';

test.each([
  ['Noemí Díaz', 'noemidiaz'],
  ['WXY 4821', 'wxy4821'],
  ["O'Brien-Smith", 'obriensmith'],
  ['Đặng Thị', 'dangthi'],
  ['Łukasz Møller', 'lukaszmoller'],
  ['Straße', 'strasse'],
  ['İpek Yıldız', 'ipekyildiz'],
  ['ΝΊΚΟΣ', 'νικοσ'],
  ['ＡＢ１２', 'ab12'],
  ['สมศักดิ์', 'สมศักดิ์'],
  ['مُحَمَّد', 'محمد'],
  ['%_ -', ''],
])('normalizeSearchText(%j) is %j', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
