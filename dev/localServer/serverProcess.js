import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

// pino's numeric level for "warn".
const WARN_LOG_LEVEL = 40;

function getCommandPath(commandName) {
  if (!existsSync('server/node_modules')) {
    throw new Error('server/node_modules is missing. Run: npm ci --prefix server');
  }
  return `server/src/commands/${commandName}.js`;
}

export async function runServerCommand(commandName, commandArguments, variables) {
  await promisify(execFile)(process.execPath, [getCommandPath(commandName), ...commandArguments], {
    env: { ...process.env, ...variables },
  });
}

/** Starts the real server, and prints its warnings and errors. Resolves once it listens. */
export async function spawnServer(variables) {
  const child = spawn(process.execPath, [getCommandPath('start')], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...variables },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'exit');

  const port = await new Promise((resolve, reject) => {
    exitPromise.then(([exitCode]) => reject(new Error(`The server exited with code ${exitCode}`)));
    createInterface({ input: child.stdout }).on('line', (line) => {
      const entry = line.startsWith('{"level"') ? JSON.parse(line) : null;
      if (entry?.msg === 'Server listening') resolve(entry.port);
      if (!entry || entry.level >= WARN_LOG_LEVEL) process.stderr.write(`${line}\n`);
    });
  });

  async function stopServer() {
    child.kill();
    await exitPromise;
  }

  return { port, baseUrl: `http://127.0.0.1:${port}`, exitPromise, stopServer };
}
