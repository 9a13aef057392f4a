import { useFocusEffect, useRoute } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import EmptyState from '../components/common/EmptyState';
import Screen from '../components/common/Screen';
import ScrollContent from '../components/common/ScrollContent';
import SessionScope from '../contexts/SessionScope';
import { useStores } from '../contexts/storesContext';
import { useSession } from '../hooks/useSession';

function getViewedSiteId(route, defaultSiteId) {
  const { viewedSiteId = defaultSiteId } = route.params ?? {};
  return viewedSiteId;
}

/**
 * Wraps each screen of the root stack. A screen that is opened with the parameter `viewedSiteId`
 * reads and writes that site, while the selected site stays as it is. Null means the selected site.
 * A screen without the parameter inherits the value of the screen that had the focus before it.
 */
export default function ViewedSiteScope({ children }) {
  const route = useRoute();
  const { sync } = useStores();
  const { sites } = useSession();
  // State, because `popTo` replaces the parameters of an open screen.
  const [initialSiteId] = useState(() => getViewedSiteId(route, sync.getViewedSiteId()));
  const viewedSiteId = getViewedSiteId(route, initialSiteId);
  const isMember = sites.some(({ id }) => id === viewedSiteId);

  useFocusEffect(
    useCallback(
      () => sync.setViewedSiteId(isMember ? viewedSiteId : null),
      [sync, isMember, viewedSiteId]
    )
  );

  if (!viewedSiteId) return children;
  if (!isMember) {
    return (
      <Screen title="Not your site">
        <ScrollContent>
          <EmptyState
            title="This is no longer one of your sites"
            hint="An administrator can add you to it again."
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <SessionScope key={viewedSiteId} viewedSiteId={viewedSiteId}>
      {children}
    </SessionScope>
  );
}
