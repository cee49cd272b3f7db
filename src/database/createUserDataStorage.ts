import { loadUserData } from './loadUserData';
import { saveUserData } from './saveUserData';
import type { Database } from './schema';
import type { UserData } from '../domain/userData/userData';

export interface UserDataStorage {
  load: () => Promise<UserData>;
  save: (previous: UserData, next: UserData) => Promise<void>;
}

export function createUserDataStorage(database: Database): UserDataStorage {
  return {
    load: () => loadUserData(database),
    save: (previous, next) => saveUserData(database, previous, next),
  };
}
