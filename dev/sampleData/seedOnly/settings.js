import { ACCESS_RECEIVER_URL } from '../../localServer/accessReceiver.js';
import { drawPng } from '../photos.js';

/** An archway. */
function getLogoColor(x, y) {
  const distance = y < 0.5 ? Math.hypot(x - 0.5, y - 0.5) : Math.abs(x - 0.5);
  const isArch = distance > 0.14 && distance < 0.28 && y < 0.8;
  return isArch ? [255, 255, 255] : [30, 41, 89];
}

/** @param admin The API session of an organisation admin. */
export async function seedOrganisation(admin) {
  await admin.patch('/organisation', { name: 'Northgate Security' });
  const formData = new FormData();
  formData.append('file', new Blob([drawPng(256, 256, getLogoColor)]), 'logo.png');
  await admin.post('/organisation/logo', formData);
}

/** Sets the retention periods, and an access-control link unless the site has one. */
export async function seedSiteSettings({ site, admin }) {
  const path = `/sites/${site.id}`;
  await admin.patch(`${path}/retention`, { visitorRetentionDays: 365, selfieRetentionDays: 90 });
  if (!site.accessControlRef) await admin.patch(path, { accessControlRef: ACCESS_RECEIVER_URL });
}
