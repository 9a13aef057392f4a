import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentStyles } from './contentStyles';
import { colors } from '../../theme';

/**
 * Fixes `children` at the bottom of a Screen, above the keyboard.
 *
 * @param {boolean} [props.isInSecondColumn] For a screen with two columns.
 */
export default function ScreenFooter({ isInSecondColumn = false, children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.footer}>
      <View style={[contentStyles.column, isInSecondColumn && styles.secondColumn]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { backgroundColor: colors.page },
  secondColumn: { alignSelf: 'flex-end', maxWidth: '50%' },
});
