import { useContext, useMemo, useState } from 'react';

import { StoresContext } from './storesContext';
import { bindStoresToSession } from '../stores/sessionScope';

/** Gives `children` stores that are bound to the user and site at mount. Remount it with a `key`. */
export default function SessionScope({ children }) {
  const parentValue = useContext(StoresContext);
  const [stores] = useState(() => bindStoresToSession(parentValue.stores));
  const value = useMemo(() => ({ ...parentValue, stores }), [parentValue, stores]);
  return <StoresContext value={value}>{children}</StoresContext>;
}
