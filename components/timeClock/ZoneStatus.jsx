import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { formatMetres } from './timeClockText';
import { sizes, spacing } from '../../theme';
import IconButton from '../common/IconButton';
import Notice from '../common/Notice';

const LOCATING_NOTICE = { tone: 'grey', icon: 'locate-outline', text: 'Finding your location…' };

function describeAssessment({ flags, distanceM }) {
  if (flags.includes('no_position')) return { text: 'No location found' };
  if (flags.includes('outside_zone')) {
    return { tone: 'red', text: `Outside zone (${formatMetres(distanceM)} away)` };
  }
  if (flags.includes('mock_location')) return { text: 'This device is simulating its location' };
  if (flags.includes('low_accuracy')) {
    return { text: 'Location too approximate. Turn on precise location.' };
  }
  return { tone: 'green', text: 'Inside site zone' };
}

/**
 * @param {?object} props.assessment The result of assessPosition, or null while locating.
 * @param {() => void} props.onRefresh
 */
export default function ZoneStatus({ assessment, onRefresh }) {
  return (
    <View style={styles.row}>
      <View style={styles.notice}>
        <Notice {...(assessment ? describeAssessment(assessment) : LOCATING_NOTICE)} />
      </View>
      {assessment ? (
        <IconButton icon="refresh" label="Check location again" onPress={onRefresh} />
      ) : (
        <ActivityIndicator aria-hidden style={styles.spinner} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  notice: { flex: 1 },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
