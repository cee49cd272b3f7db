import { readFileSync } from 'node:fs';

import { MIGRATIONS } from '../../src/database/migrations';
import { createVersionDatabase, readStoredSnapshot } from '../fixtures/storageDriver';
import { createTestDatabase } from '../fixtures/testDatabase';

const SCHEMA_QUERY = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

// A new migration fails here until its fixture is written with test/fixtures/databases/writeFixture.ts.
describe.each(MIGRATIONS.map((_, index) => index + 1))(
  'the populated database of schema version %i',
  (version) => {
    it('opens with all of its data', async () => {
      const expectedSnapshot = JSON.parse(
        readFileSync(`test/fixtures/databases/version-${version}.json`, 'utf8'),
      );
      expect(await readStoredSnapshot(createVersionDatabase(version))).toMatchObject(expectedSnapshot);
    });

    it('migrates to the schema of a new database', async () => {
      const [migratedDatabase, newDatabase] = [createVersionDatabase(version), createTestDatabase()];
      await readStoredSnapshot(migratedDatabase);
      await readStoredSnapshot(newDatabase);
      expect(migratedDatabase.query(SCHEMA_QUERY)).toEqual(newDatabase.query(SCHEMA_QUERY));
    });
  },
);
