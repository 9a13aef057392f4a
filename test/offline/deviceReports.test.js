import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';

import { RequestError } from '../../api/RequestError';
import {
  HEARTBEAT_INTERVAL_MS,
  REPORT_DELAY_MS,
  startDeviceReporter,
} from '../../stores/deviceReporter';
import { createFakeServices } from '../support/fakeServices';

let queue, connection, post, stopDeviceReporter;

function listReports() {
  return post.mock.calls.map(([, report]) => report);
}

beforeEach(async () => {
  jest.useFakeTimers();
  post = jest.fn();
  queue = createStore(() => ({ actions: [], unreadableEntries: [] }));
  connection = createStore(() => ({ isOnline: true }));
  const lastSession = { user: { id: randomUUID() }, siteId: randomUUID() };
  const session = { ...createStore(() => ({})), getLastSession: () => lastSession };
  const deviceIdentity = { getDeviceId: randomUUID };
  stopDeviceReporter = startDeviceReporter(createFakeServices(), {
    deviceIdentity,
    session,
    credentials: { getClient: () => ({ post }) },
    queue,
    connection,
  });
  await jest.advanceTimersByTimeAsync(REPORT_DELAY_MS);
  post.mockClear();
});

afterEach(() => {
  stopDeviceReporter();
  jest.useRealTimers();
});

test('sends one report for several changes of the queue', async () => {
  queue.setState({ actions: [{ status: 'pending' }, { status: 'rejected' }] });
  queue.setState({ unreadableEntries: [{}] });

  await jest.advanceTimersByTimeAsync(2 * REPORT_DELAY_MS);

  expect(listReports()).toMatchObject([{ appVersion: '1.1.0', unsentCount: 1, rejectedCount: 2 }]);
});

test('sends no report for an action that is acknowledged within the delay', async () => {
  queue.setState({ actions: [{ status: 'pending' }] });
  queue.setState({ actions: [] });

  await jest.advanceTimersByTimeAsync(REPORT_DELAY_MS);

  expect(listReports()).toEqual([]);
});

test('sends one report per heartbeat while nothing changes', async () => {
  await jest.advanceTimersByTimeAsync(3 * HEARTBEAT_INTERVAL_MS);

  expect(listReports()).toHaveLength(3);
});

test('repeats a report that got no response after the reconnection', async () => {
  post.mockRejectedValueOnce(new RequestError());
  queue.setState({ actions: [{ status: 'rejected' }] });
  await jest.advanceTimersByTimeAsync(REPORT_DELAY_MS);
  connection.setState({ isOnline: false });

  connection.setState({ isOnline: true });
  await jest.advanceTimersByTimeAsync(REPORT_DELAY_MS);

  expect(listReports()).toMatchObject([{ rejectedCount: 1 }, { rejectedCount: 1 }]);
});

test('sends a due report during a reconnection that is shorter than the delay', async () => {
  connection.setState({ isOnline: false });
  queue.setState({ actions: [{ status: 'pending' }] });
  await jest.advanceTimersByTimeAsync(REPORT_DELAY_MS);

  connection.setState({ isOnline: true });
  connection.setState({ isOnline: false });

  expect(listReports()).toMatchObject([{ unsentCount: 1 }]);
});
