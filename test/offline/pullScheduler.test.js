import { createPullScheduler } from '../../offline/feed/pullScheduler';

let hasOpenRollCall;
let isInForeground;
let runPull;
let scheduler;

beforeEach(() => {
  jest.useFakeTimers();
  hasOpenRollCall = false;
  isInForeground = true;
  runPull = jest.fn(async () => {});
  scheduler = createPullScheduler({
    runPull,
    isInForeground: () => isInForeground,
    hasOpenRollCall: () => hasOpenRollCall,
  });
  scheduler.startScheduler();
});
afterEach(() => jest.useRealTimers());

function listPullOptions() {
  return runPull.mock.calls.map(([options]) => options);
}

test('follows a pull that does not wait with at most one long poll a second', async () => {
  await scheduler.pullNow();

  await jest.advanceTimersByTimeAsync(2500);

  expect(listPullOptions().map(({ isLongPoll }) => isLongPoll)).toEqual([false, true, true]);
});

test('starts up to four pulls a second during a roll call', async () => {
  hasOpenRollCall = true;
  await scheduler.pullNow();

  await jest.advanceTimersByTimeAsync(900);

  expect(runPull).toHaveBeenCalledTimes(4);
});

test('starts no pull in the background', async () => {
  await scheduler.pullNow();
  isInForeground = false;

  await jest.advanceTimersByTimeAsync(60_000);

  expect(runPull).toHaveBeenCalledTimes(1);
});

test('pullNow aborts the open pull', async () => {
  runPull.mockReturnValueOnce(new Promise(() => {}));
  scheduler.pullNow();

  await scheduler.pullNow();

  expect(listPullOptions()[0].signal.aborted).toBe(true);
});

test('retries after 2, 4, 8 and 15 s, without waiting for a change', async () => {
  runPull.mockRejectedValue(new Error('No response'));
  await scheduler.pullNow();

  await jest.advanceTimersByTimeAsync(29_000);

  expect(listPullOptions().map(({ isLongPoll }) => isLongPoll)).toEqual(Array(5).fill(false));
});

test('ends the backoff when another request reaches the server', async () => {
  runPull.mockRejectedValueOnce(new Error('No response'));
  await scheduler.pullNow();

  scheduler.handleReachability(true);

  expect(runPull).toHaveBeenCalledTimes(2);
});
