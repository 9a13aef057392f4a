/** Returns `{id, name, logo}`. `logo` is a JPEG. */
export async function findOrganisation(db) {
  const { rows } = await db.query(`SELECT id, name, logo FROM organisation`);
  return rows[0];
}

export async function lockOrganisation(db) {
  const { rows } = await db.query(`SELECT id, name FROM organisation FOR UPDATE`);
  return rows[0];
}

export async function updateName(db, name) {
  await db.query(`UPDATE organisation SET name = $1`, [name]);
}

export async function updateLogo(db, logo) {
  await db.query(`UPDATE organisation SET logo = $1`, [logo]);
}
