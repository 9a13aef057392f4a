import { setTimeout as sleep } from 'node:timers/promises';
import { Webhook } from 'standardwebhooks';
import { describe, expect } from 'vitest';

import { getSuccessBody, selectAuditEntries, SITE_FIELDS } from '../support/fixtures.js';
import { test } from '../support/linkedSiteTest.js';
import { logLines } from '../support/testServer.js';
import { createWalkIn } from '../support/visitFixtures.js';

async function getSecret(supervisor) {
  const path = `/sites/${supervisor.siteIds[0]}/access-control/secret`;
  return (await getSuccessBody(supervisor.get(path))).secret;
}

function saveUrl(supervisor, accessControlRef) {
  return supervisor.patch(`/sites/${supervisor.siteIds[0]}`, { accessControlRef });
}

function sendTestEvent(supervisor) {
  return supervisor.post(`/sites/${supervisor.siteIds[0]}/access-control/test`);
}

/** Each credential contains "confidential". */
function addCredentials(url) {
  return `${url.replace('//', '//gate:confidential@')}/confidential?key=confidential`;
}

describe('accessControlRef', () => {
  test('is accepted by POST /sites', async ({ admin, receiver }) => {
    const response = await admin.post('/sites', {
      ...SITE_FIELDS,
      name: 'West Wharf',
      accessControlRef: receiver.url,
    });

    expect(response.body.accessControlRef).toBe(receiver.url);
  });

  test('is unchanged by a PATCH of another field', async ({ supervisor, site, receiver }) => {
    const response = await supervisor.patch(`/sites/${site.id}`, { geofenceRadiusM: 500 });

    expect(response.body.accessControlRef).toBe(receiver.url);
  });

  test('is cleared by a blank value', async ({ supervisor, receiver }) => {
    await saveUrl(supervisor, ' ');

    const visit = await createWalkIn(supervisor);

    expect(visit.accessControlStatus).toBe('not_configured');
    expect(receiver.requests).toEqual([]);
  });

  test.for(['gate.example/events', 'ftp://gate.example', 'https://', 'http://[', 'http://a b', 7])(
    'returns 400 for %s',
    async (url, { supervisor }) => {
      const response = await saveUrl(supervisor, url);

      expect(response).toMatchObject({ status: 400, body: { field: 'accessControlRef' } });
    }
  );

  test('has its userinfo sent as Basic authentication', async ({ supervisor, receiver }) => {
    await saveUrl(supervisor, addCredentials(receiver.url));

    await sendTestEvent(supervisor);

    expect(receiver.requests[0].headers.authorization).toBe('Basic Z2F0ZTpjb25maWRlbnRpYWw=');
  });

  test('is audited without its credentials', async ({ supervisor, site, receiver }) => {
    await saveUrl(supervisor, addCredentials(receiver.url));
    await saveUrl(supervisor, null);

    const entries = await selectAuditEntries(site.id);

    expect(entries.map((entry) => entry.newValues)).toEqual([
      { accessControlOrigin: new URL(receiver.url).origin, accessControlUrlChanged: true },
      { accessControlUrlChanged: true },
      { accessControlOrigin: null, accessControlUrlChanged: true },
    ]);
    expect(JSON.stringify(entries)).not.toContain('confidential');
  });

  test('is absent from the log of a failed delivery', async ({ supervisor, receiver }) => {
    await saveUrl(supervisor, addCredentials(receiver.url));
    receiver.mode = 'reset';

    const visit = await createWalkIn(supervisor);

    expect(logLines.join('')).toContain(`"eventId":"${visit.id}_checked_in"`);
    expect(logLines.join('')).not.toMatch(/confidential|whsec_/);
  });

  test("is absent from a guard's site list", async ({ guard, receiver }) => {
    const response = await guard.get('/sites');

    expect(response.body.items).toHaveLength(1);
    expect(response.text).not.toContain(receiver.url);
  });
});

describe('the signing secret', () => {
  test('has 32 bytes in the Standard Webhooks format', async ({ supervisor }) => {
    expect(await getSecret(supervisor)).toMatch(/^whsec_[A-Za-z0-9+/]{43}=$/);
  });

  test('differs between sites', async ({ supervisor, otherSiteAdmin }) => {
    expect(await getSecret(supervisor)).not.toBe(await getSecret(otherSiteAdmin));
  });

  test('returns 403 for a guard', async ({ guard, site }) => {
    const response = await guard.get(`/sites/${site.id}/access-control/secret`);

    expect(response.status).toBe(403);
  });

  test.for(['get', 'post'])(
    "returns 404 for %s by another site's admin",
    async (method, { otherSiteAdmin, site }) => {
      const response = await otherSiteAdmin[method](`/sites/${site.id}/access-control/secret`);

      expect(response.status).toBe(404);
    }
  );

  test('signs events with the new value after rotation', async ({ supervisor, site, receiver }) => {
    const oldSecret = await getSecret(supervisor);
    const response = await supervisor.post(`/sites/${site.id}/access-control/secret`);

    await sendTestEvent(supervisor);

    const [{ body, headers }] = receiver.requests;
    expect(() => new Webhook(oldSecret).verify(body, headers)).toThrow('No matching signature');
    expect(new Webhook(response.body.secret).verify(body, headers).type).toBe('link.test');
  });

  test('is absent from the audit row of its replacement', async ({ supervisor, site }) => {
    await supervisor.post(`/sites/${site.id}/access-control/secret`);

    expect(await selectAuditEntries(site.id)).toEqual([
      {
        actorId: supervisor.id,
        action: 'replace_signing_secret',
        reason: null,
        oldValues: null,
        newValues: { id: site.id, siteId: site.id },
      },
    ]);
  });
});

describe('a test event', () => {
  test.for([
    ['ok', true, 'The access system received the test event'],
    ['error', false, 'The access system answered with error 500'],
    ['redirect', false, 'The access system answered with a redirect. Use the final URL'],
    ['reset', false, 'The server could not connect to the access system'],
    ['hang', false, 'The access system did not answer within 5 seconds'],
  ])(
    'returns isDelivered and a message for receiver mode %s',
    async ([mode, isDelivered, message], { supervisor, receiver }) => {
      receiver.mode = mode;

      const response = await sendTestEvent(supervisor);

      expect(response.body).toEqual({ isDelivered, message });
    }
  );

  test("warns when the response takes longer than a check-in's timeout", async ({
    supervisor,
    receiver,
  }) => {
    receiver.beforeResponse = () => sleep(1600);

    const response = await sendTestEvent(supervisor);

    expect(response.body).toEqual({
      isDelivered: true,
      isSlow: true,
      message: expect.stringContaining('Check-ins wait only 1.5 seconds'),
    });
  });

  test('returns 409 for a site without accessControlRef', async ({ supervisor }) => {
    const response = await sendTestEvent(supervisor);

    expect(response).toMatchObject({ status: 409, body: { field: 'accessControlRef' } });
  });
});
