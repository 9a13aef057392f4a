import { deleteAllTokens } from '../accounts/tokenQueries.js';
import { createPool } from '../db/pool.js';
import { createLogger } from '../logger.js';
import { runCommand } from './runCommand.js';

await runCommand(async (config) => {
  const pool = createPool(config.databaseUrl, createLogger(config.logLevel));
  try {
    console.log(`Tokens revoked: ${await deleteAllTokens(pool)}. Every user must sign in again.`);
  } finally {
    await pool.end();
  }
});
