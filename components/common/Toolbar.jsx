import { StyleSheet, View } from 'react-native';

import { contentStyles } from './contentStyles';
import { spacing } from '../../theme';

/** Search fields and segmented controls that stay above a scrolling list. */
export default function Toolbar({ children }) {
  return <View style={[contentStyles.column, styles.toolbar]}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { paddingBottom: spacing.tiny },
});
