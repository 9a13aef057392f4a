import { loadEnvironmentFile, parseConfig } from '../config.js';

/** Runs `command(config)`. A failure prints one line and exits with status 1. */
export async function runCommand(command) {
  try {
    loadEnvironmentFile();
    await command(parseConfig(process.env));
  } catch (error) {
    // ECONNREFUSED from a dual-stack host is an AggregateError with an empty message.
    console.error(error.message || `Cannot connect to DATABASE_URL: ${error.code}`);
    process.exit(1);
  }
}
