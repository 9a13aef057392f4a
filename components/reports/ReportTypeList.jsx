import { REPORT_TYPE_LABELS } from '@gatebook/domain/reports';
import { View } from 'react-native';

import { colors } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import IconCircle from '../common/IconCircle';
import Panel from '../common/Panel';
import PanelRow from '../common/PanelRow';

const TYPE_OPTIONS = {
  visitor: { icon: 'people-outline', tone: 'violet', hint: 'One row per person' },
  visit: { icon: 'log-in-outline', tone: 'indigo', hint: 'Times and fees' },
  patrol: { icon: 'shield-checkmark-outline', tone: 'green', hint: 'Rounds and scans' },
  incident: { icon: 'warning-outline', tone: 'red', hint: 'What, where and when' },
  time_clock: { icon: 'time-outline', tone: 'amber', hint: 'Shifts, hours and flags' },
};

const SELECTED_ICON = { name: 'checkmark-circle', color: colors.primary };
const UNSELECTED_ICON = { name: 'ellipse-outline', color: colors.muted };

export default function ReportTypeList({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Report type">
      <Panel>
        {Object.entries(TYPE_OPTIONS).map(([type, { icon, tone, hint }]) => (
          <PanelRow
            key={type}
            role="radio"
            label={REPORT_TYPE_LABELS[type]}
            accessibilityHint={hint}
            aria-checked={type === value}
            leading={<IconCircle icon={icon} tone={tone} />}
            trailing={<Icon {...(type === value ? SELECTED_ICON : UNSELECTED_ICON)} />}
            onPress={() => onChange(type)}>
            <AppText variant="title">{REPORT_TYPE_LABELS[type]}</AppText>
            <AppText variant="secondary">{hint}</AppText>
          </PanelRow>
        ))}
      </Panel>
    </View>
  );
}
