import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import { ListContext } from '../contexts/listDetailContexts';

/**
 * A useFocusEffect that also runs in a list whose detail pane has the focus. It then runs again
 * whenever the pane changes its screen, for example after a save.
 *
 * @param {() => (void | (() => void))} effect Memoized by the caller.
 */
export function useVisibleEffect(effect) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const { listKey, focusedPaneKey } = useContext(ListContext);

  useFocusEffect(effect);

  useEffect(() => {
    if (!focusedPaneKey) return undefined;
    const { routes, index } = navigation.getState();
    const isSelectedTab = routes[index].key === key;
    return key === listKey || isSelectedTab ? effect() : undefined;
  }, [effect, navigation, key, listKey, focusedPaneKey]);
}
