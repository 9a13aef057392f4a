import {
  buildVisitSearchText,
  isPrimaryMatch,
  matchesVisitQuery,
  normalizeSearchText,
  parseVisitQuery,
} from '@gatebook/domain/search';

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
  ['٤٨٢١ ۴۸ ४८', '48214848'],
  ['کریمی', 'كريمي'],
  ['ｻｸﾗ', 'さくら'],
  ['%_ -', ''],
])('normalizeSearchText(%j) is %j', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

const VISIT = {
  status: 'expected',
  visitor: { fullName: 'Noemí María Díaz', company: 'Lotus Audit', phone: '+44 20 7946 0958' },
  hostName: 'Priya Nair',
  bookingCode: 'K7Q2XM',
  vehicle: { plate: 'A123BC77' },
};

function getMatchType(visit, query) {
  const [searchText, visitQuery] = [buildVisitSearchText(visit), parseVisitQuery(query)];
  if (!matchesVisitQuery(searchText, visitQuery)) return 'none';
  return isPrimaryMatch(searchText, visitQuery) ? 'primary' : 'detail';
}

test.each([
  ['Noemi Diaz', 'primary'],
  ['Díaz,Noemí', 'primary'],
  ['diaz k7q', 'primary'],
  ['А 123 ВС', 'primary'],
  ['audit lotus', 'detail'],
  ['diaz priya', 'detail'],
  ['020 7946 0958', 'detail'],
  ['٠٩٥٨', 'detail'],
  ['Noemi Ruiz', 'none'],
  ['%_', 'none'],
])('the match of a booking with the query %j is %s', (query, expectedType) => {
  expect(getMatchType(VISIT, query)).toBe(expectedType);
});

test.each(['lotus', 'priya', '7946'])('a completed visit does not match the detail %j', (query) => {
  expect(getMatchType({ ...VISIT, status: 'completed' }, query)).toBe('none');
});

test.each(['A123BC', 'А123ВС', 'ВС'])('a Cyrillic plate matches the query %j', (query) => {
  expect(getMatchType({ ...VISIT, vehicle: { plate: 'А123ВС77' } }, query)).toBe('primary');
});
