import { selectInterruptingAlerts } from './alertRules';
import { useAlerts, useAlertViewer } from '../../hooks/useAlerts';
import { useInputDelay } from '../../hooks/useInputDelay';

/** Returns the alerts that show over the screen, most urgent first. */
export function useInterruptingAlerts() {
  const { openAlerts } = useAlerts();
  const viewer = useAlertViewer();
  return viewer.user ? selectInterruptingAlerts(openAlerts, viewer) : [];
}

/** True for a moment after the banner appears, changes or disappears, which shifts the screen. */
export function useBannerInputDelay() {
  const bannerKey = useInterruptingAlerts()[0]?.id ?? 'none';
  return useInputDelay(bannerKey, bannerKey);
}
