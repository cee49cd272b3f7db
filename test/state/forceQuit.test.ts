import { buildSync } from 'esbuild';
import * as fc from 'fast-check';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { DatabaseSync } from 'node:sqlite';

import { createNodeConnection } from '../../scripts/bench/createNodeConnection';
import { loadUserData } from '../../src/database/loadUserData';
import { openDatabase } from '../../src/database/openDatabase';

const DATABASE_COUNT = 20;
const KILLS_PER_DATABASE = 10;
const DATABASE_FILE_NAME = 'user-data.db';

/** A kill comes `delayMs` after the writer's nth line. After its first line it is still opening or migrating. */
const killMomentsPromise = fc.sample(
  fc.noBias(
    fc.record({ lineCount: fc.integer({ min: 1, max: 8 }), delayMs: fc.integer({ min: 0, max: 15 }) }),
  ),
  { seed: 320, numRuns: DATABASE_COUNT * KILLS_PER_DATABASE },
);

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'a320-force-quit-'));
const writerPath = path.join(rootDirectory, 'crashWriter.js');

beforeAll(() => {
  buildSync({
    entryPoints: ['test/fixtures/crashWriter.ts'],
    outfile: writerPath,
    bundle: true,
    platform: 'node',
  });
});
afterAll(() => rmSync(rootDirectory, { recursive: true }));

/** Returns the writes that were acknowledged before the kill. */
async function runAndKillWriter(directory, runId, { lineCount, delayMs }) {
  const writer = spawn(
    process.execPath,
    ['--no-warnings', writerPath, path.join(directory, DATABASE_FILE_NAME), runId],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const lines = [];
  createInterface(writer.stdout).on('line', (line) => {
    if (lines.push(line) === lineCount) setTimeout(() => writer.kill('SIGKILL'), delayMs);
  });
  const [, signal] = await once(writer, 'close');
  expect(signal).toBe('SIGKILL');
  return lines.slice(1);
}

/** Opens a copy, so that the next writer has to recover the WAL itself. */
async function inspectDatabase(directory) {
  const copyDirectory = mkdtempSync(path.join(rootDirectory, 'copy-'));
  cpSync(directory, copyDirectory, { recursive: true });
  const connection = createNodeConnection(new DatabaseSync(path.join(copyDirectory, DATABASE_FILE_NAME)));
  const { runs, notes, practiceResults } = await loadUserData(await openDatabase(connection));
  const [{ integrity, cardCount, logCount }] = await connection.getRows(`SELECT
    (SELECT group_concat(integrity_check) FROM pragma_integrity_check) AS integrity,
    (SELECT count(*) FROM reviewCards) AS cardCount,
    (SELECT count(*) FROM reviewLogs) AS logCount`);
  await connection.close();
  rmSync(copyDirectory, { recursive: true });

  const results = Object.values(practiceResults);
  const storedWrites = [
    ...(runs.procedure?.tickedItemIds ?? []).map((id) => `tick ${id}`),
    ...Object.values(notes).map((note) => `note ${note.contentRef.id}`),
    ...results.map((result) => `result ${result.contentRef.id}`),
  ];
  // One action writes a result, a card and a log.
  return { integrity, storedWrites, isAtomic: cardCount === results.length && logCount === results.length };
}

describe('a process that is killed while it writes', () => {
  it.concurrent.each([...Array(DATABASE_COUNT).keys()])(
    `leaves database %i intact, with every acknowledged write, ${KILLS_PER_DATABASE} times in a row`,
    async (databaseIndex) => {
      const directory = mkdtempSync(path.join(rootDirectory, 'database-'));
      const firstIndex = databaseIndex * KILLS_PER_DATABASE;
      const moments = (await killMomentsPromise).slice(firstIndex, firstIndex + KILLS_PER_DATABASE);
      const acknowledgedWrites = [];
      for (const [runIndex, moment] of moments.entries()) {
        acknowledgedWrites.push(...(await runAndKillWriter(directory, String(runIndex), moment)));
        const { integrity, isAtomic, storedWrites } = await inspectDatabase(directory);
        const lostWrites = acknowledgedWrites.filter((write) => !storedWrites.includes(write));
        expect({ integrity, isAtomic, lostWrites }).toEqual({
          integrity: 'ok',
          isAtomic: true,
          lostWrites: [],
        });
      }
      expect(acknowledgedWrites).not.toHaveLength(0);
    },
  );
});
