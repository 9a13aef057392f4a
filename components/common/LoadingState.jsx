import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { spacing } from '../../theme';

export default function LoadingState() {
  return <ActivityIndicator aria-label="Loading" style={styles.indicator} />;
}

const styles = StyleSheet.create({
  indicator: { padding: spacing.section },
});
