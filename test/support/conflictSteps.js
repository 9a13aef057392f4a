import { screen } from '@testing-library/react-native';

import { FAULTS } from './faultProxy';
import { pressButton, pressDialogButton, restoreConnection } from './renderApp';

/** Drops every read, so that the app learns of a colleague's change only from its own write. */
export function blockReads(server) {
  server.selectFault = ({ method }) => (method === 'GET' ? FAULTS.lostRequest : FAULTS.none);
  server.dropOpenRequests();
}

/** Applies `fault` to every write. */
export function failWrites(server, fault) {
  server.selectFault = ({ method }) => (method === 'GET' ? FAULTS.none : fault);
}

/** Moves the first queued action to "Not sent", and restores the connection. */
export async function rejectFirstAction(server, services) {
  await pressButton(/^Offline/);
  await pressButton('Move to Not sent');
  await pressDialogButton('Stop sending this change?', 'Stop sending');
  await screen.findByText('Not sent');
  restoreConnection(server, services);
}
