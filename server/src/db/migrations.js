import { readdirSync } from 'node:fs';
import { parse as parsePath } from 'node:path';
import { fileURLToPath } from 'node:url';

import { isUndefinedTable } from './errors.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
export const MIGRATIONS_TABLE = 'schema_migrations';

/** Like node-pg-migrate, it ignores dotfiles. */
export function listMigrationNames() {
  return readdirSync(MIGRATIONS_DIRECTORY)
    .filter((fileName) => !fileName.startsWith('.'))
    .map((fileName) => parsePath(fileName).name);
}

export async function selectAppliedMigrationNames(pool) {
  try {
    const { rows } = await pool.query(`SELECT name FROM ${MIGRATIONS_TABLE}`);
    return rows.map((row) => row.name);
  } catch (error) {
    if (isUndefinedTable(error)) return [];
    throw error;
  }
}

/** True between the migrations and the end of `rewriteStaleColumns`. */
export async function hasStaleColumns(pool) {
  const { rowCount } = await pool.query('SELECT FROM stale_columns');
  return rowCount > 0;
}
