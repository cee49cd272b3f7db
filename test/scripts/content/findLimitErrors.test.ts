import { findLimitErrors } from '../../../scripts/content/findLimitErrors';
import { limitTopicSchema } from '../../../scripts/content/limitSchema';
import { createLimit, createLimitTopic } from '../../fixtures/testLimits';

const createChartGroup = (...limitIds) => ({ id: 'flaps', bars: limitIds.map((limitId) => ({ limitId })) });

describe('findLimitErrors', () => {
  it.each([
    [
      'Duplicate limit label',
      [createLimit('alpha', { label: 'VFE' }), createLimit('bravo', { label: 'VFE' })],
    ],
    [
      'Unknown limit sourceId "absent"',
      [createLimit('alpha', { variants: { a319: { value: 1, sourceId: 'absent' } } })],
    ],
    ['Unknown speeds groupId "absent"', [createLimit('alpha'), createLimit('bravo', { groupId: 'absent' })]],
  ])('reports %s', (expectedMessage, limits) => {
    expect(findLimitErrors([createLimitTopic(limits)], ['num'])).toEqual([
      expect.stringContaining(expectedMessage),
    ]);
  });

  it.each([
    ['Unknown speeds limitId "absent"', [createChartGroup('alpha', 'absent')]],
    ['has bars in different units', [createChartGroup('alpha', 'bravo')]],
    ['has no limits', [{ id: 'flaps' }, { id: 'gear' }]],
  ])('reports %s', (expectedMessage, groups) => {
    const topic = createLimitTopic([createLimit('alpha'), createLimit('bravo', { unit: 'ft' })], groups);
    expect(findLimitErrors([topic], ['num'])).toEqual([expect.stringContaining(expectedMessage)]);
  });
});

describe('limitTopicSchema', () => {
  it.each([
    ['Expected no weight', { note: 'Above 76,000 kg.' }],
    ['Expected a note with a null value', { variants: { a321: { value: null } } }],
  ])('refuses a record with "%s"', (expectedMessage, overrides) => {
    expect(() => limitTopicSchema.parse(createLimitTopic([createLimit('alpha', overrides)]))).toThrow(
      expectedMessage,
    );
  });
});
