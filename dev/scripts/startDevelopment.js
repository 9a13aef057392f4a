import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';

import { runScript } from './runScript.js';
import { startAccessReceiver } from '../localServer/accessReceiver.js';
import { startDevelopmentServer } from '../localServer/developmentServer.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins.js';

const API_PORT = process.env.PORT ?? '3000';
const METRO_PORT = process.env.RCT_METRO_PORT ?? '8081';
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|vmnet|vboxnet|utun|tun|tailscale)/i;

function getLanAddress() {
  const addresses = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, interfaceAddresses]) => interfaceAddresses);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  );
}

function printInstructions(apiUrl) {
  const logins = Object.entries(TEST_LOGINS).map(
    ([role, { email }]) => `  ${role.padEnd(11)} ${email}`
  );
  console.log(`
API      ${apiUrl}
Preview  http://localhost:${METRO_PORT}/preview.html

Test logins, password ${TEST_PASSWORD}
${logins.join('\n')}
`);
}

function spawnExpo(apiUrl) {
  return spawn(process.execPath, ['node_modules/expo/bin/cli', 'start', '--port', METRO_PORT], {
    stdio: 'inherit',
    env: {
      // Offline mode needs no Expo account and contacts no Expo service.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_PREVIEW_API_URL: `http://localhost:${API_PORT}`,
      EXPO_PUBLIC_FOLDER: 'dev/previewPages',
    },
  });
}

/** Resolves after an interrupt, or when the server or Expo exits. */
async function runServerAndExpo() {
  const server = await startDevelopmentServer({
    // All interfaces, so that a phone on the same network reaches it.
    HOST: process.env.HOST ?? '0.0.0.0',
    PORT: API_PORT,
    CORS_ORIGINS: `http://localhost:${METRO_PORT},http://127.0.0.1:${METRO_PORT}`,
  });
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${getLanAddress()}:${API_PORT}`;
  printInstructions(apiUrl);

  const expo = spawnExpo(apiUrl);
  await Promise.race([
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
    once(expo, 'exit'),
    server.exitPromise,
  ]);
  expo.kill();
  await server.stopServer();
}

await runScript(async () => {
  const accessReceiver = await startAccessReceiver();
  await runServerAndExpo().finally(accessReceiver.stopServer);
});
