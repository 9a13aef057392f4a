import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useStore } from 'zustand';

import ActionButton from './ActionButton';
import AppText from './AppText';
import ButtonRow from './ButtonRow';
import { useStores } from '../../contexts/storesContext';
import { colors, radii, spacing } from '../../theme';

/** Shows the request of `feedback.requestConfirmation`. App mounts it once. */
export default function ConfirmDialog() {
  const { feedback } = useStores();
  const confirmation = useStore(feedback, (state) => state.confirmation);

  useEffect(() => {
    if (confirmation) Keyboard.dismiss();
  }, [confirmation]);

  if (!confirmation) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;
  const cancelRequest = () => feedback.answerConfirmation(false);

  return (
    <Portal>
      <Dialog visible onDismiss={cancelRequest} style={styles.dialog}>
        <ScrollView>
          <View role="alertdialog" aria-label={title} aria-modal style={styles.content}>
            <AppText variant="section" role="heading">
              {title}
            </AppText>
            {Boolean(message) && <AppText color={colors.muted}>{message}</AppText>}
            <ButtonRow>
              <ActionButton label={cancelLabel} variant="secondary" onPress={cancelRequest} />
              <ActionButton
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                onPress={() => feedback.answerConfirmation(true)}
              />
            </ButtonRow>
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 420,
    maxHeight: '90%',
    borderRadius: radii.card,
  },
  content: {
    gap: spacing.gutter,
    paddingHorizontal: spacing.section,
    paddingBottom: spacing.section,
  },
});
