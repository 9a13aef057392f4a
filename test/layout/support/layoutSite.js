import { MAX_LINE_LENGTH } from '@gatebook/domain/limits';
import { randomUUID } from 'node:crypto';

import {
  createStaffedSite,
  createUniqueName,
  openApiSession,
} from '../../../dev/localServer/apiSession';
import { seedSampleData } from '../../../dev/sampleData';
import { buildDailyReport, getSiteDate } from '../../../dev/sampleData/dailyReports';
import * as samplePhotos from '../../../dev/sampleData/photos';
import { addMinutesToNow } from '../../../dev/sampleData/time';
import { buildBooking, SAMPLE_CAR } from '../../../dev/sampleData/visitBuilders';
import { buildCreateTimeEntryAction } from '../../../offline/timeEntryActions';
import { SAMPLE_PNG } from '../../support/fakePhotos';
import { sharedServer } from '../../support/testServers';

/** The name of an entry of the sample watchlist. The site has a booking for it. */
export const WATCHLISTED_NAME = 'Victor Crane';

const FREE_TEXT_FIELD_PATTERN = /(name|company|purpose|destination|colour|reason|locationText)$/i;

/** Extends `text` to the maximum length of a field, with one word that is wider than a phone. */
export function padText(text) {
  return `${text} `.padEnd(MAX_LINE_LENGTH, text.replaceAll(' ', ''));
}

function padFreeTextFields(body = {}) {
  if (body instanceof FormData) return body;
  return JSON.parse(JSON.stringify(body), (field, value) =>
    typeof value === 'string' && FREE_TEXT_FIELD_PATTERN.test(field) ? padText(value) : value
  );
}

/** Wraps an API session so that the records it creates have text of the maximum length. */
function addTextPadding(user) {
  return { ...user, post: (path, body) => user.post(path, padFreeTextFields(body)) };
}

async function seedPaddedSampleData({ site, ...staff }) {
  const [guard, supervisor, admin] = [staff.guard, staff.supervisor, staff.admin].map(
    addTextPadding
  );
  // Drawing the full-size sample photos takes several seconds under Jest.
  jest.spyOn(samplePhotos, 'drawPng').mockReturnValue(SAMPLE_PNG);
  await seedSampleData({ site, guard, supervisor, admin });
  await guard.post('/visits', buildBooking(site, WATCHLISTED_NAME, { vehicle: SAMPLE_CAR }));
  // Gives yesterday's sample report a replaced text.
  await guard.post('/daily-reports', buildDailyReport(site, { date: getSiteDate(site, -1) }));
}

/** A stored PendingAction. It shows OfflineBanner, which reduces the height of every screen. */
function buildRejectedAction(site, user) {
  const createdAt = addMinutesToNow(-5);
  return {
    ...buildCreateTimeEntryAction(randomUUID(), { kind: 'out', at: createdAt }),
    id: randomUUID(),
    formatVersion: 1,
    sequence: 1,
    createdAt,
    userId: user.id,
    userName: user.displayName,
    siteId: site.id,
    status: 'rejected',
    attempts: 1,
    lastError: {
      code: 'override_reason_required',
      field: 'overrideReason',
      message: 'Enter the reason',
    },
  };
}

/**
 * Creates a site with the sample data, and returns `{site, user, rejectedAction}`. The user is the
 * guard who owns the sample records, promoted to admin so that every screen is available.
 */
export async function createLayoutSite() {
  const staffedSite = await createStaffedSite(sharedServer.baseUrl, {
    name: padText(createUniqueName('Harbour Tower')),
  });
  await seedPaddedSampleData(staffedSite);

  const { site, guard, admin } = staffedSite;
  const displayName = padText(guard.displayName);
  await admin.patch(`/users/${guard.id}`, { role: 'admin', displayName });
  const user = await openApiSession(sharedServer.baseUrl, guard.email);
  return { site, user, rejectedAction: buildRejectedAction(site, user) };
}
