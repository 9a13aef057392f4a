import { useEffect, useState } from 'react';

import { useServices } from '../contexts/storesContext';

/** The device's own report. Unlike `useIsOnline`, it stays current while no requests are made. */
export function useHasNetwork() {
  const { connectivity } = useServices();
  const [hasNetwork, setHasNetwork] = useState(true);
  useEffect(() => connectivity.subscribeToConnection(setHasNetwork), [connectivity]);
  return hasNetwork;
}
