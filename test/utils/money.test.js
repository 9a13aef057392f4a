import { formatMoney, parseAmount } from '../../utils/money';

test.each([
  [6000, 'MYR', 'MYR 60.00'],
  [900, 'JPY', 'JPY 900'],
  [1500, 'KWD', 'KWD 1.500'],
  [150000, 'IDR', 'IDR 1500.00'],
])('formatMoney(%i, %s) is %s', (amountMinor, currency, expectedText) => {
  expect(formatMoney(amountMinor, currency)).toBe(expectedText);
});

test.each([
  ['20', 'MYR', 2000],
  ['20.00', 'MYR', 2000],
  [' 20,00 ', 'MYR', 2000],
  ['19.9', 'MYR', 1990],
  ['300.00', 'JPY', 300],
  ['300.5', 'JPY', NaN],
  ['1,000', 'MYR', NaN],
  ['1,000', 'JPY', NaN],
  ['-5', 'MYR', NaN],
  ['', 'MYR', NaN],
])('parseAmount(%j, %s) is %d', (text, currency, expectedAmount) => {
  expect(parseAmount(text, currency)).toBe(expectedAmount);
});
