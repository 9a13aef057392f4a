import {
  createWatchlistMatcher,
  createWatchlistIndex,
  isPossibleMatch,
  summarizeWatchlistHits,
} from '@gatebook/domain/watchlist';

import { isSamePhoneNumber } from '../../utils/phoneNumbers';

const NOW = '2027-01-08T10:00:00.000Z';

const findWatchlistHits = createWatchlistMatcher(isSamePhoneNumber);

/** Selects the entry by its keys first, as the server and the app do. */
function findHit(entry, identity) {
  return findWatchlistHits(
    createWatchlistIndex([entry]).findCandidates(identity),
    identity,
    NOW
  )[0];
}

function isMatch(entry, identity) {
  return findHit(entry, identity) !== undefined;
}

function compareNames(listedName, fullName) {
  const hit = findHit({ fullName: listedName }, { fullName });
  if (!hit) return 'none';
  return isPossibleMatch(hit) ? 'possible' : 'exact';
}

function compareNamesBothWays(first, second) {
  return [compareNames(first, second), compareNames(second, first)];
}

test.each([
  ['Díaz, Noemí', 'noemi diaz'],
  ['Díaz,Noemí', 'NOEMI  DIAZ'],
  ['Diaz-Lund, Noemi', 'Noemi Diaz Lund'],
  ["O'Brien, Seán", 'Sean OBrien'],
  ['Tan Wei Ming', 'Weiming Tan'],
  ['Nguyễn Văn Đức', 'Duc Van Nguyen'],
  ['王 伟', '王伟'],
  ['Suharto', 'SUHARTO'],
  ['علي كريمي', 'علی کریمی'],
  ['فاطمة مصطفى', 'فاطمه مصطفي'],
  ['山田 サクラ', '山田さくら'],
  ['Ștefan Țurcanu', 'Ştefan Ţurcanu'],
])('the names %s and %s are an exact match', (first, second) => {
  expect(compareNamesBothWays(first, second)).toEqual(['exact', 'exact']);
});

test.each([
  ['Díaz, Noemí', 'Noemí María Díaz'],
  ['Díaz, Noemí', 'Noemi Diaz-Lund'],
  ['John Smith', 'John P. Smith'],
  ['John Paul Smith', 'Smith, John P'],
  ['Viktor Petrov', 'V. Petrov'],
  ['Noemí María Díaz', 'Diaz, N.'],
  ['Dr John Smith', 'Mr. John Adam Smith Jr.'],
  ["Dato' Ahmad bin Ismail", 'Ahmad Faiz Ismail'],
  ['Siti binti Hassan', 'Siti Bte Hassan'],
  ['Ravi a/l Kumar', 'Ravi s/o Kumar'],
  ['Ravi A/L Muthu', 'Ravi Muthu'],
  ['van der Berg, Jan', 'Jan Pieter van der Berg'],
  ['Jan van Berg', 'Jan Pieter Berg'],
  ['João da Silva', 'Joao Pedro Silva'],
  ['Ana do Carmo', 'Ana Luísa Carmo'],
  ['Tan Sri Ahmad Ismail', 'Ahmad Faiz Ismail'],
  ['Omar Al-Rashid', 'Omar Khalid Alrashid'],
  ['Abdul Rahman Khan', 'Abdelrahman Khan'],
  ["Seán O'Brien", 'Sean Patrick OBrien'],
  ['Tan Wei Ming', 'David Tan Weiming'],
  ['Li Bin', 'Dr Li Bin'],
  ['Jürgen Müller', 'JUERGEN MUELLER'],
  ['Jörg Bär', 'Joerg Baer'],
  ['Søren Ås', 'Soeren Aas'],
  ['Novak Đoković', 'Novak Djokovic'],
  ['Дмитрий Иванович Смирнов', 'Dmitry Smirnov'],
  ['Νίκος Παπαδόπουλος', 'Nikos Papadopoulos'],
  ['محمد بن خالد الحداد', 'محمد حداد'],
  ['Victor Crane', 'Viktor Crane'],
  ['Mohammed Hussein', 'Mohamed Hussain'],
  ['Sarah Cohen', 'Sara Cohen'],
  ['Michael Okafor', 'Micheal Okafor'],
  ['Katherine Lee', 'Lee, Catherine Ann'],
])('the names %s and %s are a possible match', (first, second) => {
  expect(compareNamesBothWays(first, second)).toEqual(['possible', 'possible']);
});

