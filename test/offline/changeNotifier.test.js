import { createStore } from 'zustand/vanilla';

import { createChangeNotifier } from '../../stores/changeNotifier';

let cache;
let queue;
let notifiedQueueLengths;
let unsubscribe;

beforeEach(() => {
  jest.useFakeTimers();
  cache = createStore(() => ({ collections: {} }));
  queue = createStore(() => ({ actions: [{}, {}, {}, {}] }));
  notifiedQueueLengths = [];
  unsubscribe = createChangeNotifier({
    cache,
    acknowledged: createStore(() => ({ actions: [] })),
    queue,
  }).subscribe(() => notifiedQueueLengths.push(queue.getState().actions.length));
});
afterEach(() => jest.useRealTimers());

function sendActions(actionCount) {
  for (let index = 0; index < actionCount; index += 1) {
    cache.setState({ collections: {} });
    queue.setState(({ actions }) => ({ actions: actions.slice(1) }));
  }
}

test('notifies immediately for only the first sent action of a backlog', () => {
  sendActions(3);

  expect(notifiedQueueLengths).toEqual([4, 3]);
});

test('notifies once for the later actions of a backlog after 3 s', () => {
  sendActions(3);

  jest.advanceTimersByTime(3000);

  expect(notifiedQueueLengths).toEqual([4, 3, 1]);
});

test('notifies immediately when the queue becomes empty', () => {
  sendActions(4);

  expect(notifiedQueueLengths).toEqual([4, 3, 0]);
});

test('notifies immediately when an action is appended during a backlog', () => {
  sendActions(3);

  queue.setState(({ actions }) => ({ actions: [...actions, {}] }));

  expect(notifiedQueueLengths).toEqual([4, 3, 2]);
});

test('notifies immediately of a cache change after the throttle interval has elapsed', () => {
  sendActions(1);
  jest.advanceTimersByTime(3000);

  cache.setState({ collections: {} });

  expect(notifiedQueueLengths).toEqual([4, 3, 3]);
});

test('clears its timer when the last listener unsubscribes', () => {
  sendActions(1);

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});

test('starts no timer without a listener', () => {
  unsubscribe();

  sendActions(1);

  expect(jest.getTimerCount()).toBe(0);
});
