import { createLogger } from '../logger.js';
import { startServer } from '../server.js';
import { runCommand } from './runCommand.js';

// The time to close the database connections, which a frozen database never acknowledges.
const DISCONNECT_TIMEOUT_MS = 2000;

await runCommand(async (config) => {
  const logger = createLogger(config.logLevel);
  const { port, stopServer } = await startServer(config, logger);
  const stopSignal = new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  logger.info({ host: config.host, port }, 'Server listening');

  logger.info({ signal: await stopSignal }, 'Server stopping');
  const timeoutMs = config.shutdownTimeoutMs + DISCONNECT_TIMEOUT_MS;
  setTimeout(() => {
    logger.error({ timeoutMs }, 'Shutdown timed out');
    process.exit(1);
  }, timeoutMs).unref();
  await stopServer();
});
