import { StyleSheet } from 'react-native';

import AppText from './AppText';
import TouchTarget from './TouchTarget';
import { colors, radii } from '../../theme';
import { formatDate } from '../../utils/dates';

/**
 * The `dayComponent` of MonthCalendar. The default one is below the minimum touch target.
 *
 * @param {{dateString: string, day: number}} props.date
 * @param {{startingDay: boolean, endingDay: boolean}} [props.marking] Set within the range.
 * @param {string} [props.state] `disabled` after the calendar's `maxDate`.
 * @param {(date: object) => void} props.onPress
 */
export default function CalendarDay({ date, marking, state, onPress }) {
  const isRangeEnd = marking?.startingDay || marking?.endingDay;
  return (
    <TouchTarget
      label={formatDate(date.dateString, date.dateString)}
      aria-selected={Boolean(marking)}
      disabled={state === 'disabled'}
      onPress={() => onPress(date)}
      style={[
        styles.day,
        marking && styles.inRange,
        marking?.startingDay && styles.start,
        marking?.endingDay && styles.end,
      ]}>
      <AppText color={isRangeEnd ? colors.onPrimary : colors.text} maxFontSizeMultiplier={1.5}>
        {date.day}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  day: { alignSelf: 'stretch', alignItems: 'center', minWidth: 0 },
  inRange: { backgroundColor: colors.dateRange },
  start: {
    borderTopLeftRadius: radii.control,
    borderBottomLeftRadius: radii.control,
    backgroundColor: colors.primary,
  },
  end: {
    borderTopRightRadius: radii.control,
    borderBottomRightRadius: radii.control,
    backgroundColor: colors.primary,
  },
});
