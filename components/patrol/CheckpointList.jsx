import { StyleSheet } from 'react-native';

import CheckpointRow from './CheckpointRow';
import { radii, spacing } from '../../theme';
import Card from '../common/Card';

/** @param {(checkpoint: object) => void} [props.onPressCheckpoint] */
export default function CheckpointList({ session, onPressCheckpoint }) {
  return (
    <Card style={styles.card}>
      {session.checkpoints.map(({ id }, index) => (
        <CheckpointRow key={id} session={session} index={index} onPress={onPressCheckpoint} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
    borderRadius: radii.panel,
  },
});
