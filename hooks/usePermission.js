import { useEffect, useState } from 'react';

import { useServices } from '../contexts/storesContext';

/**
 * Requests the permission `name` on mount, and checks it again on each foreground event.
 *
 * @param {'camera' | 'location' | 'notifications'} name
 * @returns {'unknown' | 'granted' | 'denied'}
 */
export function usePermission(name) {
  const { permissions, appLifecycle } = useServices();
  const [status, setStatus] = useState('unknown');

  useEffect(() => {
    async function applyResult(resultPromise) {
      const isGranted = await resultPromise.catch(() => false);
      setStatus(isGranted ? 'granted' : 'denied');
    }
    applyResult(permissions.requestPermission(name));
    // Android's prompt itself causes a foreground event, so another request here would loop.
    return appLifecycle.subscribeToForeground(() =>
      applyResult(permissions.isPermissionGranted(name))
    );
  }, [permissions, appLifecycle, name]);

  return status;
}
