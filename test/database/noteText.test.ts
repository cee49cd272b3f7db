import * as fc from 'fast-check';

import { createBackup } from '../../src/domain/backup/backup';
import { parseBackup } from '../../src/domain/backup/readBackup';
import { normalizeNoteText } from '../../src/domain/userData/note';
import { openContext, readStoredSnapshot } from '../fixtures/storageDriver';
import { createTestDatabase } from '../fixtures/testDatabase';

const SUBJECT = {
  contentRef: { kind: 'normal', id: 'id', itemId: null },
  contentTitle: 'Title',
  itemTitle: null,
};
const EXAMPLES = [
  '👩🏽‍✈️',
  '\u202Eשלום',
  '<script>alert(1)</script>',
  `'); DROP TABLE notes; --`,
  '{"a":1}',
  'a\0b',
  '\\u0041',
  '🛫'.repeat(2000),
];

it('returns any note text unchanged from the database and from a backup', async () => {
  const database = createTestDatabase();
  const { actions } = await openContext(database);
  const property = fc.asyncProperty(
    fc.string({ unit: 'binary', maxLength: 2000, size: 'max' }),
    async (input) => {
      const text = normalizeNoteText(input);
      fc.pre(text !== '');
      await actions.saveNote({ ...SUBJECT, text });
      const json = JSON.stringify(
        createBackup(await readStoredSnapshot(database), '2027-01-01T00:00:00.000Z'),
      );
      expect(parseBackup(json).backup.notes[0].text).toBe(text);
    },
  );
  await fc.assert(property, { seed: 320, numRuns: 40, examples: EXAMPLES.map((example) => [example]) });
});
