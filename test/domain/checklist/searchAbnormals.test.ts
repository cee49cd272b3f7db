import { contentManifest } from '../../../src/content/manifest.generated';
import { searchAbnormals } from '../../../src/domain/checklist/searchAbnormals';

function searchIds(query) {
  return searchAbnormals(contentManifest.abnormalSummaries, query).map(({ id }) => id);
}

describe('searchAbnormals', () => {
  it.each([
    ['TCAS', 'tcas-resolution-advisory'],
    ['RTO', 'rejected-takeoff'],
    ['r.t.o.', 'rejected-takeoff'],
    ['rejected take-off', 'rejected-takeoff'],
    ['depressurisation', 'emergency-descent'],
    ['depressurization', 'emergency-descent'],
    ['eng fire', 'engine-fire-in-flight'],
    ['  ENGFIRE ', 'engine-fire-in-flight'],
    ['fire apu', 'apu-fire'],
    ['wind shear escape', 'windshear-escape'],
    ['hyd g+y', 'hydraulic-green-yellow'],
  ])('ranks first for "%s" the procedure %s', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it('finds every procedure first by its own title', () => {
    for (const { id, title } of contentManifest.abnormalSummaries) expect(searchIds(title)[0]).toBe(id);
  });

  it('does not match inside a word', () => {
    expect(searchIds('itching')).toEqual([]);
  });
});
