import { findWatchlistHits, summarizeWatchlistHits } from '@gatebook/domain/watchlist';

const NOW = '2027-01-08T10:00:00.000Z';

function isMatch(entry, identity) {
  return findWatchlistHits([entry], identity, NOW).length === 1;
}

test.each([
  ['Díaz, Noemí', 'noemi diaz', true],
  ['Díaz,Noemí', 'NOEMI  DIAZ', true],
  ['Díaz, Noemí', 'Noemi Diaz-Lund', false],
  ['Díaz, Noemí', 'Ana Diaz', false],
  ['Díaz, Noemí', 'Diaz', false],
  ['Diaz-Lund, Noemi', 'Noemi Diaz Lund', true],
  ["O'Brien, Seán", 'Sean OBrien', true],
  ['Tan Wei Ming', 'Weiming Tan', true],
  ['Nguyễn Văn Đức', 'Duc Van Nguyen', true],
  ['王 伟', '王伟', true],
  ['Ronald Lee', 'Arnold Lee', false],
  ['???', '!!!', false],
])('the name %s matches %s: %s', (entryName, fullName, expected) => {
  expect(isMatch({ fullName: entryName }, { fullName })).toBe(expected);
});

test.each([
  ['+60 12-555 0142', '012 555 0142', true],
  ['+60 12-555 0142', '0060125550142', true],
  ['+60 12-555 0142', '60125550142', true],
  ['+60 12-555 0142', '+60 (0)12 555 0142', true],
  ['+60 12-555 0142', '012 555 0142 ext. 7', true],
  ['+60 12-555 0142', '٠١٢٥٥٥٠١٤٢', true],
  ['+1 415 555 0142', '(415) 555-0142', true],
  ['+65 9123 4567', '9123 4567', true],
  ['4821', '48 21', true],
  ['+60 12-555 0142', '013 555 0142', false],
  ['+60 12-555 0142', '+44 12-555 0142', false],
  ['415 555 0142', '215 555 0142', false],
  ['+60 12-555 0142', '0142', false],
  ['000', '0000', false],
])('the phone numbers %s and %s match in both directions: %s', (first, second, expected) => {
  expect(isMatch({ phone: first }, { phone: second })).toBe(expected);
  expect(isMatch({ phone: second }, { phone: first })).toBe(expected);
});

test('an email matches case-insensitively', () => {
  expect(isMatch({ email: 'Noemi@Example.com' }, { email: 'noemi@example.com' })).toBe(true);
});

test('a plate matches with any separators', () => {
  expect(isMatch({ plate: 'WXY 4821' }, { plate: 'WXY-4821' })).toBe(true);
});

test('a value does not match another field', () => {
  expect(isMatch({ plate: '4821' }, { phone: '4821' })).toBe(false);
});

test.each([
  ['2027-01-08T10:00:00.000Z', true],
  ['2027-01-08T09:59:59.999Z', false],
])('an entry that expires at %s matches at 10:00: %s', (expiresAt, expected) => {
  expect(isMatch({ plate: 'AB 1', expiresAt }, { plate: 'AB 1' })).toBe(expected);
});

test('matchedFields lists only the fields that matched', () => {
  const entry = { id: 'entry-1', fullName: 'Noemí Díaz', plate: 'WXY 4821', reason: 'Theft' };

  const hits = findWatchlistHits([entry], { fullName: 'Ana Diaz', plate: 'WXY4821' }, NOW);

  expect(hits).toEqual([{ entryId: 'entry-1', reason: 'Theft', matchedFields: ['plate'] }]);
});

test('a summary omits a plate that did not match', () => {
  const hits = [{ entryId: 'entry-1', reason: 'Theft', matchedFields: ['fullName'] }];

  expect(summarizeWatchlistHits(hits, { plate: 'WXY 4821' }).plate).toBeNull();
});
