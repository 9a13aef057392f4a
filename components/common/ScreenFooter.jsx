import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentStyles } from './contentStyles';
import { colors } from '../../theme';

/** Fixes `children` at the bottom of a Screen, above the keyboard. */
export default function ScreenFooter({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.footer}>
      <View style={contentStyles.column}>{children}</View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { backgroundColor: colors.page },
});
