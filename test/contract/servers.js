import { startFakeServer } from '../../dev/fakeServer';
import { setUpServer } from '../support/testServers';

/** Each contract suite runs against both, which keeps the fake consistent with the real server. */
export const CONTRACT_SERVERS = [
  ['the fake server', () => setUpServer(startFakeServer)],
  ['the real server', () => setUpServer()],
];
