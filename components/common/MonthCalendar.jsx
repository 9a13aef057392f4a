import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import CalendarDay from './CalendarDay';
import Icon from './Icon';
import { colors, fonts, sizes, spacing } from '../../theme';

const MAX_DAYS_IN_MONTH = 31;

const CALENDAR_THEME = {
  monthTextColor: colors.text,
  textMonthFontFamily: fonts.semiBold,
  weekVerticalMargin: 1,
  arrowStyle: { padding: 0 },
  // The default `dayHeader` is 32 wide, which truncates a weekday in large text.
  'stylesheet.calendar.header': {
    dayHeader: {
      flex: 1,
      marginBottom: spacing.small,
      textAlign: 'center',
      fontSize: 13,
      fontFamily: fonts.regular,
      color: colors.muted,
    },
  },
};

function buildMarkedDates(month, from, to) {
  const markedDates = {};
  for (let day = 1; day <= MAX_DAYS_IN_MONTH; day += 1) {
    const date = `${month}-${String(day).padStart(2, '0')}`;
    if (date >= from && date <= to) {
      markedDates[date] = { startingDay: date === from, endingDay: date === to };
    }
  }
  return markedDates;
}

function renderArrow(direction) {
  const isPrevious = direction === 'left';
  return (
    <View
      role="button"
      aria-label={isPrevious ? 'Previous month' : 'Next month'}
      style={styles.arrow}>
      <Icon name={isPrevious ? 'chevron-back' : 'chevron-forward'} color={colors.primary} />
    </View>
  );
}

/**
 * A calendar that marks the inclusive dates `from` to `to`.
 *
 * @param {string} props.from
 * @param {string} props.to Its month is shown first.
 * @param {string} [props.maxDate] Later dates are disabled.
 * @param {(date: string) => void} props.onSelectDate
 */
export default function MonthCalendar({ from, to, maxDate, onSelectDate }) {
  const [initialDate] = useState(to);
  const [visibleDate, setVisibleDate] = useState(to);
  return (
    <Calendar
      initialDate={initialDate}
      maxDate={maxDate}
      firstDay={1}
      hideExtraDays
      markingType="period"
      markedDates={buildMarkedDates(visibleDate.slice(0, 7), from, to)}
      dayComponent={CalendarDay}
      renderArrow={renderArrow}
      theme={CALENDAR_THEME}
      style={styles.calendar}
      onDayPress={(day) => onSelectDate(day.dateString)}
      onMonthChange={(day) => setVisibleDate(day.dateString)}
    />
  );
}

const styles = StyleSheet.create({
  // The negative margin makes seven columns fit on a narrow screen.
  calendar: { marginHorizontal: -spacing.gap, paddingLeft: 0, paddingRight: 0 },
  arrow: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});
