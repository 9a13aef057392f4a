import { StyleSheet } from 'react-native';

import AppText from './AppText';
import { colors, spacing } from '../../theme';

export default function FieldError({ message }) {
  if (!message) return null;
  return (
    <AppText
      variant="secondary"
      color={colors.error}
      role="alert"
      aria-live="polite"
      style={styles.error}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: spacing.tiny, paddingHorizontal: spacing.tiny },
});
