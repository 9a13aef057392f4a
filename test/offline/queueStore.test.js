import { createQueueStore } from '../../offline/queueStore';
import { createIosMemoryStorage, createMemoryStorage } from '../support/memoryStorage';

// Long enough for iOS to store its action in a separate file.
const LONG_TEXT = 'x'.repeat(2000);

function buildFields(id, type, payload) {
  return {
    id,
    type,
    payload,
    recordId: 'incident-1',
    createdAt: '2027-01-08T01:58:00.000Z',
    siteId: 'site-1',
    userId: 'user-1',
    userName: 'Amir Rahman',
    status: 'pending',
    attempts: 0,
    lastError: null,
  };
}

function buildIncident(description, id = 'incident') {
  return buildFields(id, 'incident.create', { body: { description } });
}

function buildUpload(id) {
  return buildFields(id, 'incident.addPhoto', { photoPath: `/media/${id}` });
}

function buildJson(fields) {
  return JSON.stringify({ ...buildIncident('Leak'), formatVersion: 1, sequence: 1, ...fields });
}

async function loadQueue(storage) {
  const queue = createQueueStore(storage);
  await queue.loadActions();
  return queue;
}

/** The queue's state after a launch on a copy of `values`. */
async function loadState(values, { isWritable = true } = {}) {
  const storage = Object.assign(createMemoryStorage(new Map(values)), { isWritable });
  return (await loadQueue(storage)).getState();
}

/**
 * Runs `scenario` on iOS storage, where file write number `index` succeeds unless
 * `writeResults[index]` is false. Then does so for every combination of later failures.
 */
async function runWithFailures(scenario, writeResults = []) {
  const storage = createIosMemoryStorage();
  const queue = await loadQueue(storage);
  await queue.appendActions(scenario.initialFieldSets);
  const initialState = queue.getState();
  let writeCount = 0;
  storage.diskStates = [];
  storage.canWriteFile = () => writeResults[writeCount++] ?? true;
  const [{ status }] = await Promise.allSettled([scenario.writeActions(queue)]);
  storage.canWriteFile = () => true;

  const runs = [{ storage, queue, initialState, isSaved: status === 'fulfilled' }];
  for (let index = writeResults.length; index < writeCount; index += 1) {
    const successes = Array(index - writeResults.length).fill(true);
    runs.push(...(await runWithFailures(scenario, [...writeResults, ...successes, false])));
  }
  return runs;
}

function buildAppendScenario(fieldSets) {
  return { initialFieldSets: [], writeActions: (queue) => queue.appendActions(fieldSets) };
}

function buildCorrectionScenario(oldDescription, newDescription) {
  return {
    initialFieldSets: [buildIncident(oldDescription), buildUpload('old')],
    writeActions: (queue) =>
      queue.updateAction('incident', buildIncident(newDescription, 'corrected'), {
        addedFieldSets: [buildUpload('new')],
        removedActions: [buildUpload('old')],
      }),
  };
}

describe.each([
  ['one short action', buildAppendScenario([buildIncident('Leak')])],
  ['one long action', buildAppendScenario([buildIncident(LONG_TEXT)])],
  [
    'a record with two uploads',
    buildAppendScenario([buildIncident(LONG_TEXT), buildUpload('first'), buildUpload('second')]),
  ],
  ['a correction that lengthens its action', buildCorrectionScenario('Leak', LONG_TEXT)],
  ['a correction that shortens its action', buildCorrectionScenario(LONG_TEXT, 'Leak')],
])('%s, for every combination of failed file writes on iOS,', (_description, scenario) => {
  let runs;
  let initialState;
  let savedState;
  beforeEach(async () => {
    runs = await runWithFailures(scenario);
    const [faultFreeRun] = runs;
    initialState = faultFreeRun.initialState;
    savedState = faultFreeRun.queue.getState();
  });

  test('is stored wholly or not at all when the app is killed at any point', async () => {
    for (const values of runs.flatMap((run) => run.storage.diskStates)) {
      expect([initialState, savedState]).toContainEqual(await loadState(values));
    }
  });

  test('is loaded from storage that is still full only if its write resolved', async () => {
    for (const { storage, isSaved } of runs) {
      const state = await loadState(storage.values, { isWritable: false });

      expect(state).toEqual(isSaved ? savedState : initialState);
    }
  });

  test('is not persisted by a write of another key after its own write rejected', async () => {
    expect.hasAssertions();
    for (const { storage } of runs.filter((run) => !run.isSaved)) {
      await storage.setItem('session', '{}');

      expect(await loadState(storage.values)).toEqual(initialState);
    }
  });

  test('is not persisted by the next append after its own write rejected', async () => {
    expect.hasAssertions();
    for (const { storage, queue } of runs.filter((run) => !run.isSaved)) {
      await queue.appendActions([buildIncident('Fire', 'next')]);

      const { actions } = await loadState(storage.values);
      expect(actions).toMatchObject([...initialState.actions, { id: 'next' }]);
    }
  });
});

describe('an action whose update failed on full storage', () => {
  let storage;
  let queue;
  beforeEach(async () => {
    storage = createMemoryStorage(new Map([['queue/1', buildJson()]]));
    queue = await loadQueue(storage);
    storage.isWritable = false;
    await expect(queue.updateAction('incident', { attempts: 1 })).rejects.toThrow('Write failed');
  });

  test('can be removed while storage is still full', async () => {
    await queue.removeActions(queue.getState().actions);

    expect([...storage.values.keys()]).toEqual([]);
  });

  test('is not restored by the next write after its removal', async () => {
    await queue.removeActions(queue.getState().actions);
    storage.isWritable = true;

    await queue.appendActions([buildIncident('Fire', 'next')]);

    expect([...storage.values.keys()]).toEqual(['queue/2']);
  });
});

describe('loadActions', () => {
  test.each([
    ['truncated JSON', buildJson().slice(0, -1)],
    ['the JSON null', 'null'],
    ['a later formatVersion', buildJson({ formatVersion: 99 })],
    ['an unknown type', buildJson({ type: 'visit.archive' })],
    ['no payload', buildJson({ payload: undefined })],
    ['no userId', buildJson({ userId: undefined })],
    ['the sequence of another key', buildJson({ sequence: 2 })],
    ['a value over 2 MB', buildJson(buildIncident('x'.repeat(2_000_000)))],
  ])('lists an entry with %s as unreadable, and loads the others', async (_description, text) => {
    const state = await loadState([
      ['queue/1', text],
      ['queue/2', buildJson({ id: 'readable', sequence: 2 })],
    ]);

    expect(state).toMatchObject({
      actions: [{ id: 'readable' }],
      unreadableEntries: [{ key: 'queue/1' }],
    });
  });

  test('finds the site and the author in a truncated entry', async () => {
    const { unreadableEntries } = await loadState([['queue/1', buildJson().slice(0, -20)]]);

    expect(unreadableEntries).toMatchObject([
      { siteId: 'site-1', userId: 'user-1', userName: 'Amir Rahman' },
    ]);
  });

  test('ignores a listed key whose file iOS has deleted', async () => {
    expect(await loadState([['queue/1', null]])).toEqual({ actions: [], unreadableEntries: [] });
  });

  test('loads the actions when the journal is malformed', async () => {
    const { actions } = await loadState([
      ['queueJournal', '[["queue/1"'],
      ['queue/1', buildJson()],
    ]);

    expect(actions).toMatchObject([{ id: 'incident' }]);
  });
});
