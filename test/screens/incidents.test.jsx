import { fireEvent, screen } from '@testing-library/react-native';

import { reportIncident } from '../../dev/sampleData/incidents';
import { SAMPLE_PNG } from '../support/fakePhotos';
import {
  createFakeSite,
  openMenuEntry,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';

let fixture;
beforeEach(async () => {
  fixture = await createFakeSite();
});

async function openIncidents(user) {
  const services = await renderSignedIn(fixture.server, user);
  await openMenuEntry('Incidents');
  return services;
}

async function openIncidentDetail(user) {
  const services = await openIncidents(user);
  await pressLabel(/^Hole cut in the fence/);
  await screen.findByText('Security incident');
  return services;
}

function getActionLabels() {
  return screen.queryAllByText(/^(Edit|Delete|Close) incident$/).map(({ props }) => props.children);
}

describe('the list', () => {
  test('opens from the form, and is empty on a new site', async () => {
    await renderSignedIn(fixture.server, fixture.guard);

    await pressButton('Incident');
    await pressButton('All incidents');

    expect(await screen.findByText('No incidents')).toBeOnTheScreen();
  });

  test.each([
    ['Status', 'Closed'],
    ['Severity', 'Low'],
  ])('hides an open, high incident under the filter %s: %s', async (fieldLabel, optionLabel) => {
    await reportIncident(fixture.guard);
    await openIncidents(fixture.guard);
    await screen.findByText('Hole cut in the fence');

    await pressButton(`${fieldLabel}: Any`);
    await pressLabel(optionLabel);

    expect(await screen.findByText('No matching incidents')).toBeOnTheScreen();
  });

  test("loads thumbnails with the user's token", async () => {
    const { photoPaths } = await reportIncident(fixture.guard, { pngs: [SAMPLE_PNG] });

    const { tokenStorage } = await openIncidents(fixture.guard);

    expect(await screen.findByLabelText('First photo')).toHaveProp('source', {
      uri: `${fixture.server.baseUrl}${photoPaths[0]}/thumbnail`,
      headers: { Authorization: `Bearer ${tokenStorage.tokens.get(fixture.guard.id)}` },
    });
  });
});

describe('the detail', () => {
  test.each([
    ['guard', 'open', 'guard', ['Edit incident', 'Delete incident']],
    ['guard', 'open', 'supervisor', []],
    ['guard', 'closed', 'guard', []],
    ['supervisor', 'open', 'guard', ['Edit incident', 'Delete incident', 'Close incident']],
    ['supervisor', 'closed', 'guard', ['Delete incident']],
  ])(
    'offers a %s, for an incident that is %s and from the %s, %j',
    async (role, status, reporterRole, expectedLabels) => {
      const { id } = await reportIncident(fixture[reporterRole]);
      await fixture.supervisor.patch(`/incidents/${id}`, { status });

      await openIncidentDetail(fixture[role]);

      expect(getActionLabels()).toEqual(expectedLabels);
    }
  );

  test('shows the name of the supervisor who closes the incident', async () => {
    await reportIncident(fixture.guard);
    await openIncidentDetail(fixture.supervisor);

    await pressButton('Close incident');
    await pressButton('Save and close');

    expect(await screen.findByText(/by Mei Lin Chong$/)).toBeOnTheScreen();
  });

  test('returns to the list after a delete', async () => {
    await reportIncident(fixture.guard);
    await openIncidentDetail(fixture.guard);

    await pressButton('Delete incident');
    await pressDialogButton('Delete this incident?', 'Delete');

    expect(await screen.findByText('No incidents')).toBeOnTheScreen();
  });
});

describe('the photo viewer', () => {
  let photoPaths;
  let services;
  beforeEach(async () => {
    ({ photoPaths } = await reportIncident(fixture.guard, { pngs: [SAMPLE_PNG, SAMPLE_PNG] }));
    services = await openIncidentDetail(fixture.guard);
    await pressButton('Photo 1 of 2');
  });

  test('shows the next photo at full size', async () => {
    await pressButton('Next photo');

    const image = await screen.findByLabelText('Photo 2 of 2, full screen');
    expect(image.props.source.uri).toBe(fixture.server.baseUrl + photoPaths[1]);
  });

  test('loads a failed photo again when the connection returns', async () => {
    fireEvent(await screen.findByLabelText('Photo 1 of 2, full screen'), 'error');
    await screen.findByText(/^Could not load this photo/);

    services.connectivity.emitConnection(true);

    expect(await screen.findByLabelText('Photo 1 of 2, full screen')).toBeOnTheScreen();
  });
});
