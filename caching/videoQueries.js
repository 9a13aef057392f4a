import { fetchAllPages } from '../api/pagination';
import { listVideos } from '../api/videos';
import { compareAscending } from '../utils/comparators';

export const videoCollection = { name: 'videos' };

export function createVideosQuery(site) {
  return {
    key: 'all',
    siteId: site.id,
    collection: videoCollection,
    fetchPage: (client) => fetchAllPages((page) => listVideos(client, page)),
    matchesRecord: () => true,
    compareRecords: compareAscending((video) => video.order),
  };
}
