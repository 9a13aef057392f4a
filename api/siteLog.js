/**
 * @param {import('./schema').operations['listSiteNotes']['parameters']['query']} params
 * @returns {Promise<import('./schema').SiteNotePage>}
 */
export async function listNotes(client, params) {
  const { data } = await client.get('/site-notes', { params });
  return data;
}

/**
 * @param {import('./schema').NewSiteNote} note
 * @returns {Promise<import('./schema').SiteNote>}
 */
export async function createNote(client, note, requestOptions) {
  const { data } = await client.post('/site-notes', note, requestOptions);
  return data;
}

/**
 * @param {import('./schema').SiteNoteChanges} changes
 * @returns {Promise<import('./schema').SiteNote>}
 */
export async function updateNote(client, id, changes) {
  const { data } = await client.patch(`/site-notes/${id}`, changes);
  return data;
}

export async function deleteNote(client, id) {
  await client.delete(`/site-notes/${id}`);
}

/**
 * @param {import('./schema').NewSiteNoteAcknowledgement} acknowledgement
 * @returns {Promise<import('./schema').SiteNote | ''>} Empty when the note has been deleted.
 */
export async function acknowledgeNote(client, id, acknowledgement, requestOptions) {
  const path = `/site-notes/${id}/acknowledge`;
  const { data } = await client.post(path, acknowledgement, requestOptions);
  return data;
}

/** @param {import('./schema').ReadSiteNotes} readNotes */
export async function markNotesRead(client, readNotes, requestOptions) {
  await client.post('/site-notes/mark-read', readNotes, requestOptions);
}
