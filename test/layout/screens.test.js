import { fireEvent, screen } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { Platform } from 'react-native';

import { loadRouteParams } from './routeParams';
import { CONTENT_STATES, MODAL_STATES } from './screenStates';
import { createLayoutSite, padText } from './support/layoutSite';
import {
  checkLayout,
  openEachTab,
  openPaneScreen,
  openScreen,
  renderLayoutSite,
} from './support/layoutSteps';
import {
  createAccount,
  createDepotSite,
  createUniqueName,
  openApiSession,
} from '../../dev/localServer/apiSession';
import { postSos } from '../../dev/sampleData/alerts';
import { buildPosition } from '../../dev/sampleData/timeEntryBuilders';
import { LIST_DEFINITIONS } from '../../navigation/listDefinitions';
import { stackScreens } from '../../navigation/screens';
import { setPinAndLock } from '../support/pinSteps';
import {
  createTestSite,
  fillFields,
  pressButton,
  renderApp,
  submitSignIn,
} from '../support/renderApp';

const COMPONENTS_DIRECTORY = join(__dirname, '../../components');
const MODAL_FRAME_NAMES = ['BottomSheet', 'DialogFrame'];
const MODAL_ELEMENT_PATTERN = /<(BottomSheet|DialogFrame|Modal)\b/;
const LIST_AND_PANE_NAMES = Object.entries(LIST_DEFINITIONS).flatMap(([name, { paneScreens }]) => [
  name,
  paneScreens[0],
]);

// One test opens every screen, and with a cold cache it also transforms their modules.
jest.setTimeout(360_000);

function listModalComponentNames() {
  return readdirSync(COMPONENTS_DIRECTORY, { recursive: true })
    .filter((path) => path.endsWith('.jsx'))
    .filter((path) => MODAL_ELEMENT_PATTERN.test(readFileSync(join(COMPONENTS_DIRECTORY, path))))
    .map((path) => basename(path, '.jsx'))
    .filter((name) => !MODAL_FRAME_NAMES.includes(name));
}

test('MODAL_STATES in screenStates.js lists every component that renders a modal', () => {
  expect(Object.keys(MODAL_STATES).sort()).toEqual(listModalComponentNames().sort());
});

// Each test opens many screens in one app, because a launch costs more than a screen.
describe('with a site', () => {
  let layoutSite, routeParams, server, services;
  beforeAll(async () => {
    layoutSite = await createLayoutSite();
    routeParams = await loadRouteParams(layoutSite);
  });
  beforeEach(async () => {
    ({ server, services } = await renderLayoutSite(layoutSite));
  });

  test('every list has a valid layout, alone and with the first screen of its pane', async () => {
    const violations = [];

    for (const [listName, { paneScreens }] of Object.entries(LIST_DEFINITIONS)) {
      const [paneName] = paneScreens;
      if (listName === 'Visits') await openScreen('Main', { screen: listName });
      else await openScreen(listName, routeParams[listName]);
      violations.push(...(await checkLayout(listName)));
      await openPaneScreen(paneName, routeParams[paneName]);
      violations.push(
        ...(await checkLayout(`${listName} with ${paneName}`, { hasOpenPane: true }))
      );
    }

    expect(violations).toEqual([]);
  });

  test('every other screen of the root stack has a valid layout', async () => {
    const violations = [];

    for (const { name } of stackScreens) {
      if (LIST_AND_PANE_NAMES.includes(name)) continue;
      await openScreen(name, routeParams[name]);
      violations.push(...(await checkLayout(name)));
    }

    expect(violations).toEqual([]);
  });

  test('every tab has a valid layout', async () => {
    const tabNames = [];
    const violations = [];

    for await (const name of openEachTab()) {
      tabNames.push(name);
      violations.push(...(await checkLayout(name)));
    }

    expect(tabNames).toEqual(expect.arrayContaining(['Home', 'Completed', 'More']));
    expect(violations).toEqual([]);
  });

  test('every dialog, sheet and viewer has a valid layout', async () => {
    const violations = [];

    for (const [name, state] of Object.entries(MODAL_STATES)) {
      if (state.platform && state.platform !== Platform.OS) continue;
      await openScreen(state.screenName, routeParams[state.screenName]);
      await state.enterState();
      const modal = await screen.findByTestId('modal');
      violations.push(...(await checkLayout(name, state)));
      fireEvent(modal, 'accessibilityEscape');
    }

    expect(violations).toEqual([]);
  });

  test('content that is rendered after input has a valid layout', async () => {
    const violations = [];

    for (const [name, { screenName, enterState }] of Object.entries(CONTENT_STATES)) {
      await openScreen(screenName, routeParams[screenName]);
      await enterState();
      violations.push(...(await checkLayout(name)));
    }

    expect(violations).toEqual([]);
  });

  test('EditConflictScreen has a valid layout', async () => {
    const { site, user } = layoutSite;
    const { id, email } = await createAccount(user, 'supervisor', [site.id]);
    await user.patch(`/users/${id}`, { displayName: padText('Mei Lin Chong') });
    const colleague = await openApiSession(server.baseUrl, email);
    await openScreen('EditIncident', routeParams.EditIncident);
    await fillFields({ Location: padText('West fence') });
    await colleague.patch(`/incidents/${routeParams.EditIncident.incident.id}`, {
      locationText: padText('North fence'),
    });

    await pressButton('Save incident');
    await screen.findByText('Changed by someone else');

    expect(await checkLayout('EditConflictScreen')).toEqual([]);
  });

  test('AlertBanner and the status of an SOS have a valid layout', async () => {
    const { user } = layoutSite;
    await openScreen('Emergency');
    fireEvent(await screen.findByLabelText('Hold for SOS'), 'accessibilityAction');
    await screen.findByText(/^Reached the server/);
    await postSos(user, { isFromLockedDevice: true });
    await screen.findByLabelText('I am on it');

    const violations = await checkLayout('AlertBanner');

    // The next tests share the site.
    for (const { id } of (await user.get('/alerts')).items)
      await user.post(`/alerts/${id}/resolve`);
    expect(violations).toEqual([]);
  });

  test('SwitchUser has a valid layout', async () => {
    await setPinAndLock();

    expect(await checkLayout('SwitchUser')).toEqual([]);
  });

  test('Clock has a valid layout offline and outside the geofence', async () => {
    services.location.position = buildPosition(layoutSite.site, 3000);
    server.switches.isOffline = true;
    services.connectivity.emitConnection(false);

    await openScreen('Clock', routeParams.Clock);
    await screen.findByLabelText(/^Offline/);
    await screen.findByLabelText('Override reason');

    expect(await checkLayout('Clock')).toEqual([]);
  });
});

describe('without a site', () => {
  let server, guard, admin;
  beforeEach(async () => {
    ({ server, guard, admin } = await createTestSite());
    renderApp(server);
  });

  test('SignIn has a valid layout', async () => {
    await screen.findByLabelText('Work email');

    expect(await checkLayout('SignIn')).toEqual([]);
  });

  test('SitePicker has a valid layout', async () => {
    await createDepotSite(admin, { name: padText(createUniqueName('North Depot')) });

    await submitSignIn(admin);
    await screen.findByText('Choose your site');

    expect(await checkLayout('SitePicker')).toEqual([]);
  });

  test('NoSite has a valid layout', async () => {
    await admin.patch(`/users/${guard.id}`, { siteIds: [] });

    await submitSignIn(guard);
    await screen.findByText(/^No site assigned/);

    expect(await checkLayout('NoSite')).toEqual([]);
  });
});
