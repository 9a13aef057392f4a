import { createHmac } from 'node:crypto';

import { test as baseTest, expect } from './support/fixtures.js';
import { confirmCheckOut, openActiveVisit, registerWalkIn } from './support/visitSteps.js';
import { startEventReceiver } from '../server/test/support/eventReceiver.js';

function saveUrl({ site, supervisor }, accessControlRef) {
  return supervisor.patch(`/sites/${site.id}`, { accessControlRef });
}

const test = baseTest.extend({
  async receiver({ staffedSite }, provide) {
    const receiver = await startEventReceiver();
    await provide(receiver);
    // Without a link, no later retry connects to the released port.
    await saveUrl(staffedSite, null);
    await receiver.stopReceiver();
  },
});

test('a test event is signed with the secret that the settings show', async ({
  app,
  supervisor,
  receiver,
}) => {
  await app.signIn(supervisor);
  await app.openSetting('Access control');
  await app.pressButton('Add URL');
  await app.fillFields({ URL: receiver.url });
  await app.pressButton('Save URL');
  await app.pressButton('Show secret');
  const secret = await app.getText(/^whsec_/).textContent();

  await app.pressButton('Send test event');

  await expect(app.getText('The access system received the test event')).toBeVisible();
  const [{ headers, body }] = receiver.requests;
  const expectedSignature = createHmac(
    'sha256',
    Buffer.from(secret.replace('whsec_', ''), 'base64')
  )
    .update(`${headers['webhook-id']}.${headers['webhook-timestamp']}.${body}`)
    .digest('base64');
  expect(headers['webhook-signature']).toBe(`v1,${expectedSignature}`);
});

test('the access system receives a walk-in and its check-out', async ({
  app,
  staffedSite,
  guard,
  receiver,
}) => {
  await saveUrl(staffedSite, receiver.url);
  await app.signIn(guard);

  await registerWalkIn(app);
  await openActiveVisit(app, 'Jonas Berg');
  await expect(app.getText('Notified')).toBeVisible();
  await confirmCheckOut(app);

  await expect
    .poll(() => receiver.requests.map(({ event }) => event.type))
    .toEqual(['visit.checked_in', 'visit.checked_out']);
});

for (const mode of ['reset', 'hang', 'redirect', 'error']) {
  test(`a check-in succeeds with a warning when the receiver is in mode ${mode}`, async ({
    app,
    staffedSite,
    guard,
    receiver,
  }) => {
    receiver.mode = mode;
    await saveUrl(staffedSite, receiver.url);
    await app.signIn(guard);

    await registerWalkIn(app);

    await expect(app.getText('Jonas Berg checked in. Access system not notified')).toBeVisible();
    await app.openTab('Visits');
    await expect(app.getCard('Jonas Berg').getByText('On site', { exact: true })).toBeVisible();
  });
}
