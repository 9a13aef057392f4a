import { act } from '@testing-library/react-native';

import { computeLayout } from './computeLayout';
import { listDevicesFromCurrent, setDevice } from './fakeWindow';
import { findRuleViolations, getLabel } from './layoutRules';
import { createLayoutServices } from './layoutServices';
import { waitUntilLoaded } from './renderTree';
import { navigationRef } from '../../../components/common/navigationRef';
import { isTabletWindow } from '../../../components/common/useIsTablet';
import { startFaultProxy } from '../../support/faultProxy';
import { pressDialogButton, renderSignedIn } from '../../support/renderApp';
import { sharedServer } from '../../support/testServers';

// The titles of QueryPlaceholder and RecordLoader for a record that did not load.
const LOAD_FAILURE_PATTERN =
  /^(Could not load this|Not available offline|This .+ no longer exists)$/;
const DISCARD_TITLE = 'Discard what you entered?';
const ROUTE_PARAMS_HINT = 'If it reads route.params, list them in test/layout/routeParams.js.';

const crashReporter = { reportRenderError: jest.fn() };

const getName = (route) => route.name;

/** Takes the result of createLayoutSite. Returns `{server, services}`. */
export async function renderLayoutSite(layoutSite) {
  crashReporter.reportRenderError.mockClear();
  const server = await startFaultProxy(sharedServer.baseUrl);
  const extraServices = { ...createLayoutServices(layoutSite), crashReporter };
  return { server, services: await renderSignedIn(server, layoutSite.user, extraServices) };
}

/** Replaces the routes of the root stack, and waits until their records are loaded. */
async function openRoutes(routes) {
  const { name } = routes.at(-1);
  const previousKey = navigationRef.getCurrentRoute().key;
  act(() => navigationRef.resetRoot({ routes }));
  // A form with unsaved input prevents its own removal.
  const isPrevented = navigationRef.getCurrentRoute()?.key === previousKey;
  if (isPrevented) await pressDialogButton(DISCARD_TITLE, 'Discard');
  await waitUntilLoaded(name);

  const [renderError] = crashReporter.reportRenderError.mock.lastCall ?? [];
  if (renderError) throw new Error(`Screen "${name}" threw ${renderError}. ${ROUTE_PARAMS_HINT}`);
  expect(navigationRef.getRootState().routes.map(getName)).toEqual(routes.map(getName));
}

/** Makes `name` the only route of the root stack. */
export function openScreen(name, params) {
  return openRoutes([{ name, params }]);
}

/** Makes `name` the only route of the open list's pane. On a phone, it then covers the list. */
export function openPaneScreen(name, params) {
  const [listRoute] = navigationRef.getRootState().routes;
  return openRoutes([listRoute, { name, params, isInPane: true }]);
}

/** Lays out the render tree on each of DEVICES. Returns the violations, prefixed with `name`. */
export async function checkLayout(name, { isKeyboardOpen = false, hasOpenPane = false } = {}) {
  const violations = [];
  for (const baseDevice of listDevicesFromCurrent()) {
    const device = isKeyboardOpen ? baseDevice : { ...baseDevice, keyboardHeight: 0 };
    setDevice(device);
    const boxes = await computeLayout(await waitUntilLoaded(name), device);

    const failure = boxes.find(({ text }) => LOAD_FAILURE_PATTERN.test(text));
    if (failure) throw new Error(`Screen "${name}" shows "${failure.text}". ${ROUTE_PARAMS_HINT}`);
    if (hasOpenPane && isTabletWindow()) expect(boxes.map(getLabel)).toContain('Close details');
    for (const violation of findRuleViolations(boxes, device)) {
      violations.push(`${name} at ${device.width}x${device.height}: ${violation}`);
    }
  }
  return violations;
}

function getInnermostState(state = navigationRef.getRootState()) {
  const nestedState = state.routes[state.index].state;
  return nestedState ? getInnermostState(nestedState) : state;
}

/** Opens each tab of the innermost navigator, and of those nested in it, and yields its name. */
export async function* openEachTab() {
  const { key, routeNames } = getInnermostState();
  for (const name of routeNames) {
    act(() => navigationRef.navigate(name));
    await waitUntilLoaded(name);
    if (getInnermostState().key === key) yield name;
    else yield* openEachTab();
  }
}
