import { StyleSheet, View } from 'react-native';

import { tones } from '../../theme';
import Icon from '../common/Icon';

const MAX_ICON_COUNT = 12;

const ICONS_BY_STATUS = {
  completed_on_time: { name: 'checkmark', tone: tones.green },
  completed_late: { name: 'time-outline', tone: tones.amber },
  in_progress: { name: 'walk', tone: tones.indigo },
  incomplete: { name: 'remove', tone: tones.red },
  overdue: { name: 'alert', tone: tones.red },
  missed: { name: 'close', tone: tones.red },
};
const DEFAULT_ICON = { name: 'ellipsis-horizontal', tone: tones.grey };

/** @param {string[]} props.statuses Earliest first. The last MAX_ICON_COUNT are shown. */
export default function PatrolStatusIcons({ statuses }) {
  return (
    <View style={styles.row}>
      {statuses.slice(-MAX_ICON_COUNT).map((status, index) => {
        const { name, tone } = ICONS_BY_STATUS[status] ?? DEFAULT_ICON;
        return (
          <View key={index} style={[styles.tile, { backgroundColor: tone.background }]}>
            <Icon name={name} size={14} color={tone.foreground} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 2, maxWidth: '100%' },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: 6,
  },
});
