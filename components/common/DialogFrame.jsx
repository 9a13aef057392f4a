import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import { colors, radii, spacing } from '../../theme';

// Paper's padding above the content, and a margin around the dialog.
const RESERVED_HEIGHT = 56;

/**
 * A dialog that is open while it is mounted, centred above the keyboard. Its text scrolls, and its
 * children stay in view. They render outside the navigator and any form context.
 *
 * @param {string} props.title
 * @param {string} [props.highlight] The one fact that must not be missed, such as a fee.
 * @param {string} [props.message]
 * @param {React.ReactNode} [props.details] Scrolls with the message.
 * @param {boolean} [props.hasInput] A press outside, which often only means to hide the keyboard,
 *   then does not close it.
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
