import { useRoute } from '@react-navigation/native';

import { useSession, useViewedSite } from '../../hooks/useSession';

// These screens name the site in their content, cover several sites, or belong to none.
const SCREENS_WITHOUT_CAPTION = new Set([
  'Account',
  'AlertDetail',
  'Alerts',
  'ChangePassword',
  'DailyReportDetail',
  'DailyReports',
  'DeviceDetail',
  'DeviceName',
  'Devices',
  'EditVideo',
  'Emergency',
  'EraseName',
  'Help',
  'Home',
  'ManageVideos',
  'Organisation',
  'OrganisationName',
  'PendingChanges',
  'Reports',
  'ResetPassword',
  'ReviewList',
  'SetPin',
  'SiteForm',
  'Sites',
  'SiteStatuses',
  'Staff',
  'StaffDetail',
  'StaffForm',
  'TimezonePicker',
  'VideoPlayer',
]);

/** The name of the site that the screen acts on. Undefined for a user who has only one site. */
export function useSiteCaption() {
  const { name } = useRoute();
  const { site, sites } = useSession();
  const viewedSite = useViewedSite();
  if (SCREENS_WITHOUT_CAPTION.has(name)) return viewedSite?.name;
  return sites.length > 1 ? site?.name : undefined;
}
