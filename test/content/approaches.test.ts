import { approachSchema } from '../../scripts/content/approachSchema';
import { findTextErrors } from '../../scripts/content/findTextErrors';
import { readContent } from '../../scripts/content/readContent';
import { createLimitLookup } from '../../src/domain/content/limit';
import { getPathHeightFt } from '../../src/instruments/approach/profileScale';
import { APPROACHES, getApproach } from '../fixtures/testApproaches';

const content = readContent();
const getLimit = createLimitLookup(content.limitFiles.flatMap(({ data }) => data.limits));
const profiles = APPROACHES.flatMap(({ drawing, ...approach }) =>
  drawing.view === 'profile' ? [{ ...approach, drawing }] : [],
);

describe('the approach guides', () => {
  it('are the ten approaches, in list order', () => {
    expect(APPROACHES.map(({ id }) => id)).toEqual([
      'ils-cat-i',
      'ils-cat-ii',
      'ils-cat-iii',
      'loc',
      'vor',
      'vor-dme',
      'ndb',
      'rnav-gps',
      'visual',
      'circling',
    ]);
  });

  it.each(APPROACHES)('match the schema in $id', (approach) => {
    expect(approachSchema.safeParse(approach).error).toBeUndefined();
  });

  it.each(APPROACHES)('cite only known sources in $id', ({ sourceIds }) => {
    expect(content.sources.map(({ id }) => id)).toEqual(expect.arrayContaining(sourceIds));
  });

  it.each(APPROACHES)('cite only known limits in $id', (approach) => {
    const texts = JSON.stringify(approach).match(/"[^"]*"/g) ?? [];
    expect(
      findTextErrors(
        texts.map((text) => [text, Infinity]),
        getLimit,
      ),
    ).toEqual([]);
  });

  it('give ILS CAT II a DH of 100 ft and an RVR of 300 m', () => {
    expect(getApproach('ils-cat-ii').minimums).toContainEqual({
      label: 'EASA',
      type: 'DH',
      heightFt: 100,
      visibility: 'RVR 300 m',
    });
  });

  it('draw the CAT III line at the alert height limit', () => {
    expect(getApproach('ils-cat-iii').drawing).toMatchObject({
      minimumLine: { heightFt: getLimit('autoland-alert-height').value },
    });
  });
});

describe('the approach profiles', () => {
  it.each(profiles.filter(({ id }) => id !== 'ils-cat-iii'))(
    'draw a minimum from the table of $id',
    ({ drawing, minimums }) => {
      expect(minimums.map(({ type, heightFt }) => `${type} ${heightFt} ft`)).toContain(
        drawing.minimumLine.label.split(',')[0],
      );
    },
  );

  it.each(profiles)(
    'draw the minimum line of $id at the height in its label',
    ({ drawing: { minimumLine } }) => {
      expect(minimumLine.label).toContain(` ${minimumLine.heightFt} ft`);
    },
  );

  it.each(profiles)('put each point of $id at the height in its label', ({ drawing }) => {
    for (const { label, distanceNm } of drawing.points.filter((point) => /^[\d,]+ ft/.test(point.label))) {
      expect(getPathHeightFt(drawing, distanceNm)).toBeCloseTo(parseInt(label.replace(',', ''), 10), -1);
    }
  });

  it.each(profiles.filter(({ drawing }) => drawing.stepDowns))(
    'keep the path of $id above its step-downs',
    ({ drawing }) => {
      for (const { endDistanceNm, heightFt } of drawing.stepDowns ?? []) {
        expect(getPathHeightFt(drawing, endDistanceNm)).toBeGreaterThanOrEqual(heightFt);
      }
    },
  );
});

describe('approachSchema', () => {
  it('rejects a setup walkthrough on a visual approach', () => {
    expect(
      approachSchema.safeParse({ ...getApproach('visual'), setupWalkthroughId: 'setup-visual' }).success,
    ).toBe(false);
  });

  it('rejects a DH without a height', () => {
    const minimum = { label: 'EASA', type: 'DH', visibility: 'RVR 300 m' };
    expect(
      approachSchema.safeParse({ ...getApproach('ils-cat-ii'), minimums: [minimum, minimum] }).success,
    ).toBe(false);
  });
});
