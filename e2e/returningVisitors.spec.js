import { expect, test } from './support/fixtures.js';
import { listVisits } from './support/visitSteps.js';
import { addMinutesToNow } from '../dev/sampleData/time.js';
import {
  buildBooking,
  buildWalkIn,
  SAMPLE_CAR,
  WALK_IN_FIELDS,
} from '../dev/sampleData/visitBuilders.js';

const LAST_VISIT_FIELDS = {
  hostName: 'Lena Fischer',
  purpose: 'Inspection',
  destination: 'Level 4',
  vehicle: SAMPLE_CAR,
};

async function createEarlierVisit({ site, guard }, fields) {
  const visit = await guard.post(
    '/visits',
    buildWalkIn(site, 'Noemí Díaz', {
      ...LAST_VISIT_FIELDS,
      checkInAt: addMinutesToNow(-60),
      ...fields,
    })
  );
  return guard.post(`/visits/${visit.id}/check-out`);
}

async function typeWalkInName(app, text) {
  await app.pressButton('Walk-in');
  await expect(app.getField('Name')).toBeFocused();
  await app.page.keyboard.type(text);
}

function pollOnSiteVisit(guard) {
  return expect.poll(async () =>
    (await listVisits(guard)).find(({ status }) => status === 'on_site')
  );
}

test('a returning visitor is checked in with 2 letters and 3 taps from Home', async ({
  app,
  staffedSite,
  guard,
}) => {
  const { visitorId } = await createEarlierVisit(staffedSite);
  await app.signIn(guard);

  await typeWalkInName(app, 'no');
  await app.getCard('Noemí Díaz').click();
  await app.pressButton('Check in');

  await pollOnSiteVisit(guard).toMatchObject({ visitorId, ...LAST_VISIT_FIELDS });
});

test('a returning visitor is suggested after a cold start without the server', async ({
  app,
  page,
  staffedSite,
  guard,
}) => {
  const { visitorId } = await createEarlierVisit(staffedSite);
  await app.signIn(guard);
  await app.blockApi();
  await page.reload();

  await typeWalkInName(app, 'di');
  await app.getCard('Noemí Díaz').click();
  await app.pressButton('Check in');
  await app.unblockApi();

  await pollOnSiteVisit(guard).toMatchObject({ visitorId, ...LAST_VISIT_FIELDS });
});

test('the company distinguishes two visitors with the same name', async ({
  app,
  staffedSite,
  guard,
}) => {
  await app.signIn(guard);
  const visitor = { fullName: 'Noemí Díaz', phone: '555 0100', company: 'Nordfrakt' };
  const { visitorId } = await createEarlierVisit(staffedSite, { visitor });
  await createEarlierVisit(staffedSite);

  await typeWalkInName(app, 'no');
  await app.pressButton(/^Noemí Díaz · Nordfrakt · 555 0100/);
  await app.pressButton('Check in');

  await pollOnSiteVisit(guard).toMatchObject({ visitorId });
});

test('another name after a selection creates a visitor without the earlier details', async ({
  app,
  staffedSite,
  guard,
}) => {
  await createEarlierVisit(staffedSite);
  await app.signIn(guard);
  await typeWalkInName(app, 'no');
  await app.getCard('Noemí Díaz').click();

  await app.fillFields(WALK_IN_FIELDS);
  await app.pressButton('Check in');

  await expect
    .poll(() => listVisits(guard))
    .toMatchObject([
      { visitor: { fullName: 'Jonas Berg' }, vehicle: null },
      { visitor: { fullName: 'Noemí Díaz', phone: '+60 12-555 0142' } },
    ]);
});

test("a changed name in a correction does not modify the booking's visitor", async ({
  app,
  staffedSite,
  site,
  guard,
}) => {
  const { visitorId } = await createEarlierVisit(staffedSite);
  await app.signIn(guard);
  await app.setAirplaneMode(true);
  await guard.post('/visits', buildBooking(site, 'Kofi Mensah', { bookingCode: 'K7M2QD' }));
  await app.pressButton('New booking');
  await app.fillFields({ Name: 'no' });
  await app.getCard('Noemí Díaz').click();
  await app.fillFields({ Time: '23:59', 'Booking code': 'K7M2QD' });
  await app.pressButton('Save booking');
  await expect(app.getText('Booking saved · waiting to send')).toBeVisible();
  await app.setAirplaneMode(false);
  await app.pressButton('1 change not sent');
  await app.pressButton('Correct');

  await app.fillFields({ ...WALK_IN_FIELDS, 'Booking code': 'P4X9RT' });
  await app.pressButton('Save booking');

  await expect
    .poll(async () => (await listVisits(guard)).find((visit) => visit.bookingCode === 'P4X9RT'))
    .toMatchObject({ visitor: { fullName: 'Jonas Berg' } });
  expect((await guard.get(`/visitors/${visitorId}`)).fullName).toBe('Noemí Díaz');
});

test('the chips fill a frequent host, purpose and destination', async ({
  app,
  staffedSite,
  guard,
}) => {
  await createEarlierVisit(staffedSite);
  await app.signIn(guard);
  await typeWalkInName(app, 'Jonas Berg');
  await app.fillFields({ Phone: '070 123 4567' });

  for (const label of ['Lena Fischer', 'Inspection', 'Level 4']) {
    await app.getControl('radio', label).click();
  }
  await app.pressButton('Check in');

  await pollOnSiteVisit(guard).toMatchObject({ ...LAST_VISIT_FIELDS, vehicle: null });
});
