import { createStore, type StoreApi } from 'zustand/vanilla';

import type { UserDataStorage } from '../database/createUserDataStorage';
import type { DeferredKey, LoadedUserData, UserData } from '../domain/userData/userData';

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
}

interface UserDataStoreOptions extends Pick<UserDataStorage, 'save' | 'loadDeferred'> {
  initialData: UserData;

  onSaveError: (error: unknown) => void;
}

/** The state is always the stored data with the pending updates applied. */
export function createUserDataStore({
  initialData,
  save,
  loadDeferred,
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

  async function saveUpdate(update: UserDataUpdate): Promise<boolean> {
    try {
      const nextData = update(storedData);
      await save(storedData, nextData);
      storedData = nextData;
      pendingUpdates.shift();
      return true;
    } catch (error) {
      pendingUpdates.shift();
      setState(pendingUpdates.reduce((data, pendingUpdate) => pendingUpdate(data), storedData));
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

  function load(key: DeferredKey): Promise<void> {
    return enqueue(async () => {
      if (storedData[key]) return;
      const loadedPart = await loadDeferred(key);
      storedData = { ...storedData, ...loadedPart };
      setState(loadedPart);
    });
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

  return { getState, getInitialState, subscribe, commit, load, commitLoaded };
}
