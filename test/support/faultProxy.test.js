import { once } from 'node:events';

import { addCleanup } from './cleanup';
import { startFaultProxy } from './faultProxy';
import { waitUntil } from './waitUntil';
import { startLoopbackServer } from '../../dev/localServer/loopbackServer';

/** Sends a request through a proxy to a target that never responds. */
async function startLongPoll(signal) {
  const targetResponses = [];
  const target = await startLoopbackServer((_request, response) => targetResponses.push(response));
  addCleanup(target.stopServer);
  const proxy = await startFaultProxy(target.baseUrl);
  const errorPromise = fetch(proxy.baseUrl, { signal }).catch((error) => error);
  await waitUntil(() => targetResponses.length > 0);
  return { proxy, errorPromise, targetResponse: targetResponses[0] };
}

test('closes the upstream connection when the client disconnects', async () => {
  const abortController = new AbortController();
  const { targetResponse } = await startLongPoll(abortController.signal);

  abortController.abort();

  await once(targetResponse, 'close');
  expect(targetResponse.destroyed).toBe(true);
});

test('drops a request in flight when the offline switch is turned on', async () => {
  const { proxy, errorPromise } = await startLongPoll();

  proxy.switches.isOffline = true;

  expect(await errorPromise).toMatchObject({ message: 'fetch failed' });
});
