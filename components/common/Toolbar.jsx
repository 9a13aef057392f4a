import { StyleSheet, View } from 'react-native';

import { contentStyles } from './contentStyles';
import { spacing } from '../../theme';

/**
 * A fixed container above a scrolling list, for search fields and segmented controls.
 *
 * @param {boolean} [props.isFullWidth]
 */
export default function Toolbar({ isFullWidth = false, children }) {
  return (
    <View style={[contentStyles.column, isFullWidth && contentStyles.fullWidth, styles.toolbar]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingBottom: spacing.tiny },
});
