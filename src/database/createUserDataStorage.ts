import { loadDeferredData } from './loadDeferredData';
import { loadUserData } from './loadUserData';
import { saveUserData } from './saveUserData';
import type { Database } from './schema';
import type { DeferredKey, UserData } from '../domain/userData/userData';

export interface UserDataStorage {
  load: () => Promise<UserData>;
  loadDeferred: (key: DeferredKey) => Promise<Partial<UserData>>;
  save: (previous: UserData, next: UserData) => Promise<void>;
}

export function createUserDataStorage(database: Database): UserDataStorage {
  return {
    load: () => loadUserData(database),
    loadDeferred: (key) => loadDeferredData(database, key),
    save: (previous, next) => saveUserData(database, previous, next),
  };
}
