import { ALL_WEEKDAYS, WEEKDAY_NAMES } from '@gatebook/domain/weeklyWindows';

const RANGES_BY_PATTERN = [
  [/\b(daily|every ?day|any ?day|all( days| week)?)\b/g, 'mon-sun'],
  [/\bweekdays?\b/g, 'mon-fri'],
  [/\bweekends?\b/g, 'sat-sun'],
];

/** One letter has two readings, and so has a number: a week can start on Sunday or Monday. */
function parseWeekday(word) {
  const isPrefix = (weekday) => `${WEEKDAY_NAMES[weekday].toLowerCase()}s`.startsWith(word);
  return word.length >= 2 ? ALL_WEEKDAYS.find(isPrefix) : undefined;
}

/** Returns the days of "wed", "mon-fri" or "sat-wed", or null. */
function parseWeekdayRange(text) {
  const ends = text.split('-').map(parseWeekday);
  if (ends.length > 2 || !ends.every(Boolean)) return null;
  const [first, last = first] = ends;
  return ALL_WEEKDAYS.filter((weekday) =>
    first <= last ? weekday >= first && weekday <= last : weekday >= first || weekday <= last
  );
}

/** Returns sorted ISO weekday numbers, or null for every day and after an error. */
export function readWeekdays(reader) {
  const text = reader.getOptionalText('weekdays').toLowerCase() || 'daily';
  const ranges = RANGES_BY_PATTERN.reduce(
    (rest, [pattern, range]) => rest.replace(pattern, range),
    text
  )
    .replaceAll('.', '')
    .replace(/ ?\p{Pd} ?| (to|through|thru) /gu, '-')
    .split(/ and |[ ,;/&+|]+/)
    .filter(Boolean)
    .map(parseWeekdayRange);
  if (ranges.length === 0 || ranges.includes(null)) {
    return reader.rejectValue('weekdays', 'Write the days like Mon-Fri or Mon, Wed');
  }
  const weekdays = ALL_WEEKDAYS.filter((weekday) => ranges.flat().includes(weekday));
  return weekdays.length < ALL_WEEKDAYS.length ? weekdays : null;
}
