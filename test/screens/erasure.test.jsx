import { act, screen, waitFor } from '@testing-library/react-native';

import { createDepotSite, openApiSession } from '../../dev/localServer/apiSession';
import { buildWalkIn, SAMPLE_CAR } from '../../dev/sampleData/visitBuilders';
import { TEST_LOGINS } from '../../dev/testLogins';
import {
  createTestSite,
  fillFields,
  openMenuEntry,
  openSetting,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';

const POLL_INTERVAL_MS = 15_000;

let fixture;
let visit;
beforeEach(async () => {
  fixture = await createTestSite();
  visit = await fixture.guard.post(
    '/visits',
    buildWalkIn(fixture.site, 'Noemí Díaz', { vehicle: SAMPLE_CAR })
  );
});

async function openVisitor(user, extraServices) {
  await renderSignedIn(fixture.server, user, extraServices);
  await openMenuEntry('Visitors');
  await pressLabel(/^Noemí Díaz/);
  await screen.findByText('Edit visitor');
}

/** Erases the visitor, then sends a note that names them and predates the erasure. */
async function createLateNote() {
  const { admin, guard, site } = fixture;
  await admin.post(`/visitors/${visit.visitorId}/erase`);
  const note = { siteId: site.id, text: 'Noemí Díaz left', createdAt: '2026-03-02T08:00:00Z' };
  return guard.post('/site-notes', note);
}

async function pressEnabledButton(name) {
  await screen.findByRole('button', { name, disabled: false });
  await pressButton(name);
}

test('a supervisor has no Erase button', async () => {
  await openVisitor(fixture.supervisor);

  expect(screen.queryByText('Erase visitor')).toBeNull();
});

test('an erased visitor shows no name and cannot be edited', async () => {
  await openVisitor(fixture.admin);

  await pressButton('Erase visitor');
  await pressEnabledButton('Erase their details');
  await pressDialogButton('Erase Noemí Díaz?', 'Erase');

  await screen.findByText('Visitor erased');
  expect(screen.queryByText('Noemí Díaz')).toBeNull();
  expect(screen.queryByText('Edit visitor')).toBeNull();
});

test('Erase shows a connection error while offline', async () => {
  await openVisitor(fixture.admin);
  fixture.server.switches.isOffline = true;

  await pressButton('Erase visitor');

  expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
});

test("an erased visitor's walk-in is edited without a contact", async () => {
  await fixture.admin.post(`/visitors/${visit.visitorId}/erase`);
  await renderSignedIn(fixture.server, fixture.guard);
  await pressLabel('Visits');
  await pressLabel(/^Erased visitor/);
  await pressButton('Edit visit');
  await fillFields({ Destination: 'Dock 2' });

  await pressButton('Save visit');

  expect(await screen.findByText('Visit saved')).toBeOnTheScreen();
});

test('an erasure deletes only the selected watchlist entry', async () => {
  const { admin, site } = fixture;
  const entry = { siteId: site.id, reason: 'Trespass' };
  await admin.post('/watchlist-entries', { ...entry, fullName: 'Diaz, Noemi' });
  await admin.post('/watchlist-entries', {
    ...entry,
    fullName: 'Victor Crane',
    plate: SAMPLE_CAR.plate,
  });
  await openVisitor(admin);
  await pressButton('Erase visitor');

  await pressLabel('Diaz, Noemi');
  await pressEnabledButton('Erase their details');
  await pressDialogButton('Erase Noemí Díaz?', 'Erase');

  await screen.findByText('Visitor erased');
  const { items } = await admin.get(`/watchlist-entries?siteId=${site.id}`);
  expect(items).toMatchObject([{ fullName: 'Victor Crane' }]);
});

test('selecting all mentions leaves the possible mentions unchanged', async () => {
  const { admin, site } = fixture;
  await admin.post('/site-notes', { siteId: site.id, text: 'Noemí Díaz left her badge' });
  const text = 'Carlos Díaz collected Noemí Díaz';
  const { id } = await admin.post('/site-notes', { siteId: site.id, text });
  await openVisitor(admin);
  await pressButton('Erase visitor');

  await pressButton('Tick all 2');
  await pressEnabledButton('Erase their details');
  await pressDialogButton('Erase Noemí Díaz?', 'Erase');

  await screen.findByText('Visitor erased');
  expect((await admin.get(`/site-notes/${id}`)).text).toBe('Carlos Díaz collected [erased]');
});

test('a mention that arrives during the confirmation stops the erasure', async () => {
  const { admin, site } = fixture;
  await openVisitor(admin);
  await pressButton('Erase visitor');
  await pressEnabledButton('Erase their details');
  await admin.post('/site-notes', { siteId: site.id, text: 'Noemí Díaz left her badge' });

  await pressDialogButton('Erase Noemí Díaz?', 'Erase');

  await screen.findByText(/^Not erased yet/);
  expect(screen.getByText('“[Noemí Díaz] left her badge”')).toBeOnTheScreen();
});

test('an admin erases the name in a late text from the review list', async () => {
  const { admin, server } = fixture;
  const { id } = await createLateNote();
  await renderSignedIn(server, admin);
  await openMenuEntry('Review list');
  await pressLabel(/^Texts sent after an erasure/);
  await screen.findByText('Noemí Díaz left');

  await pressButton('Erase a name');
  await fillFields({ 'Name, phone or email': 'noemi diaz' });
  await pressLabel(/^Site log note/);
  await pressEnabledButton('Erase from ticked texts');
  await pressDialogButton('Erase noemi diaz?', 'Erase');

  await screen.findByText('Name erased');
  expect((await admin.get(`/site-notes/${id}`)).text).toBe('[erased] left');
});

test('a supervisor has no Mark reviewed button for late texts', async () => {
  await createLateNote();
  await renderSignedIn(fixture.server, fixture.supervisor);

  await openMenuEntry('Review list');

  await screen.findByLabelText('Needs admin: Texts sent after an erasure');
  expect(screen.queryByLabelText(/^Mark reviewed: Texts/)).toBeNull();
});

test('the open list of late texts polls for later arrivals', async () => {
  const { siteId, createdAt } = await createLateNote();
  await renderSignedIn(fixture.server, fixture.admin);
  await openMenuEntry('Review list');
  const intervalSpy = jest.spyOn(globalThis, 'setInterval');
  await pressLabel(/^Texts sent after an erasure/);
  await screen.findByText('Noemí Díaz left');
  const pollCalls = intervalSpy.mock.calls.filter(([, delayMs]) => delayMs === POLL_INTERVAL_MS);
  intervalSpy.mockRestore();
  await fixture.guard.post('/site-notes', { siteId, createdAt, text: 'Noemí Díaz returned' });

  await act(() => Promise.all(pollCalls.map(([callback]) => callback())));

  expect(await screen.findByText('Noemí Díaz returned')).toBeOnTheScreen();
});

test('a redacted purpose is not suggested for a walk-in', async () => {
  await fixture.guard.patch(`/visits/${visit.id}`, { purpose: 'Collect [erased]' });
  await renderSignedIn(fixture.server, fixture.guard);

  await pressButton('Walk-in');

  await screen.findByRole('radio', { name: visit.destination });
  expect(screen.queryByRole('radio', { name: 'Collect [erased]' })).toBeNull();
});

test('the exported PDF has the visits, with escaped text', async () => {
  const printing = { sharePdf: jest.fn() };
  await fixture.guard.patch(`/visits/${visit.id}`, { purpose: '<b>Audit</b>' });
  await openVisitor(fixture.admin, { printing });
  await pressButton('Export their data');

  await pressEnabledButton('Share PDF');

  await waitFor(() => expect(printing.sharePdf).toHaveBeenCalled());
  expect(printing.sharePdf.mock.calls[0][0].html).toContain(
    '<th>Purpose</th><td>&lt;b&gt;Audit&lt;/b&gt;</td>'
  );
});

test('a retention policy is saved after its preview', async () => {
  const { admin, site } = fixture;
  const checkInAt = '2026-03-02T08:00:00.000Z';
  const { id } = await admin.post('/visits', buildWalkIn(site, 'Jonas Berg', { checkInAt }));
  await admin.post(`/visits/${id}/check-out`, { checkOutAt: '2026-03-02T09:00:00.000Z' });
  await renderSignedIn(fixture.server, admin);
  await openSetting('Retention');
  await fillFields({ 'Days after their last visit': '30' });

  await pressButton('Save retention');
  await screen.findByText(/erases the details of 1 visitor\./);
  await pressDialogButton('Erase old details?', 'Save');

  await screen.findByText('Retention saved');
  expect(await admin.get(`/sites/${site.id}/retention`)).toMatchObject({
    visitorRetentionDays: 30,
    selfieRetentionDays: null,
  });
});

test("an organisation admin's audit log lists a deleted site", async () => {
  const { admin, server } = fixture;
  const rootAdmin = await openApiSession(server.baseUrl, TEST_LOGINS.admin.email);
  await rootAdmin.patch(`/users/${admin.id}`, { isOrganisationAdmin: true });
  const { id, name } = await createDepotSite(admin);
  await admin.delete(`/sites/${id}`);
  await renderSignedIn(server, admin);
  await openMenuEntry('Audit log');

  await pressLabel('No site');

  expect(await screen.findByLabelText(new RegExp(`^${name}, .*Deleted`))).toBeOnTheScreen();
});
