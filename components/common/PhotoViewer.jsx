import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import AppText from './AppText';
import IconButton from './IconButton';
import PhotoImage from './PhotoImage';
import ZoomableView from './ZoomableView';
import { colors, sizes, spacing } from '../../theme';

/**
 * Renders `photos[index]` full screen while mounted.
 *
 * @param {{path: string, label: string}[]} props.photos
 * @param {number} props.index
 * @param {(index: number) => void} props.onChangeIndex
 * @param {() => void} props.onClose
 */
export default function PhotoViewer({ photos, index, onChangeIndex, onClose }) {
  const { path, label } = photos[index];

  function moveIndex(offset) {
    if (photos[index + offset]) onChangeIndex(index + offset);
  }

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        style={styles.modal}
        contentContainerStyle={styles.surface}>
        <StatusBar style="light" />
        <SafeAreaView style={styles.viewer}>
          <View style={styles.bar}>
            <AppText
              variant="screenTitle"
              role="heading"
              color={colors.onPrimary}
              style={styles.title}>
              {label}
            </AppText>
            <IconButton icon="close" label="Close" color={colors.onPrimary} onPress={onClose} />
          </View>
          <ZoomableView key={path} onSwipe={moveIndex}>
            <PhotoImage path={path} label={`${label}, full screen`} />
          </ZoomableView>
          {photos.length > 1 && (
            <View style={styles.bar}>
              <IconButton
                icon="chevron-back"
                label="Previous photo"
                color={colors.onPrimary}
                disabled={index === 0}
                onPress={() => moveIndex(-1)}
              />
              <IconButton
                icon="chevron-forward"
                label="Next photo"
                color={colors.onPrimary}
                disabled={index === photos.length - 1}
                onPress={() => moveIndex(1)}
              />
            </View>
          )}
        </SafeAreaView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  // On iOS, Paper applies `flex` only to the outer of the surface's two views.
  surface: { height: '100%' },
  viewer: { flex: 1, backgroundColor: colors.text },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.header,
    paddingHorizontal: spacing.tiny,
  },
  title: { paddingLeft: spacing.gap },
});
