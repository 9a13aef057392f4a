import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import AppText from '../common/AppText';
import IconCircle from '../common/IconCircle';
import TouchTarget from '../common/TouchTarget';

const TYPE_OPTIONS = {
  site_summary: {
    label: 'Site summary',
    icon: 'document-text-outline',
    tone: 'indigo',
    hint: "One PDF for the client, without visitors' names.",
  },
  timesheet: {
    label: 'Timesheet',
    icon: 'calendar-outline',
    tone: 'amber',
    hint: 'Minutes per person and day, for payroll.',
  },
  visitor: {
    label: 'Visitor',
    icon: 'people-outline',
    tone: 'violet',
    hint: 'One row per person.',
  },
  visit: { label: 'Visit', icon: 'log-in-outline', tone: 'indigo', hint: 'Times and fees.' },
  patrol: {
    label: 'Patrol',
    icon: 'shield-checkmark-outline',
    tone: 'green',
    hint: 'Patrols, scans and missed rounds.',
  },
  incident: {
    label: 'Incident',
    icon: 'warning-outline',
    tone: 'red',
    hint: 'What, where and when.',
  },
  time_clock: {
    label: 'Time clock',
    icon: 'time-outline',
    tone: 'amber',
    hint: 'Shifts, hours and flags.',
  },
  daily_report: {
    label: 'Daily reports',
    icon: 'clipboard-outline',
    tone: 'grey',
    hint: "Each guard's summary and notes.",
  },
};

export default function ReportTypeGrid({ value, onChange }) {
  return (
    <>
      <View role="radiogroup" aria-label="Report type" style={styles.grid}>
        {Object.entries(TYPE_OPTIONS).map(([type, { label, icon, tone, hint }]) => (
          <TouchTarget
            key={type}
            role="radio"
            label={label}
            accessibilityHint={hint}
            aria-checked={type === value}
            style={[styles.option, type === value && styles.selectedOption]}
            onPress={() => onChange(type)}>
            <IconCircle icon={type === value ? 'checkmark' : icon} tone={tone} />
            <AppText variant="label" style={styles.label}>
              {label}
            </AppText>
          </TouchTarget>
        ))}
      </View>
      <AppText variant="secondary">{TYPE_OPTIONS[value].hint}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  option: {
    flexBasis: 150,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.small,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.tint },
  label: { flex: 1 },
});
