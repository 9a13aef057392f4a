import { useEffect, useMemo, useState } from 'react';

import { StoresContext } from './storesContext';
import { createStores } from '../stores/createStores';
import { startDeviceReporter } from '../stores/deviceReporter';
import { startPatrolReminders } from '../stores/patrolReminders';

export default function StoresProvider({ services, children }) {
  const [stores] = useState(() => createStores(services));
  const [loadStatus, setLoadStatus] = useState('loading');

  useEffect(() => {
    if (loadStatus !== 'loading') return;
    stores.loadStores().then(
      () => setLoadStatus('loaded'),
      () => setLoadStatus('failed')
    );
  }, [stores, loadStatus]);

  useEffect(
    () => (loadStatus === 'loaded' ? stores.sync.startSync() : undefined),
    [stores, loadStatus]
  );

  useEffect(
    () => (loadStatus === 'loaded' ? startDeviceReporter(services, stores) : undefined),
    [services, stores, loadStatus]
  );

  useEffect(
    () => (loadStatus === 'loaded' ? startPatrolReminders(services, stores) : undefined),
    [services, stores, loadStatus]
  );

  const value = useMemo(
    () => ({ services, stores, loadStatus, retryLoad: () => setLoadStatus('loading') }),
    [services, stores, loadStatus]
  );

  return <StoresContext value={value}>{children}</StoresContext>;
}
