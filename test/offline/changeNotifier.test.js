import { createStore } from 'zustand/vanilla';

import { createChangeNotifier } from '../../stores/changeNotifier';

let cache;
let queue;
let notifiedQueueLengths;

beforeEach(() => {
  jest.useFakeTimers();
  cache = createStore(() => ({ collections: {} }));
  queue = createStore(() => ({ actions: [{}, {}, {}, {}] }));
  notifiedQueueLengths = [];
  createChangeNotifier({ cache, queue }).subscribe(() =>
    notifiedQueueLengths.push(queue.getState().actions.length)
  );
});
afterEach(() => jest.useRealTimers());

function sendActions(actionCount) {
  for (let index = 0; index < actionCount; index += 1) {
    cache.setState({ collections: {} });
    queue.setState(({ actions }) => ({ actions: actions.slice(1) }));
  }
}

test('reports only the first action of a backlog at once', () => {
  sendActions(3);

  expect(notifiedQueueLengths).toEqual([4, 3]);
});

test('reports the later actions of a backlog together after 3 s', () => {
  sendActions(3);

  jest.advanceTimersByTime(3000);

  expect(notifiedQueueLengths).toEqual([4, 3, 1]);
});

test('reports the end of a backlog at once', () => {
  sendActions(4);

  expect(notifiedQueueLengths).toEqual([4, 3, 0]);
});

test('reports a new action at once during a backlog', () => {
  sendActions(3);

  queue.setState(({ actions }) => ({ actions: [...actions, {}] }));

  expect(notifiedQueueLengths).toEqual([4, 3, 2]);
});

test('reports a cache change at once when a backlog has stalled', () => {
  sendActions(1);
  jest.advanceTimersByTime(3000);

  cache.setState({ collections: {} });

  expect(notifiedQueueLengths).toEqual([4, 3, 3]);
});
