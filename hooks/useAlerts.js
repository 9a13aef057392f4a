import { useStore } from 'zustand';

import { useLastSession } from './useSession';
import { useStores } from '../contexts/storesContext';
import { formatTimestamp, getLocalDate } from '../utils/dates';

/** Returns `{openAlerts, deviceSosIds, deviceAcknowledgements}`. */
export function useAlerts() {
  return useStore(useStores().alerts);
}

/** Returns the Viewer of components/alerts/alertRules.js. */
export function useAlertViewer() {
  const { user, isLocked } = useLastSession();
  const { deviceSosIds, deviceAcknowledgements } = useAlerts();
  const deviceRollCallIds = useStore(useStores().rollCalls, (state) => state.startedIds);
  return { user, isLocked, deviceSosIds, deviceAcknowledgements, deviceRollCallIds };
}

/** Returns a timestamp formatter for the alert's site, which need not be the selected one. */
export function useAlertTimeFormatter({ siteId }) {
  const { clock } = useStores();
  const timezone = useLastSession().sites.find(({ id }) => id === siteId)?.timezone;
  return (timestamp) =>
    formatTimestamp(timestamp, timezone, getLocalDate(clock.getTimestamp(), timezone));
}
