import { createLogger } from '../logger.js';
import { startServer } from '../server.js';
import { runCommand } from './runCommand.js';

await runCommand(async (config) => {
  const logger = createLogger(config.logLevel);
  const { port, stopServer } = await startServer(config, logger);
  const stopSignal = new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  logger.info({ host: config.host, port }, 'Server listening');

  logger.info({ signal: await stopSignal }, 'Server stopping');
  await stopServer();
});
