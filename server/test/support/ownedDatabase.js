import { randomUUID } from 'node:crypto';

import { createTemporaryDatabase, runAdminStatement } from './databases.js';

/** Creates an empty database. `url` authenticates as its owner, a new unprivileged role. */
export async function createOwnedDatabase() {
  const { name, url, dropDatabase } = await createTemporaryDatabase();
  const ownerUrl = Object.assign(new URL(url), { username: name, password: randomUUID() });
  await runAdminStatement(
    `CREATE ROLE ${name} LOGIN PASSWORD '${ownerUrl.password}' ROLE CURRENT_USER`
  );
  await runAdminStatement(`ALTER DATABASE ${name} OWNER TO ${name}`);
  return {
    url: ownerUrl.href,
    async dropDatabase() {
      await dropDatabase();
      await runAdminStatement(`DROP ROLE ${name}`);
    },
  };
}
