import { loadDeferredData, loadReviewLogs, salvageDeferredData } from './loadDeferredData';
import { loadUserData, salvageUserData } from './loadUserData';
import { openDatabase } from './openDatabase';
import { saveUserData } from './saveUserData';
import type { Database, RowSource } from './schema';
import { classifyStorageError, type StorageProblem } from './storageProblem';
import type { ReviewLog } from '../domain/review/reviewLog';
import { EMPTY_USER_DATA } from '../domain/userData/emptyUserData';
import type { DeferredKey, UserData, UserDataSnapshot } from '../domain/userData/userData';
import type { SqliteConnection } from '../services/services';

const UNREADABLE_SOURCE: RowSource = {
  getRows: () => Promise.reject(new Error('The database is not readable')),
};

/** While there is a `StorageProblem`, `save` writes nothing, and a table that cannot be read is empty. */
export interface UserDataStorage {
  /** Opens the database and reads the launch data. A failure is reported as a problem. */
  load: () => Promise<UserData>;
  loadDeferred: (key: DeferredKey) => Promise<Partial<UserData>>;
  loadReviewLogs: () => Promise<ReviewLog[]>;
  save: (previous: UserData, next: UserData, reviewLogs?: ReviewLog[]) => Promise<void>;
  /** Archives the damaged database, and stores `snapshot` in a new one. */
  replaceDatabase: (snapshot: UserDataSnapshot) => Promise<void>;
}

export function createUserDataStorage(
  openConnection: () => Promise<SqliteConnection>,
  onProblemChange: (problem: StorageProblem | null) => void,
): UserDataStorage {
  // The connection to a damaged or newer database stays open: closing it would checkpoint the WAL into the file.
  let connection: SqliteConnection | undefined;
  let database: Database | undefined;
  let problem: StorageProblem | null = null;

  function setProblem(nextProblem: StorageProblem | null): void {
    problem = nextProblem;
    onProblemChange(problem);
  }

  /** Rethrows an error that is not damage, because a retry can succeed. */
  function handleQueryError(error: unknown): void {
    if (classifyStorageError(error) !== 'damaged') throw error;
    setProblem('damaged');
  }

  function getSalvageSource(): RowSource {
    return problem === 'damaged' && connection ? connection : UNREADABLE_SOURCE;
  }

  async function read<Result>(
    load: (source: RowSource) => Promise<Result>,
    salvage: (source: RowSource) => Promise<Result>,
  ): Promise<Result> {
    try {
      if (database && !problem) return await load(database);
    } catch (error) {
      handleQueryError(error);
    }
    return salvage(getSalvageSource());
  }

  return {
    async load() {
      try {
        connection = await openConnection();
        database = await openDatabase(connection);
        return await loadUserData(database);
      } catch (error) {
        setProblem(classifyStorageError(error));
        if (problem === 'unavailable') await connection?.close().catch(() => undefined);
        return salvageUserData(getSalvageSource());
      }
    },

    loadDeferred: (key) =>
      read(
        (source) => loadDeferredData(source, key),
        (source) => salvageDeferredData(source, key),
      ),

    loadReviewLogs: () => read(loadReviewLogs, (source) => loadReviewLogs(source).catch(() => [])),

    async save(previous, next, reviewLogs) {
      if (database && !problem)
        await saveUserData(database, previous, next, reviewLogs).catch(handleQueryError);
    },

    async replaceDatabase({ data, reviewLogs }) {
      await connection?.archive();
      // If the open fails, a retry has nothing to archive.
      connection = undefined;
      connection = await openConnection();
      database = await openDatabase(connection);
      await saveUserData(database, EMPTY_USER_DATA, data, reviewLogs);
      setProblem(null);
    },
  };
}
