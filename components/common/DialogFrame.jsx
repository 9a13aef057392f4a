import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import { colors, radii, spacing } from '../../theme';

const MAX_WIDTH = 420;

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
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const safeAreaHeight = height - insets.top - insets.bottom;
  const keyboardOverlap = Math.max(keyboardHeight - insets.bottom, 0);
  // Not percentages: on iOS, Paper applies `width` and the maximums to two different views.
  const dialogSize = {
    width: Math.min(width - 2 * spacing.gutter, MAX_WIDTH),
    maxHeight: safeAreaHeight - keyboardOverlap - 2 * spacing.gutter,
    marginBottom: keyboardOverlap,
  };

  return (
    <Portal>
      <Dialog
        visible
        dismissable={!hasInput}
        dismissableBackButton
        onDismiss={onClose}
        style={[styles.dialog, dialogSize]}>
        <View role="alertdialog" aria-label={title} aria-modal style={styles.content}>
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
    marginTop: 0,
    marginHorizontal: 0,
    borderRadius: radii.card,
  },
  content: {
    flexShrink: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.section,
    paddingBottom: spacing.section,
  },
  text: { gap: spacing.gap, paddingBottom: spacing.tiny },
});
