import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../theme';

export default function LaunchScreen({ children }) {
  return (
    <LinearGradient colors={colors.launchGradient} style={styles.screen}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.section,
    padding: spacing.section,
  },
});
