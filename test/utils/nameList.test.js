import { findNameListError, parseNameList } from '../../components/recurringPasses/nameList';

test('parseNameList removes list markers and blank lines', () => {
  const names = parseNameList('1. Ana Costa\r\n\n2)\tChen\tWei\n• Díaz, Noemí\n- Jean-Luc Roy ');

  expect(names).toEqual(['Ana Costa', 'Chen Wei', 'Díaz, Noemí', 'Jean-Luc Roy']);
});

test.each([
  [['Chen Wei', 'Díaz, Noemí'], null],
  [['Chen Wei', 'chen wei'], 'chen wei is already in this group'],
  [['ANA COSTA'], 'ANA COSTA is already in this group'],
  [['Chen Wei, Bilal Karim, Emeka Obi'], 'Put each name on its own line'],
])('findNameListError for %j returns %j', (names, expectedMessage) => {
  expect(findNameListError(names, ['Ana Costa'])).toBe(expectedMessage);
});
