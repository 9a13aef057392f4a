import { parsePhotoId } from '@gatebook/domain/media';

import { CONTRACT_SERVERS } from './servers';
import * as incidentsApi from '../../api/incidents';
import { deleteMedia, uploadMedia } from '../../api/media';
import { INCIDENT_FIELDS } from '../../dev/sampleData/incidents';
import { SAMPLE_PNG } from '../support/fakePhotos';
import { createUserClient } from '../support/userClient';

describe.each(CONTRACT_SERVERS)('%s', (_name, setUpFixture) => {
  const fixture = setUpFixture();
  let client;
  let incident;
  beforeEach(async () => {
    client = createUserClient(fixture.server, fixture.guard);
    incident = await createIncident();
  });

  function createIncident(fields) {
    return incidentsApi.createIncident(client, {
      siteId: fixture.site.id,
      ...INCIDENT_FIELDS,
      ...fields,
    });
  }

  function closeIncident() {
    return fixture.supervisor.patch(`/incidents/${incident.id}`, { status: 'closed' });
  }

  function uploadPhoto(parts, requestOptions) {
    const file = new Blob([SAMPLE_PNG]);
    return uploadMedia(client, { incidentId: incident.id, ...parts, file }, requestOptions);
  }

  function downloadPhoto(path) {
    const headers = { Authorization: `Bearer ${fixture.supervisor.token}` };
    return fetch(fixture.server.baseUrl + path, { headers });
  }

  async function getPhotoPaths() {
    return (await incidentsApi.getIncident(client, incident.id)).photoPaths;
  }

  test('reports an incident as open', () => {
    expect(incident).toMatchObject({ status: 'open', reporterName: 'Amir Rahman', photoPaths: [] });
  });

  test('rejects a blank description', async () => {
    await expect(createIncident({ description: ' ' })).rejects.toMatchObject({
      status: 400,
      field: 'description',
    });
  });

  test.each([{ status: 'open' }, { severity: 'low' }])('filters the list by %j', async (filter) => {
    await closeIncident();
    const { id } = await createIncident({ severity: 'low' });

    const page = await incidentsApi.listIncidents(client, { siteId: fixture.site.id, ...filter });

    expect(page.items).toMatchObject([{ id }]);
  });

  test('returns the name of the supervisor who closes an incident', async () => {
    expect(await closeIncident()).toMatchObject({
      status: 'closed',
      closedByName: 'Mei Lin Chong',
    });
  });

  test('rejects an edit of a closed incident', async () => {
    await closeIncident();

    await expect(
      incidentsApi.updateIncident(client, incident.id, { severity: 'low' })
    ).rejects.toMatchObject({ status: 409, code: 'incident_closed' });
  });

  test('adds a retried upload once', async () => {
    const requestOptions = { headers: { 'Idempotency-Key': 'key-1' } };
    await uploadPhoto({}, requestOptions);

    const { path } = await uploadPhoto({}, requestOptions);

    expect(await getPhotoPaths()).toEqual([path]);
  });

  test('rejects a sixth photo', async () => {
    await Promise.all(Array.from({ length: 5 }, () => uploadPhoto()));

    await expect(uploadPhoto()).rejects.toMatchObject({ status: 409, code: 'photo_limit_reached' });
  });

  test('adds a photo that was queued after the incident was closed', async () => {
    const { closedAt } = await closeIncident();
    const queuedAt = new Date(Date.parse(closedAt) + 1000).toISOString();

    const { path } = await uploadPhoto({ queuedAt });

    expect(await getPhotoPaths()).toEqual([path]);
  });

  test.each(['', '/thumbnail'])('serves /media/:id%s', async (suffix) => {
    const { path } = await uploadPhoto();

    const response = await downloadPhoto(path + suffix);

    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
  });

  test('removes a photo', async () => {
    const { path } = await uploadPhoto();

    await deleteMedia(client, parsePhotoId(path));

    expect(await getPhotoPaths()).toEqual([]);
  });

  test('accepts a repeated removal of a photo', async () => {
    const { path } = await uploadPhoto();
    await deleteMedia(client, parsePhotoId(path));

    await expect(deleteMedia(client, parsePhotoId(path))).resolves.toBeUndefined();
  });

  test('deletes a photo with its incident', async () => {
    const { path } = await uploadPhoto();

    await incidentsApi.deleteIncident(client, incident.id);

    expect((await downloadPhoto(path)).status).toBe(404);
  });
});
