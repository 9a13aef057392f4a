import { spawn, spawnSync } from 'node:child_process';
import { createInterface } from 'node:readline';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';

import { TEST_LIMITS } from './testLimits.js';
import { database } from './testServer.js';

function buildEnvironment(variables) {
  return {
    ...process.env,
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    ...TEST_LIMITS,
    ...variables,
  };
}

function readListeningPort(child, logLines) {
  return new Promise((resolve, reject) => {
    child.on('exit', () => reject(new Error('The server exited before it logged its port')));
    // The listener is never removed, because a full stdout pipe would block the server.
    createInterface({ input: child.stdout }).on('line', (line) => {
      logLines.push(line);
      if (line.includes('Server listening')) resolve(JSON.parse(line).port);
    });
  });
}

export function runCommand(commandName, commandArguments, variables) {
  return spawnSync(process.execPath, [`src/commands/${commandName}.js`, ...commandArguments], {
    env: buildEnvironment(variables),
    encoding: 'utf8',
  });
}

/** Starts a server process on the test file's database, and kills it after the test. */
export async function spawnServer(variables) {
  const child = spawn(process.execPath, ['src/commands/start.js'], {
    env: buildEnvironment(variables),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => child.kill('SIGKILL'));
  const logLines = [];
  const baseUrl = `http://127.0.0.1:${await readListeningPort(child, logLines)}`;
  return { child, baseUrl, logLines, client: supertest(baseUrl) };
}
