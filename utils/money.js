import currencyCodes from 'currency-codes';

const AMOUNT_PATTERN = /^(\d+)(?:[.,](\d+))?$/;
const DEFAULT_DIGIT_COUNT = 2;

// Uses the ISO 4217 digit count, from which Intl differs for some currencies.
function getMinorDigitCount(currency) {
  return currencyCodes.code(currency)?.digits ?? DEFAULT_DIGIT_COUNT;
}

export function formatAmount(amountMinor, currency) {
  const digitCount = getMinorDigitCount(currency);
  return (amountMinor / 10 ** digitCount).toFixed(digitCount);
}

export function formatMoney(amountMinor, currency) {
  return `${currency} ${formatAmount(amountMinor, currency)}`;
}

/** Returns the minor units of `20`, `20.00` or `20,00`, and NaN for anything else. */
export function parseAmount(text, currency) {
  const digitCount = getMinorDigitCount(currency);
  const [, units, fraction = ''] = text.trim().match(AMOUNT_PATTERN) ?? [];
  // "1,000" can mean one thousand, so extra zeros are accepted only up to DEFAULT_DIGIT_COUNT.
  const hasExtraZeros = fraction.length <= DEFAULT_DIGIT_COUNT && Number(fraction) === 0;
  if (!units || (fraction.length > digitCount && !hasExtraZeros)) return NaN;
  return Number(units + fraction.padEnd(digitCount, '0').slice(0, digitCount));
}
