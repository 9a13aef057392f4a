import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Webhook } from 'standardwebhooks';
import { expect } from 'vitest';

import { startEventReceiver } from '../support/eventReceiver.js';
import { getSuccessBody } from '../support/fixtures.js';
import { spawnServer } from '../support/serverProcess.js';
import { test as siteTest } from '../support/siteTest.js';
import { createClient } from '../support/testServer.js';
import { createWalkIn } from '../support/visitFixtures.js';

const OPENSSL_ARGUMENTS = [
  'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 1 -subj /CN=receiver',
  '-addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out certificate.pem',
].flatMap((line) => line.split(' '));

const test = siteTest.extend('receiver', async ({ site, supervisor }, { onCleanup }) => {
  const directory = await mkdtemp(join(tmpdir(), 'gatebook-tls-'));
  execFileSync('openssl', OPENSSL_ARGUMENTS, { cwd: directory, stdio: 'pipe' });
  const certificatePath = join(directory, 'certificate.pem');
  const receiver = await startEventReceiver({
    key: await readFile(join(directory, 'key.pem')),
    cert: await readFile(certificatePath),
  });
  onCleanup(() => Promise.all([receiver.stopReceiver(), rm(directory, { recursive: true })]));
  await getSuccessBody(supervisor.patch(`/sites/${site.id}`, { accessControlRef: receiver.url }));
  return Object.assign(receiver, { certificatePath });
});

test('delivers a signed event to a certificate in NODE_EXTRA_CA_CERTS', async ({
  site,
  supervisor,
  receiver,
}) => {
  const { secret } = await getSuccessBody(
    supervisor.get(`/sites/${site.id}/access-control/secret`)
  );
  const { baseUrl } = await spawnServer({
    ACCESS_CONTROL_ALLOW_LOOPBACK: 'true',
    NODE_EXTRA_CA_CERTS: receiver.certificatePath,
  });

  const visit = await createWalkIn({ ...supervisor, ...createClient(supervisor.token, baseUrl) });

  const [{ body, headers }] = receiver.requests;
  expect(visit.accessControlStatus).toBe('notified');
  expect(new Webhook(secret).verify(body, headers)).toMatchObject({ data: { id: visit.id } });
});

test('sends no event to an untrusted certificate', async ({ site, supervisor, receiver }) => {
  const response = await supervisor.post(`/sites/${site.id}/access-control/test`);

  expect(response.body.message).toBe("The server does not trust the access system's certificate");
  expect(receiver.requests).toEqual([]);
});
