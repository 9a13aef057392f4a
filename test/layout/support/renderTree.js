import { screen } from '@testing-library/react-native';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { StyleSheet } from 'react-native';

import { waitUntil } from '../../support/waitUntil';

const REQUEST_CHANNEL = 'http.client.request.start';
// A response causes a render, whose effect starts a timer, which can send the next request.
const IDLE_POLL_COUNT = 3;

const openRequests = new Set();

function trackRequest({ request }) {
  const isLongPoll = /timeoutSeconds=[1-9]/.test(request.path);
  if (isLongPoll) return;
  openRequests.add(request);
  request.once('close', () => openRequests.delete(request));
}

beforeAll(() => {
  subscribe(REQUEST_CHANNEL, trackRequest);
});
afterAll(() => {
  unsubscribe(REQUEST_CHANNEL, trackRequest);
});

/** react-native-screens detaches a screen whose `activityState` is 0, such as an unselected tab. */
function isVisible({ props }) {
  return props?.activityState !== 0 && StyleSheet.flatten(props?.style)?.display !== 'none';
}

function omitHiddenElements(element) {
  if (!element.children) return element;
  return { ...element, children: element.children.filter(isVisible).map(omitHiddenElements) };
}

function hasLoadingIndicator({ props, children }) {
  // A list's indicator for its next page stays until the list is scrolled.
  if (!props || props.data?.length > 0) return false;
  return props['aria-label'] === 'Loading' || Boolean(children?.some(hasLoadingIndicator));
}

/**
 * Waits until no request is open and no loading indicator is visible. Resolves with the result of
 * `screen.toJSON()`, without hidden elements.
 */
export async function waitUntilLoaded(screenName) {
  let idlePollCount = 0;
  let renderTree;

  function isLoaded() {
    idlePollCount = openRequests.size === 0 ? idlePollCount + 1 : 0;
    if (idlePollCount < IDLE_POLL_COUNT) return false;
    renderTree = omitHiddenElements(screen.toJSON());
    return !hasLoadingIndicator(renderTree);
  }

  await waitUntil(isLoaded).catch((error) => {
    throw new Error(`Screen "${screenName}" did not finish loading`, { cause: error });
  });
  return renderTree;
}
