import { readFileSync } from 'node:fs';

import { countContent } from '../../scripts/content/countContent';
import { findContentErrors } from '../../scripts/content/findContentErrors';
import { generateManifestSource, MANIFEST_PATH } from '../../scripts/content/generateManifestSource';
import { readContent } from '../../scripts/content/readContent';

const content = readContent();

describe('the bundled content', () => {
  it('has valid ids, cross-references and texts', () => {
    expect(findContentErrors(content)).toEqual([]);
  });

  it('has a manifest that is not stale (run npm run content:manifest)', () => {
    expect(readFileSync(MANIFEST_PATH, 'utf8')).toBe(generateManifestSource(content));
  });

  it.each([
    ['checklistItemCount', 60],
    ['flowStepCount', 300],
    ['abnormalProcedureCount', 36],
    ['panelCount', 45],
    ['controlCount', 250],
    ['displayGuideCount', 17],
    ['mcduPageCount', 28],
    ['walkthroughCount', 16],
    ['approachCount', 10],
  ])('has a %s of at least %i', (key, minimumCount) => {
    expect(countContent(content)[key]).toBeGreaterThanOrEqual(minimumCount);
  });

  it('has the ten core emergency procedures', () => {
    expect(content.abnormalFiles.map(({ data }) => data.id)).toEqual(
      expect.arrayContaining([
        'engine-fire-in-flight',
        'dual-engine-failure',
        'emergency-descent',
        'smoke-and-fumes',
        'ditching',
        'evacuation',
        'tcas-resolution-advisory',
        'windshear-escape',
        'unreliable-airspeed',
        'rejected-takeoff',
      ]),
    );
  });
});
