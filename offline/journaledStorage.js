import { ignoreError } from '../utils/async';

/** An entry is `[key, value]`. A null value means that the key is absent. */
function buildRemoval([key]) {
  return [key, null];
}

/**
 * Adds all-or-nothing writes to AsyncStorage with a rollback journal: the previous values are stored
 * under `journalKey` first, and removing that key commits the write. Calls must not overlap.
 *
 * On iOS `multiSet` continues after a failed entry. Even one value whose write failed stays in the
 * native module's memory, and the next successful write of any key persists it.
 */
export function createJournaledStorage(storage, journalKey) {
  // The previous value of each key that an uncommitted write may have changed.
  let journal = new Map();

  /** An unreadable journal, such as one over 2 MB on Android, must not prevent the launch. */
  async function readJournal() {
    try {
      return new Map(JSON.parse(await storage.getItem(journalKey)));
    } catch {
      return new Map();
    }
  }

  function saveJournal() {
    return storage.setItem(journalKey, JSON.stringify([...journal]));
  }

  async function removeJournal() {
    try {
      await storage.removeItem(journalKey);
    } catch (error) {
      // A failed removal can take effect on iOS. Unless it is undone, the write has committed.
      await saveJournal().catch(ignoreError);
      if (await storage.getItem(journalKey)) throw error;
    }
  }

  async function commitEntries(entries) {
    const storedEntries = entries.filter(([, value]) => value !== null);
    const removedKeys = entries.filter(([, value]) => value === null).map(([key]) => key);
    await saveJournal();
    if (storedEntries.length > 0) await storage.multiSet(storedEntries);
    if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
    await removeJournal();
    journal.clear();
  }

  /** After a failure `journal` still hides the uncommitted values, and the next write retries. */
  async function rollBackJournal() {
    if (journal.size > 0) await commitEntries([...journal]).catch(ignoreError);
  }

  return {
    /** Rolls back a write that the previous launch left uncommitted. Call it before any other. */
    async recoverJournal() {
      journal = await readJournal();
      await rollBackJournal();
    },

    /** `getValue` returns null for a listed key that is absent. */
    async getKeys() {
      return [...new Set([...(await storage.getAllKeys()), ...journal.keys()])];
    },

    async getValue(key) {
      return journal.has(key) ? journal.get(key) : storage.getItem(key);
    },

    /** Removes `oldEntries` and stores `newEntries`, or rejects and changes nothing. */
    async replaceEntries(oldEntries, newEntries) {
      journal = new Map([...journal, ...newEntries.map(buildRemoval), ...oldEntries]);
      const newValues = new Map([...journal, ...oldEntries.map(buildRemoval), ...newEntries]);
      try {
        await commitEntries([...newValues]);
      } catch (error) {
        await rollBackJournal();
        throw error;
      }
    },

    /** Not journaled, so that it needs no free space. */
    async removeKeys(keys) {
      await storage.multiRemove(keys);
      for (const key of keys) {
        if (journal.has(key)) journal.set(key, null);
      }
      await rollBackJournal();
    },
  };
}
