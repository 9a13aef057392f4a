import { startFakeServer } from '../../dev/fakeServer';
import { startTemporaryServer } from '../../dev/localServer/localServer';

/** Each contract suite runs against both, which keeps the fake consistent with the real server. */
export const CONTRACT_SERVERS = [
  ['the fake server', startFakeServer],
  ['the real server', startTemporaryServer],
];
