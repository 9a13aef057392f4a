import { act, screen } from '@testing-library/react-native';

import { computeLayout } from './computeLayout';
import { DEVICES } from './devices';
import { setDevice } from './fakeWindow';
import { findRuleViolations } from './layoutRules';
import { createLayoutServices } from './layoutServices';
import { getRenderTree, waitUntilLoaded } from './renderTree';
import { navigationRef } from '../../../components/common/navigationRef';
import { startFaultProxy } from '../../support/faultProxy';
import { pressDialogButton, renderSignedIn } from '../../support/renderApp';
import { sharedServer } from '../../support/testServers';

// The titles of QueryPlaceholder and RecordLoader for a record that did not load.
const LOAD_FAILURE_PATTERN =
  /^(Could not load this|Not available offline|This .+ no longer exists)$/;
const DISCARD_TITLE = 'Discard what you entered?';
const ROUTE_PARAMS_HINT = 'If it reads route.params, list them in test/layout/routeParams.js.';

const crashReporter = { reportRenderError: jest.fn() };

/** Takes the result of createLayoutSite. Returns `{server, services}`. */
export async function renderLayoutSite(layoutSite) {
  crashReporter.reportRenderError.mockClear();
  const server = await startFaultProxy(sharedServer.baseUrl);
  const extraServices = { ...createLayoutServices(layoutSite), crashReporter };
  return { server, services: await renderSignedIn(server, layoutSite.user, extraServices) };
}

/** Makes `name` the only route of the root stack, and waits until its records are loaded. */
export async function openScreen(name, params) {
  act(() => navigationRef.resetRoot({ routes: [{ name, params }] }));
  // The previous screen can be a form with unsaved input.
  if (screen.queryByText(DISCARD_TITLE)) await pressDialogButton(DISCARD_TITLE, 'Discard');
  await waitUntilLoaded(name);

  const [renderError] = crashReporter.reportRenderError.mock.lastCall ?? [];
  if (renderError) throw new Error(`Screen "${name}" threw ${renderError}. ${ROUTE_PARAMS_HINT}`);
  expect(navigationRef.getRootState().routes).toMatchObject([{ name }]);
}

/** Lays out the render tree on each of DEVICES. Returns the violations, prefixed with `name`. */
export async function checkLayout(name, { isKeyboardOpen = false } = {}) {
  const violations = [];
  for (const baseDevice of DEVICES) {
    const device = isKeyboardOpen ? baseDevice : { ...baseDevice, keyboardHeight: 0 };
    setDevice(device);
    await waitUntilLoaded(name);
    const boxes = await computeLayout(getRenderTree(), device);

    const failure = boxes.find(({ text }) => LOAD_FAILURE_PATTERN.test(text));
    if (failure) throw new Error(`Screen "${name}" shows "${failure.text}". ${ROUTE_PARAMS_HINT}`);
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