test.each([
  ['Díaz, Noemí', 'Ana Diaz'],
  ['Díaz, Noemí', 'Diaz'],
  ['Díaz, Noemí', 'Mrs Diaz'],
  ['Díaz, Noemí', 'A. Diaz'],
  ['Díaz, Noemí', 'Noemi D'],
  ['Mr John Smith', 'Mr Peter Smith'],
  ['John A. Smith', 'Peter A. Smith'],
  ['José Díaz Ruiz', 'José Díaz Vega'],
  ['Ahmad bin Ismail', 'Farid bin Ismail'],
  ['Amir bin Abdul Rahman', 'Amir bin Abdul Aziz'],
  ['Ravi a/l Kumar', 'Suresh a/l Kumar'],
  ['Maria de la Cruz', 'Juan de la Cruz'],
  ['Jan van der Berg', 'Piet van der Berg'],
  ['Tan Wei Ming', 'Tan Wei Ling'],
  ['Li Bin', 'Li Wei'],
  ['Li Xue', 'Li Xu'],
  ['Nguyen Van Duc', 'Nguyen Minh Duc'],
  ['Đặng Văn An', 'Đặng Thị An'],
  ['Lê Thị Hương', 'Trần Thị Hương'],
  ['Ali Ali', 'Ali Hassan'],
  ['Mark Lee', 'Mary Lee'],
  ['Ronald Lee', 'Arnold Lee'],
  ['Victor', 'Viktor'],
  ['김 민준', '김 민중'],
  ['王小明', '王小华'],
  ['Driver 10001', 'Driver 10002'],
  ['???', '!!!'],
])('the names %s and %s are no match', (first, second) => {
  expect(compareNamesBothWays(first, second)).toEqual(['none', 'none']);
});

test('a similar name with the same phone number is not a possible match', () => {
  const phone = '555 0100';

  const hit = findHit({ fullName: 'Victor Crane', phone }, { fullName: 'Viktor Crane', phone });

  expect(isPossibleMatch(hit)).toBe(false);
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
  ['+60 12-555 0142', '\u202a＋６０ １２ ５５５ ０１４２\u202c', true],
  ['+7 916 123-45-67', '8 (916) 123-45-67', true],
  ['8 916 123-45-67', '916 123 45 67', true],
  ['+36 20 123 4567', '06 20 123 4567', true],
  ['+54 9 11 2345-6789', '011 15 2345-6789', true],
  ['+39 02 1234 5678', '02 1234 5678', true],
  ['+44 20 7946 0958', '011 44 20 7946 0958', true],
  ['60125550142', '012 555 0142', true],
  ['+376 312 345', '312 345', true],
  ['4821', '48 21', true],
  ['+1 415 555 0142', '+41 5555 0142', false],
  ['+60 12-555 0142', '2555 0142', false],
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

test.each([
  ['WXY 4821', 'WXY-4821', true],
  ['WXY 4821', 'WXY ٤٨٢١', true],
  ['А123ВС77', 'A 123 BC 77', true],
  ['ΙΚΥ-1234', 'IKY 1234', true],
  ['BO 1234', 'B0 1234', true],
  ['WXY 4821', 'WXY 4827', false],
])('the plates %s and %s match: %s', (first, second, expected) => {
  expect(isMatch({ plate: first }, { plate: second })).toBe(expected);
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
