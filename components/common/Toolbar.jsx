import { StyleSheet, View } from 'react-native';

import { contentStyles } from './contentStyles';
import { spacing } from '../../theme';

/** A fixed container above a scrolling list, for search fields and segmented controls. */
export default function Toolbar({ children }) {
  return <View style={[contentStyles.column, styles.toolbar]}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { paddingBottom: spacing.tiny },
});
