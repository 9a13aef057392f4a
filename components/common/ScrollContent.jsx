import { ScrollView, StyleSheet } from 'react-native';

import { contentStyles } from './contentStyles';
import { useRefreshControl } from './useRefreshControl';

/**
 * @param {() => Promise<void>} [props.onRefresh] Enables pull-to-refresh.
 * @param {boolean} [props.isFullWidth]
 * @param {boolean} [props.isFullHeight] Lets a child with `flexGrow` take the remaining height.
 */
export default function ScrollContent({
  ref,
  onRefresh,
  isFullWidth = false,
  isFullHeight = false,
  children,
}) {
  return (
    <ScrollView
      ref={ref}
      contentContainerStyle={[
        contentStyles.column,
        isFullWidth && contentStyles.fullWidth,
        isFullHeight && styles.fullHeight,
      ]}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fullHeight: { flexGrow: 1 },
});
