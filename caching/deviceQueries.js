import { createRecordQuery } from './recordQuery';
import { getDevice, listDevices } from '../api/devices';
import { fetchAllPages } from '../api/pagination';
import { compareAscending } from '../utils/comparators';

export const deviceCollection = { name: 'devices' };

/** The devices of all the supervisor's sites, cached under `selectedSite`. */
export function createDeviceListQuery(selectedSite) {
  return {
    key: 'all',
    siteId: selectedSite.id,
    collection: deviceCollection,
    fetchPage: (client) => fetchAllPages((page) => listDevices(client, page)),
    matchesRecord: () => true,
    compareRecords: compareAscending((device) => device.name.toLowerCase()),
  };
}

export function createDeviceQuery(site, deviceId) {
  return createRecordQuery(site, deviceCollection, deviceId, getDevice);
}
