import { createStore, type StoreApi } from 'zustand/vanilla';

import type { UserDataStorage } from '../database/createUserDataStorage';
import type {
  CompleteUserData,
  DeferredKey,
  LoadedUserData,
  UserData,
  UserDataSnapshot,
} from '../domain/userData/userData';

const DEFERRED_KEYS: DeferredKey[] = ['noteDrafts', 'review', 'quiz'];

/** Must be pure: it runs once for the screen, once for the database, and again after a failed save. */
export type UserDataUpdate = (data: UserData) => UserData;

export interface UserDataStore extends Pick<
  StoreApi<UserData>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Shows `update` at once and saves it in call order. Resolves to false if it was rolled back. */
  commit: (update: UserDataUpdate) => Promise<boolean>;
  /** Reads a deferred part unless it is loaded. Rejects if the read fails. */
  load: (key: DeferredKey) => Promise<void>;
  /** Commits `update` once the deferred parts that it changes are loaded. */
  commitLoaded: <Key extends DeferredKey>(
    keys: Key[],
    update: (data: LoadedUserData<Key>) => UserData,
  ) => Promise<boolean>;
  /** Loads every deferred part, and resolves once the earlier updates are saved. Rejects if a read fails. */
  readSnapshot: () => Promise<UserDataSnapshot>;
  /** Saves the data that `update` returns and appends its `reviewLogs`. Shows the result only once it is saved. */
  commitSnapshot: (update: (snapshot: UserDataSnapshot) => UserDataSnapshot) => Promise<boolean>;
  /** Moves what is readable from a damaged database to a new one. Rejects if that fails. */
  replaceDatabase: () => Promise<void>;
}

interface UserDataStoreOptions extends Omit<UserDataStorage, 'load'> {
  initialData: UserData;
  onSaveError: (error: unknown) => void;
}

/** The state is always the stored data with the pending updates applied. */
export function createUserDataStore({
  initialData,
  save,
  loadDeferred,
  loadReviewLogs,
  replaceDatabase,
  onSaveError,
}: UserDataStoreOptions): UserDataStore {
  const { getState, getInitialState, setState, subscribe } = createStore(() => initialData);
  const pendingUpdates: UserDataUpdate[] = [];
  let storedData = initialData;
  let lastTask: Promise<unknown> = Promise.resolve();

  /** Runs the database tasks one at a time, so that no read sees an open transaction. */
  function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  }

  function rebuildState(): void {
    setState(pendingUpdates.reduce((data, pendingUpdate) => pendingUpdate(data), storedData));
  }

  async function saveUpdate(update: UserDataUpdate): Promise<boolean> {
    try {
      const nextData = update(storedData);
      await save(storedData, nextData);
      storedData = nextData;
      pendingUpdates.shift();
      return true;
    } catch (error) {
      pendingUpdates.shift();
      rebuildState();
      onSaveError(error);
      return false;
    }
  }

  function commit(update: UserDataUpdate): Promise<boolean> {
    const nextState = update(getState());
    pendingUpdates.push(update);
    const result = enqueue(() => saveUpdate(update));
    setState(nextState);
    return result;
  }

  async function loadPart(key: DeferredKey): Promise<void> {
    if (storedData[key]) return;
    const loadedPart = await loadDeferred(key);
    storedData = { ...storedData, ...loadedPart };
    setState(loadedPart);
  }

  function load(key: DeferredKey): Promise<void> {
    return enqueue(() => loadPart(key));
  }

  async function readSnapshot(): Promise<UserDataSnapshot> {
    for (const key of DEFERRED_KEYS) await loadPart(key);
    return { data: storedData as CompleteUserData, reviewLogs: await loadReviewLogs() };
  }

  const commitLoaded: UserDataStore['commitLoaded'] = async (keys, update) => {
    try {
      for (const key of keys) if (!getState()[key]) await load(key);
    } catch (error) {
      onSaveError(error);
      return false;
    }
    return commit(update as UserDataUpdate);
  };

  const commitSnapshot: UserDataStore['commitSnapshot'] = (update) =>
    enqueue(async () => {
      try {
        const { data, reviewLogs } = update(await readSnapshot());
        await save(storedData, data, reviewLogs);
        storedData = data;
        rebuildState();
        return true;
      } catch (error) {
        onSaveError(error);
        return false;
      }
    });

  return {
    getState,
    getInitialState,
    subscribe,
    commit,
    load,
    commitLoaded,
    readSnapshot: () => enqueue(readSnapshot),
    commitSnapshot,
    replaceDatabase: () => enqueue(async () => replaceDatabase(await readSnapshot())),
  };
}
