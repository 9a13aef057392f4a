import { StyleSheet, View } from 'react-native';

import { useIsTablet } from './useIsTablet';

/**
 * Shows `sidePane` beside its children on a tablet, and only its children on a phone.
 *
 * @param {React.ReactNode} props.sidePane
 * @param {number} [props.sideWidthRatio] The side pane's width, relative to that of the children.
 */
export default function SplitView({ sidePane, sideWidthRatio = 1, children }) {
  const isTablet = useIsTablet();

  return (
    <View style={styles.panes}>
      <View style={styles.mainPane}>{children}</View>
      {isTablet && <View style={{ flex: sideWidthRatio }}>{sidePane}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  mainPane: { flex: 1 },
});
