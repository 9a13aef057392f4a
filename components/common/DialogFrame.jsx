import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Dialog, Portal } from 'react-native-paper';

import AppText from './AppText';
import { colors, radii, spacing } from '../../theme';

/**
 * A dialog that is open while it is mounted, centred above the keyboard. Its children render
 * outside the navigator and any form context.
 *
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {() => void} props.onClose
 */
export default function DialogFrame({ title, message, onClose, children }) {
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <Portal>
      <Dialog visible onDismiss={onClose} style={[styles.dialog, { marginBottom: keyboardHeight }]}>
        <ScrollView keyboardShouldPersistTaps="handled">
          <View role="alertdialog" aria-label={title} aria-modal style={styles.content}>
            <AppText variant="section" role="heading">
              {title}
            </AppText>
            {Boolean(message) && <AppText color={colors.muted}>{message}</AppText>}
            {children}
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    flexShrink: 1,
    width: '90%',
    maxWidth: 420,
    borderRadius: radii.card,
  },
  content: {
    gap: spacing.gutter,
    paddingHorizontal: spacing.section,
    paddingBottom: spacing.section,
  },
});
