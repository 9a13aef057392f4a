import { drawPng, uploadPhoto } from './photos.js';
import { addMinutesToNow } from './time.js';
import { buildPosition, buildTimeEntry } from './timeEntryBuilders.js';

// Role, kind, minutes from now, metres from the site's centre, other fields.
const SAMPLE_ENTRIES = [
  // A missing clock-out, which makes the shift exceed its maximum.
  ['admin', 'in', -4680, 18],
  ['admin', 'out', -3347, 420, { overrideReason: 'On my way in', leftAt: addMinutesToNow(-4200) }],
  ['guard', 'in', -1805, 24],
  ['guard', 'out', -1310, 640, { overrideReason: 'Walked the cashier to the bank' }],
  ['guard', 'in', -360, 31],
  ['supervisor', 'in', 0, 58],
];

const SAMPLE_STAFFING_RULE = {
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  startTime: '07:00',
  endTime: '19:00',
  guardCount: 2,
};

/** The head and shoulders of a person in a cap. */
export function getSelfieColor(x, y) {
  const uniformColor = [30, 41, 89];
  if (Math.hypot(x - 0.5, (y - 0.42) * 1.1) < 0.22)
    return y < 0.34 ? uniformColor : [190, 140, 105];
  return Math.hypot(x - 0.5, (y - 1.02) * 1.2) < 0.46 ? uniformColor : [205, 215, 230];
}

export async function seedTimeEntries(staffedSite) {
  const { site, supervisor } = staffedSite;
  // The samples would not alternate with entries that already exist.
  const { items } = await supervisor.get('/time-entries', { params: { siteId: site.id } });
  if (items.length > 0) return;

  await supervisor.post('/staffing-rules', { siteId: site.id, ...SAMPLE_STAFFING_RULE });
  const selfie = drawPng(300, 400, getSelfieColor);
  for (const [role, kind, minuteCount, distanceM, otherFields] of SAMPLE_ENTRIES) {
    const user = staffedSite[role];
    const fields = {
      at: addMinutesToNow(minuteCount),
      ...buildPosition(site, distanceM),
      ...otherFields,
    };
    const { id } = await user.post('/time-entries', buildTimeEntry(site, kind, fields));
    await uploadPhoto(user, { timeEntryId: id }, selfie);
  }
}
