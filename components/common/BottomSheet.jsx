import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import IconButton from './IconButton';
import { contentStyles } from './contentStyles';
import { colors, radii, sizes, spacing } from '../../theme';

/**
 * A modal sheet, visible while mounted. `children` render outside the navigation and form contexts.
 *
 * @param {string} props.title
 * @param {() => void} props.onClose
 * @param {React.ReactNode} [props.footer]
 */
export default function BottomSheet({ title, onClose, footer, children }) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // Not percentages: on iOS, Paper applies `width` and the maximums to two different views.
  const sheetSize = {
    width: Math.min(width, sizes.maxContentWidth),
    maxHeight: height - insets.top - spacing.section,
    paddingBottom: insets.bottom,
  };

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        style={styles.modal}
        contentContainerStyle={[styles.sheet, sheetSize]}>
        <View style={styles.header}>
          <AppText variant="section" role="heading">
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView contentContainerStyle={contentStyles.column}>{children}</ScrollView>
        {footer && <View style={contentStyles.column}>{footer}</View>}
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    alignSelf: 'center',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.small,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.tiny,
  },
});
