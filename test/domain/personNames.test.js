import { buildPersonNameKeys, isWhollyDifferentName } from '@gatebook/domain/personNames';

test.each([
  ['Peter Novak', 'Sandra Weiss', true],
  ['Mr Ahmad bin Ismail', 'Mr Farid bin Yusof', true],
  ['王小明', '李建华', true],
  ['Sandra Novak', 'Sandra Weiss', false],
  ['Jon Smit', 'John Smith', false],
  ['Иван Петров', 'Ivan Petrov', false],
  ['王小明', '王小名', false],
])('isWhollyDifferentName(%j, %j) is %s', (firstName, secondName, expected) => {
  expect(isWhollyDifferentName(firstName, secondName)).toBe(expected);
});

test('a name of 50 words has under 300 keys', () => {
  const fullName = Array.from({ length: 50 }, (_, index) => `${index}x`).join(' ');

  expect(buildPersonNameKeys(fullName).length).toBeLessThan(300);
});
