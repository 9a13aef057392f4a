import { REPORT_TYPE_LABELS } from '@gatebook/domain/reports';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import IconCircle from '../common/IconCircle';
import Panel from '../common/Panel';
import TouchTarget from '../common/TouchTarget';

const TYPE_OPTIONS = {
  visitor: { icon: 'people-outline', tone: 'violet', hint: 'Who came, and how often' },
  visit: { icon: 'log-in-outline', tone: 'indigo', hint: 'Times, vehicles and fees' },
  patrol: {
    icon: 'shield-checkmark-outline',
    tone: 'green',
    hint: 'Rounds and missed checkpoints',
  },
  incident: { icon: 'warning-outline', tone: 'red', hint: 'What happened, and where' },
  time_clock: { icon: 'time-outline', tone: 'amber', hint: 'Shifts, hours and flags' },
};

export default function ReportTypeList({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Report type">
      <Panel>
        {Object.entries(TYPE_OPTIONS).map(([type, { icon, tone, hint }]) => (
          <TouchTarget
            key={type}
            role="radio"
            label={REPORT_TYPE_LABELS[type]}
            accessibilityHint={hint}
            aria-checked={type === value}
            onPress={() => onChange(type)}
            style={styles.row}>
            <IconCircle icon={icon} tone={tone} />
            <View style={styles.text}>
              <AppText variant="title">{REPORT_TYPE_LABELS[type]}</AppText>
              <AppText variant="secondary">{hint}</AppText>
            </View>
            {type === value ? (
              <Icon name="checkmark-circle" color={colors.primary} />
            ) : (
              <Icon name="ellipse-outline" color={colors.muted} />
            )}
          </TouchTarget>
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.small,
  },
  text: { flex: 1 },
});
