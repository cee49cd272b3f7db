import { findNextProcedureId, getUnfinishedRuns } from '../../../src/domain/checklist/nextProcedure';

const PHASES = ['one', 'two'].map((id) => ({ id, flowId: `${id}-flow`, checklistId: `${id}-checklist` }));

describe('findNextProcedureId', () => {
  it.each([
    [[], 'one-flow'],
    [['one-flow'], 'one-checklist'],
    [['one-flow', 'one-checklist'], 'two-flow'],
    [['one-checklist'], 'two-checklist'],
    [['two-checklist'], undefined],
  ])('follows the complete runs %j with %s', (completeIds, expectedId) => {
    expect(findNextProcedureId(PHASES, (id) => completeIds.includes(id))).toBe(expectedId);
  });
});

describe('getUnfinishedRuns', () => {
  const RUNS = [
    { id: 'older', status: 'inProgress', updatedAt: '2027-01-01T00:00:00Z' },
    { id: 'newer', status: 'inProgress', updatedAt: '2027-01-02T00:00:00Z' },
    { id: 'finished', status: 'complete', updatedAt: '2027-01-03T00:00:00Z' },
  ];

  it('falls back to the latest unfinished run when the last run is complete', () => {
    expect(getUnfinishedRuns(RUNS, 'finished').map((run) => run.id)).toEqual(['newer', 'older']);
  });

  it('puts the last run first when the clock was set back', () => {
    expect(getUnfinishedRuns(RUNS, 'older')[0].id).toBe('older');
  });
});
