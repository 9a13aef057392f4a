import { ScrollView } from 'react-native';

import { contentStyles } from './contentStyles';
import { useRefreshControl } from './useRefreshControl';

/**
 * @param {() => Promise<void>} [props.onRefresh] Enables pull-to-refresh.
 * @param {boolean} [props.isFullWidth]
 */
export default function ScrollContent({ onRefresh, isFullWidth = false, children }) {
  return (
    <ScrollView
      contentContainerStyle={[contentStyles.column, isFullWidth && contentStyles.fullWidth]}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}>
      {children}
    </ScrollView>
  );
}
