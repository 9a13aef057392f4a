import { useStore } from 'zustand';

import { useStores } from '../contexts/storesContext';
import { selectLastSession, selectSite } from '../stores/sessionStore';
import { formatTimestamp, getLocalDate } from '../utils/dates';

/** Returns `{openAlerts, deviceSosIds, deviceAcknowledgements}`. */
export function useAlerts() {
  return useStore(useStores().alerts);
}

/** Like useSession, but a locked device has the `user` and sites of its last user. */
export function useLastSession() {
  const state = useStore(useStores().session);
  const lastSession = selectLastSession(state);
  const { user, sites } = lastSession;
  return { user, sites, site: selectSite(lastSession), isLocked: !state.user };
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
