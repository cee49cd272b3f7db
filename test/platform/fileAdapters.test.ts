import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { Platform } from 'react-native';

import { archiveDatabase } from '../../src/platform/archiveDatabase';
import { expoFiles } from '../../src/platform/expoFiles';
import { readDatabaseFiles } from '../fixtures/storageDriver';
import { createTemporaryDirectory } from '../fixtures/testDatabase';

jest.mock('expo-file-system', () => jest.requireActual('../fixtures/nodeFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

let directory;

function listJsonFiles() {
  return readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith('.json'))
    .map((name) => path.basename(name));
}

beforeEach(() => {
  directory = createTemporaryDirectory();
  Paths.cache = { path: directory };
});

describe('expoFiles', () => {
  it('shares a file that holds the JSON', async () => {
    let sharedText;
    shareAsync.mockImplementationOnce(async (uri) => (sharedText = readFileSync(new File(uri).path, 'utf8')));
    await expoFiles.shareJsonFile('backup.json', '"🛫"');
    expect(sharedText).toBe('"🛫"');
  });

  it('leaves no shared file in the cache on iOS, and only the latest on Android', async () => {
    await expoFiles.shareJsonFile('first.json', '{}');
    await expoFiles.shareJsonFile('second.json', '{}');
    expect(listJsonFiles()).toEqual(Platform.OS === 'ios' ? [] : ['second.json']);
  });

  it('deletes the copy of a picked file on release', async () => {
    const copy = new File(Paths.cache, 'copy.json');
    await copy.write('{}');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'backup.json', uri: copy.uri }] });
    (await expoFiles.pickJsonFile()).release();
    expect(listJsonFiles()).toEqual([]);
  });

  it('returns null for a cancelled picker', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await expoFiles.pickJsonFile()).toBeNull();
  });
});

describe('archiveDatabase', () => {
  function openDatabaseWithWal() {
    const databasePath = path.join(directory, 'user-data.db');
    const connection = new DatabaseSync(databasePath);
    connection.exec('PRAGMA journal_mode = WAL; CREATE TABLE notes (text TEXT)');
    return { databasePath, closeAsync: async () => connection.close() };
  }

  it('moves the file and its WAL, as they were before the close, to a new directory', async () => {
    const database = openDatabaseWithWal();
    const initialFiles = readDatabaseFiles(database.databasePath);
    await archiveDatabase(database);
    const archivedFiles = readdirSync(directory).map((name) =>
      readDatabaseFiles(path.join(directory, name, 'user-data.db')),
    );
    expect(archivedFiles).toEqual([initialFiles]);
  });

  it('leaves the originals if a copy fails', async () => {
    const database = openDatabaseWithWal();
    const initialFiles = readDatabaseFiles(database.databasePath);
    jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('No space'));
    await expect(archiveDatabase(database)).rejects.toThrow('No space');
    expect(readDatabaseFiles(database.databasePath)).toEqual(initialFiles);
    await database.closeAsync();
  });
});
