import { checkEdit } from '../audit/editConflicts.js';
import { recordAudit } from '../audit/recordAudit.js';
import { ApiError } from '../http/errors.js';
import * as queries from './queries.js';

const recordType = 'video';

export async function getVideo(db, _user, id) {
  const video = await queries.findVideo(db, id);
  if (!video) throw new ApiError('not_found');
  return video;
}

export async function createVideo(db, user, id, fields) {
  const video = { ...fields, id };
  await queries.lockVideos(db);
  await queries.insertVideo(db, video);
  await recordAudit(db, user, { recordType, action: 'create', newValues: video });
}

export async function updateVideo(db, user, id, edit) {
  await queries.lockVideos(db);
  const video = await getVideo(db, user, id);
  const changes = await checkEdit(db, video, edit);
  await queries.updateVideoRow(db, { ...video, ...changes });
  await recordAudit(db, user, {
    recordType,
    action: 'update',
    oldValues: video,
    newValues: changes,
  });
}

export async function reorderVideos(db, user, _id, edit) {
  await queries.lockVideos(db);
  const { videoIds } = await checkEdit(db, { videoIds: await queries.selectVideoIds(db) }, edit);
  for (const [index, id] of videoIds.entries()) {
    const order = index + 1;
    const video = await getVideo(db, user, id);
    if (video.order !== order) await updateVideo(db, user, id, { order });
  }
}

export async function deleteVideo(db, user, id) {
  await queries.lockVideos(db);
  const video = await getVideo(db, user, id);
  await queries.deleteVideoRow(db, id);
  await recordAudit(db, user, { recordType, action: 'delete', oldValues: video });
}
