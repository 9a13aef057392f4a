import { useNavigation, useRoute } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import { resolveItemRoute } from './itemRoutes';
import { SiteSwitchContext } from './siteSwitchContext';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';

const MORE_TAB_ROUTE = { name: 'Main', params: { screen: 'More' } };

/**
 * Returns `openItem(item, itemSite)`. Detail screens use the selected site, so it switches to
 * `itemSite`. Leaving the list restores the original site, so that the next check-in is not
 * recorded at `itemSite`.
 */
export function useReviewNavigation() {
  const navigation = useNavigation();
  const { feedback } = useStores();
  const { site } = useSession();
  const { sendReadRequest } = useServerWrite();
  const switchSiteAndOpen = useContext(SiteSwitchContext);
  const originalSiteId = useRoute().params?.originalSiteId ?? site.id;

  useEffect(() => {
    if (originalSiteId === site.id) return undefined;
    return navigation.addListener('beforeRemove', () =>
      switchSiteAndOpen(originalSiteId, [MORE_TAB_ROUTE])
    );
  }, [navigation, switchSiteAndOpen, originalSiteId, site.id]);

  const [openItem] = useCommand(async (item, itemSite) => {
    const { name, params } = await sendReadRequest((client) => resolveItemRoute(client, item));
    if (itemSite.id === site.id) {
      navigation.navigate(name, params);
      return;
    }
    switchSiteAndOpen(itemSite.id, [
      MORE_TAB_ROUTE,
      { name: 'ReviewList', params: { originalSiteId } },
      { name, params },
    ]);
    feedback.showMessage(`Showing ${itemSite.name}`);
  });
  return openItem;
}
