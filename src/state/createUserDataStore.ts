import { createStore, type StoreApi } from 'zustand/vanilla';

import type { UserData } from '../domain/userData/userData';

/** Must be pure: it runs once for the screen, once for the database, and again after a failed save. */
export type UserDataUpdate = (data: UserData) => UserData;

export interface UserDataStore extends Pick<
  StoreApi<UserData>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Shows `update` at once and saves it in call order. Resolves to false if it was rolled back. */
  commit: (update: UserDataUpdate) => Promise<boolean>;
}

interface UserDataStoreOptions {
  initialData: UserData;
  save: (previous: UserData, next: UserData) => Promise<void>;
  onSaveError: (error: unknown) => void;
}

/** The state is always the stored data with the pending updates applied. */
export function createUserDataStore({ initialData, save, onSaveError }: UserDataStoreOptions): UserDataStore {
  const { getState, getInitialState, setState, subscribe } = createStore(() => initialData);
  const pendingUpdates: UserDataUpdate[] = [];
  let storedData = initialData;
  let lastSave = Promise.resolve(true);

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
    const result = lastSave.then(() => saveUpdate(update));
    lastSave = result;
    setState(nextState);
    return result;
  }

  return { getState, getInitialState, subscribe, commit };
}
