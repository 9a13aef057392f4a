import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import EmptyPane from './EmptyPane';
import { findListDefinition } from './listDefinitions';
import { useIsTablet } from '../components/common/useIsTablet';
import { ListContext, PaneIndexContext } from '../contexts/listDetailContexts';
import { colors, sizes } from '../theme';

/**
 * Renders the screen of `route` and, if it is a list, its detail pane on a tablet. In a window that
 * has become too narrow for both, an open pane covers the list.
 *
 * @param {object[]} props.paneDescriptors The pane's screens. The last one is visible.
 * @param {?string} props.focusedPaneKey The focused route's key, if that route is in this pane.
 */
export default function ListDetailView({ route, paneDescriptors, focusedPaneKey, children }) {
  const insets = useSafeAreaInsets();
  const definition = findListDefinition(route);
  const isSplit = useIsTablet() && Boolean(definition);
  const selectedRoute = paneDescriptors[0]?.route;
  const list = useMemo(
    () => ({ listKey: route.key, selectedRoute, focusedPaneKey }),
    [route.key, selectedRoute, focusedPaneKey]
  );
  // The tab bar keeps the full width, so MainTabs sets the width of its list.
  const hasTabBar = route.name === 'Main';
  const sidePaneStyle = [styles.sidePane, hasTabBar && { bottom: sizes.tabBar + insets.bottom }];

  return (
    <View style={styles.fill}>
      <View
        style={[
          styles.fill,
          isSplit && !hasTabBar && styles.list,
          !isSplit && selectedRoute && styles.hidden,
        ]}>
        <ListContext value={list}>{children}</ListContext>
      </View>
      {(isSplit || selectedRoute) && (
        <View style={isSplit ? sidePaneStyle : styles.fill}>
          {!selectedRoute && <EmptyPane {...definition.emptyState} />}
          {paneDescriptors.map((descriptor, index) => (
            <View
              key={descriptor.route.key}
              style={index === paneDescriptors.length - 1 ? styles.fill : styles.hidden}>
              <PaneIndexContext value={isSplit ? index : null}>
                {descriptor.render()}
              </PaneIndexContext>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  list: { width: sizes.listWidth },
  sidePane: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: sizes.listWidth,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
});
