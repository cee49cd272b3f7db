import * as fc from 'fast-check';

import { createUserDataStore } from '../../src/state/createUserDataStore';

/** A store of a list of values, whose nth save fails when `failureFlags[n]` is true. */
function createListStore(failureFlags) {
  const remainingFlags = [...failureFlags];
  const storage = { values: [] };
  const onSaveError = jest.fn();
  async function save(_, next) {
    if (remainingFlags.shift()) throw new Error('Simulated failure');
    storage.values = next.values;
  }
  const store = createUserDataStore({ initialData: { values: [] }, save, onSaveError });
  const append = (value) => store.commit((data) => ({ values: [...data.values, value] }));
  return { store, storage, append, onSaveError };
}

describe('createUserDataStore', () => {
  it('shows an update before it is saved', () => {
    const { store, storage, append } = createListStore([]);
    append('a');
    expect([store.getState().values, storage.values]).toEqual([['a'], []]);
  });

  it('reports a failed save', async () => {
    const { append, onSaveError } = createListStore([true]);
    expect(await append('a')).toBe(false);
    expect(onSaveError).toHaveBeenCalledTimes(1);
  });

  it('ends equal to storage, with exactly the saved updates, for any pattern of failures', async () => {
    const property = fc.asyncProperty(fc.array(fc.boolean()), async (failureFlags) => {
      const { store, storage, append } = createListStore(failureFlags);
      await Promise.all(failureFlags.map((_, index) => append(index)));
      const expectedValues = [...failureFlags.keys()].filter((index) => !failureFlags[index]);
      expect([store.getState().values, storage.values]).toEqual([expectedValues, expectedValues]);
    });
    await fc.assert(property, { seed: 320 });
  });
});
