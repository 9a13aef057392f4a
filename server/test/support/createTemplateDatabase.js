import { migrateDatabase } from '../../src/migrate.js';
import { createTemporaryDatabase } from './databases.js';

/** Vitest's global setup: migrates the template database that each test file clones. */
export default async function createTemplateDatabase(project) {
  const template = await createTemporaryDatabase();
  await migrateDatabase(template.url);
  project.provide('templateDatabaseName', template.name);
  return template.dropDatabase;
}
