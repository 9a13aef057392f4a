import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { useStores } from '../../contexts/storesContext';
import { radii, sizes, spacing } from '../../theme';

const MESSAGE_DURATION_MS = 3000;
const WARNING_DURATION_MS = 8000;

/** Shows the messages of the feedback store above the main action. Presses pass through it. */
export default function AppSnackbar() {
  const { feedback } = useStores();
  const message = useStore(feedback, (state) => state.message);
  if (!message) return null;

  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Snackbar
        key={message.text}
        visible
        pointerEvents="none"
        duration={message.isWarning ? WARNING_DURATION_MS : MESSAGE_DURATION_MS}
        onDismiss={feedback.dismissMessage}
        wrapperStyle={styles.wrapper}
        contentStyle={styles.content}
        style={styles.snackbar}>
        {message.text}
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: sizes.tabBar, alignSelf: 'center', maxWidth: sizes.maxContentWidth },
  snackbar: {
    marginHorizontal: spacing.gutter,
    borderRadius: radii.control,
    pointerEvents: 'none',
  },
  content: { pointerEvents: 'none' },
});
