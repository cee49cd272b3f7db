import { createLimitTable } from '../../../src/domain/limits/limitTable';
import { createLimit, createLimitTopic } from '../../fixtures/testLimits';

const SOURCES = ['num', 'tech', 'openap'].map((id) => ({ id, title: `Title of ${id}` }));
const TOPIC = createLimitTopic(
  [
    createLimit('same', { groupId: 'gear', variants: { a321: { value: 200 } } }),
    createLimit('different', { variants: { a321: { value: 215, sourceId: 'openap' } } }),
    createLimit('absent', { variants: { a321: { value: null, note: 'Not fitted.' } } }),
    createLimit('unknown', { note: 'Up to 20 kt.' }),
  ],
  [{ id: 'flaps' }, { id: 'gear' }],
);

const createTable = (variant) => createLimitTable(TOPIC, SOURCES, variant, 'kg');
const getA321Row = (limitId) =>
  createTable('a321')
    .sections.flatMap(({ rows }) => rows)
    .find((row) => row.limitId === limitId);

describe('createLimitTable', () => {
  it('orders the rows by group', () => {
    const limitIds = createTable('a320ceo').sections.map(({ rows }) => rows.map((row) => row.limitId));
    expect(limitIds).toEqual([['different', 'absent', 'unknown'], ['same']]);
  });

  it('counts a limit that does not apply as different', () => {
    expect(createTable('a321')).toMatchObject({ differentCount: 2, unknownCount: 1 });
  });

  it('lists the sources of every variant, and no others', () => {
    expect(createTable('a320ceo').sources.map(({ id }) => id)).toEqual(['num', 'openap']);
  });

  it('numbers a row by the position of its source in that list', () => {
    expect(getA321Row('different')).toMatchObject({ sourceNumber: 2, sourceTitle: 'Title of openap' });
  });

  it("adds the baseline's figure to a row that differs", () => {
    expect(getA321Row('different').baselineText).toBe('200\u00A0kt');
  });

  it("omits the baseline's note and source from an unknown figure", () => {
    expect(getA321Row('unknown')).toMatchObject({ note: undefined, sourceNumber: undefined });
  });
});
