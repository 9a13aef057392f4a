import { migrateDatabase } from '../migrate.js';
import { runCommand } from './runCommand.js';

await runCommand(async (config) => {
  const migrations = await migrateDatabase(config.databaseUrl);
  console.log(`Migrations applied: ${migrations.length}. The database is up to date.`);
});
