import * as fc from 'fast-check';

import { formatBackupFileName } from '../../../src/domain/backup/backup';
import { parseBackup, readBackup } from '../../../src/domain/backup/readBackup';
import { FULL_BACKUP } from '../../fixtures/testBackup';

const JSON_TEXT = JSON.stringify(FULL_BACKUP);

function parseWith(changes) {
  return parseBackup(JSON.stringify({ ...FULL_BACKUP, ...changes }));
}

function parseWithRecord(part, changes) {
  return parseWith({ [part]: [{ ...FULL_BACKUP[part][0], ...changes }] });
}

describe('a backup', () => {
  it('has no trace of the entitlement', () => {
    expect(JSON_TEXT).not.toMatch(/entitlement|"pro"/);
  });

  it('is named after the local date', () => {
    expect(formatBackupFileName(new Date(2027, 1, 8, 23, 59).getTime())).toBe('a320-backup-8-Feb-2027.json');
  });
});

describe('parseBackup', () => {
  it.each([
    ['as it was saved', JSON_TEXT],
    ['with a byte-order mark', `\uFEFF${JSON_TEXT}`],
    ['with tabs', JSON.stringify(FULL_BACKUP, null, '\t')],
    ['with Windows line ends', JSON.stringify(FULL_BACKUP, null, 2).replaceAll('\n', '\r\n')],
  ])('reads a file %s', (_, text) => {
    expect(parseBackup(text).backup).toMatchObject(FULL_BACKUP);
  });

  it('refuses a file that is cut off anywhere after its format name', async () => {
    const lengths = fc.integer({ min: JSON_TEXT.indexOf(','), max: JSON_TEXT.length - 1 });
    const property = fc.property(lengths, (length) => {
      expect(parseBackup(JSON_TEXT.slice(0, length))).toEqual({ refusal: { reason: 'truncated' } });
    });
    await fc.assert(property, { seed: 320 });
  });

  it.each(['', 'null', '[]', '%PDF-1.7', '{"format":"other","version":1}'])(
    'refuses %j as foreign',
    (text) => {
      expect(parseBackup(text)).toEqual({ refusal: { reason: 'foreign' } });
    },
  );

  it('refuses a newer version whatever it holds', () => {
    expect(parseWith({ version: 2, notes: 'changed' })).toEqual({ refusal: { reason: 'newer' } });
  });

  it.each([
    ['notes', { text: 'x'.repeat(2001) }, 'notes.0.text'],
    ['runs', { updatedAt: 'yesterday' }, 'runs.0.updatedAt'],
    ['quizAttempts', { correct: 99 }, 'quizAttempts.0'],
    ['reviewCards', { difficulty: 11 }, 'reviewCards.0.difficulty'],
    ['reviewLogs', { day: 1.5 }, 'reviewLogs.0.day'],
  ])('locates an invalid value in %s', (part, changes, path) => {
    expect(parseWithRecord(part, changes)).toEqual({ refusal: { reason: 'invalid', path } });
  });

  it('refuses flight data that its form could not show', () => {
    expect(parseWith({ flightData: { trim: 'LEFT 1' } }).refusal.path).toBe('flightData.trim');
  });

  it('resets only an invalid setting', () => {
    const { settings } = parseWith({ settings: { speechRate: 9, theme: 'dark' } }).backup;
    expect(settings).toMatchObject({ speechRate: 1, theme: 'dark' });
  });

  it('drops an entitlement that was added by hand', () => {
    expect(parseWith({ entitlement: { pro: true } }).backup).not.toHaveProperty('entitlement');
  });

  it('drops the acceptance of the disclaimer', () => {
    const { settings } = parseWith({ settings: { disclaimerAcceptedVersion: 1 } }).backup;
    expect(settings).not.toHaveProperty('disclaimerAcceptedVersion');
  });

  it('converts a time with an offset to UTC', () => {
    expect(parseWith({ createdAt: '2027-01-01T01:00:00+01:00' }).backup.createdAt).toBe(
      '2027-01-01T00:00:00.000Z',
    );
  });
});

describe('readBackup', () => {
  it('refuses a file over 100 MB without reading it', async () => {
    const readText = jest.fn();
    expect(await readBackup({ sizeBytes: 100_000_001, readText })).toEqual({
      refusal: { reason: 'tooLarge' },
    });
    expect(readText).not.toHaveBeenCalled();
  });
});
