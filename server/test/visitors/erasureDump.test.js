import { normalizeSearchText } from '@gatebook/domain/search';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import { test as linkedSiteTest } from '../support/linkedSiteTest.js';
import { createRollCall } from '../support/rollCallFixtures.js';
import { database } from '../support/testServer.js';
import {
  buildWalkIn,
  createBooking,
  createWalkIn,
  eraseVisitor,
  postBookingFile,
} from '../support/visitFixtures.js';
import { buildNameHit, createDenial, createWatchlistEntry } from '../support/watchlistFixtures.js';

const IMPORT_FILE = `Name,Phone,Email,Company,Plate,Vehicle type,Host,Purpose,Destination,Date,Time
Żaneta Quéllmark,012-827 3641,zq@wyrmpost.example,Vostrel Freight,IMP 7001,Van,Priya,Audit,Lobby,2027-03-04,09:30`;

const EDITED_FIELDS = {
  fullName: 'Żaneta Øxenholm',
  phone: '019-463 9052',
  email: 'zo@kelpmail.example',
  company: 'Jurvik Marine',
};

const PERSONAL_VALUES = [
  ...['Żaneta', 'Quéllmark', 'Øxenholm', 'Vostrel', 'Jurvik'],
  ...['12-827 3641', '19-463 9052', 'wyrmpost', 'kelpmail'],
  ...['IMP 7001', 'DLT 7002', 'OLD 7003', 'NEW 7004', 'RFS 7005'],
];

function buildCar(plate) {
  return { plate, type: 'car' };
}

function createRollCallWithVisitor(guard, visitor) {
  const people = [{ id: visitor.id, kind: 'visitor', fullName: visitor.fullName }];
  return createRollCall(guard, { people });
}

async function importBooking(guard) {
  await getSuccessBody(postBookingFile(guard, IMPORT_FILE));
  const { items } = await getSuccessBody(guard.get('/visits', { siteId: guard.siteIds[0] }));
  return items[0];
}

/** Creates a visitor with current and previous personal values in every table that stores any. */
async function createVisitorRecords({ guard, supervisor, receiver }) {
  const booking = await importBooking(guard);
  const { visitorId } = booking;
  const visitor = { id: visitorId, ...EDITED_FIELDS };
  await getSuccessBody(guard.patch(`/visitors/${visitorId}`, EDITED_FIELDS));

  const deletedVisit = await createBooking(guard, { visitor, vehicle: buildCar('DLT 7002') });
  await getSuccessBody(guard.delete(`/visits/${deletedVisit.id}`));

  const deletedEntry = await createWatchlistEntry(supervisor, { fullName: 'Quellmark, Zaneta' });
  await getSuccessBody(supervisor.delete(`/watchlist-entries/${deletedEntry.id}`));
  await createWatchlistEntry(supervisor, { fullName: null, plate: 'DLT-7002' });
  await createWatchlistEntry(supervisor, { fullName: null, plate: 'RFS7005' });
  await createWatchlistEntry(supervisor, { fullName: null, phone: '+60 12 827 3641' });
  const entry = await createWatchlistEntry(supervisor, {
    fullName: 'Oxenholm Zaneta',
    reason: 'Żaneta has a trespass notice',
  });
  await createDenial(guard, entry, { visitor, plate: 'RFS 7005' });

  const admission = { reason: 'Ms Øxenholm is escorted', hits: [buildNameHit(entry)] };
  const walkIn = await createWalkIn(guard, {
    visitor,
    vehicle: buildCar('OLD 7003'),
    watchlistAdmission: admission,
  });
  await getSuccessBody(guard.patch(`/visits/${walkIn.id}`, { vehicle: buildCar('NEW 7004') }));
  await createRollCallWithVisitor(guard, visitor);
  expect(receiver.requests).not.toEqual([]);
  return { visitor, booking, walkIn, entry, admission };
}

/** Compares normalized text, so that case, accents and punctuation cause no false negative. */
async function findValuesInDump() {
  const { stdout } = await promisify(execFile)('pg_dump', [database.url], { maxBuffer: Infinity });
  const dump = normalizeSearchText(stdout);
  return PERSONAL_VALUES.filter((value) => dump.includes(normalizeSearchText(value)));
}

const test = linkedSiteTest.extend('records', createVisitorRecords);

test('the pg_dump output contains no erased value', async ({ admin, records }) => {
  expect(await findValuesInDump()).toEqual(PERSONAL_VALUES);

  await eraseVisitor(admin, records.visitor.id);

  expect(await findValuesInDump()).toEqual([]);
});

test('writes received after the erasure store no erased value', async ({
  admin,
  guard,
  records,
}) => {
  const { visitor, booking, walkIn, entry, admission } = records;
  const vehicle = buildCar('NEW 7004');
  await eraseVisitor(admin, visitor.id);

  await getSuccessBody(
    guard.post(`/visits/${booking.id}/check-in`, { vehicle, watchlistAdmission: admission })
  );
  await getSuccessBody(guard.patch(`/visits/${walkIn.id}`, { vehicle }));
  await guard.patch(`/visits/${walkIn.id}`, { visitor: EDITED_FIELDS }).expect(409);
  await guard.post('/visits', buildWalkIn(guard, { visitor, vehicle })).expect(409);
  await createDenial(guard, entry, { visitor, plate: 'RFS 7005' });
  await createRollCallWithVisitor(guard, visitor);

  expect(await findValuesInDump()).toEqual([]);
});
