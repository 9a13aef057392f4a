import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import { colors, radii, spacing } from '../../theme';

// Paper's padding above the content, and a margin around the dialog.
const RESERVED_HEIGHT = 56;

/**
 * A dialog that is visible while mounted, centered above the keyboard. Its text scrolls, and
 * `children` are fixed. `children` render outside the navigation and form contexts.
 *
 * @param {string} props.title
 * @param {string} [props.highlight] Emphasized text, such as a fee.
 * @param {string} [props.message]
 * @param {React.ReactNode} [props.details] Scrolls with `message`.
 * @param {boolean} [props.hasInput] Disables dismissal by a backdrop press, which is often meant to
 *   dismiss only the keyboard.
 * @param {() => void} props.onClose
 */
export default function DialogFrame({
  title,
  highlight,
  message,
  details,
  hasInput = false,
  onClose,
  children,
}) {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const maxHeight = height - insets.top - insets.bottom - keyboardHeight - RESERVED_HEIGHT;

  return (
    <Portal>
      <Dialog
        visible
        dismissable={!hasInput}
        dismissableBackButton
        onDismiss={onClose}
        style={[styles.dialog, { marginBottom: keyboardHeight }]}>
        <View
          role="alertdialog"
          aria-label={title}
          aria-modal
          style={[styles.content, { maxHeight }]}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
            <AppText variant="section" role="heading" numberOfLines={4}>
              {title}
            </AppText>
            {Boolean(highlight) && (
              <AppText variant="section" color={colors.primary}>
                {highlight}
              </AppText>
            )}
            {Boolean(message) && <AppText color={colors.muted}>{message}</AppText>}
            {details}
          </ScrollView>
          {children}
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 420,
    marginTop: 0,
    borderRadius: radii.card,
  },
  content: { gap: spacing.gap, paddingHorizontal: spacing.section, paddingBottom: spacing.section },
  text: { gap: spacing.gap, paddingBottom: spacing.tiny },
});
