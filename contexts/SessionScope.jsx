import { useContext, useMemo, useState } from 'react';

import { StoresContext } from './storesContext';
import { bindStoresToSession, bindStoresToSite } from '../stores/sessionScope';

/**
 * Gives `children` stores that are bound to the user and site at mount. Remount it with a `key`.
 *
 * @param {string} [props.viewedSiteId] Replaces the selected site.
 */
export default function SessionScope({ viewedSiteId, children }) {
  const parentValue = useContext(StoresContext);
  const [stores] = useState(() =>
    bindStoresToSession(
      viewedSiteId ? bindStoresToSite(parentValue.stores, viewedSiteId) : parentValue.stores
    )
  );
  const value = useMemo(() => ({ ...parentValue, stores }), [parentValue, stores]);
  return <StoresContext value={value}>{children}</StoresContext>;
}
