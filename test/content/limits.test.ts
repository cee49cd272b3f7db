import { createContentLibrary } from '../../src/content/createContentLibrary';
import { contentManifest } from '../../src/content/manifest.generated';
import { AIRCRAFT_VARIANTS } from '../../src/domain/content/aircraftVariant';
import { getLimitFigure } from '../../src/domain/limits/limitFigure';
import { createLimitPicture, hasBaselineMark } from '../../src/domain/limits/limitPicture';

const { getLimit, getLimitTopics } = createContentLibrary(contentManifest);
const GROUPS = getLimitTopics().flatMap((topic) => topic.groups);

function createPicture(groupId, variant) {
  return createLimitPicture(
    GROUPS.find(({ id }) => id === groupId),
    getLimit,
    variant,
    'kg',
  );
}

describe.each(AIRCRAFT_VARIANTS)('the limits of the %s', (variant) => {
  const getValues = (limitIds) =>
    limitIds.map((limitId) => getLimitFigure(getLimit(limitId), variant, 'kg').value);

  it.each([
    ['speeds', ['vmo', 'vfe-1', 'vfe-1f', 'vfe-2', 'vfe-3', 'vfe-full']],
    [
      'weights',
      ['max-taxi-weight', 'max-takeoff-weight', 'max-landing-weight', 'max-zero-fuel-weight', 'min-weight'],
    ],
    ['temperatures', ['max-egt-toga', 'max-egt-mct', 'max-egt-start']],
  ])('have falling %s', (_, limitIds) => {
    const values = getValues(limitIds);
    expect(values).toEqual(values.filter(Boolean).toSorted((first, second) => second - first));
  });

  it('have tank capacities that add up to the total', () => {
    const [outerKg, innerKg, centreKg, totalKg] = getValues([
      'outer-tank-capacity',
      'inner-tank-capacity',
      'centre-tank-capacity',
      'total-fuel-capacity',
    ]);
    expect(2 * ((outerKg ?? 0) + innerKg) + centreKg).toBe(totalKg);
  });
});

describe('the limit pictures', () => {
  it.each(GROUPS.filter((group) => group.bars ?? group.drawing))(
    'draw $title for the baseline, without comparison marks',
    (group) => {
      expect(hasBaselineMark(createLimitPicture(group, getLimit, 'a320ceo', 'kg'))).toBe(false);
    },
  );

  it.each(['flaps', 'autoland-wind', 'size'])("mark the baseline in the A321's %s picture", (groupId) => {
    expect(hasBaselineMark(createPicture(groupId, 'a321'))).toBe(true);
  });

  it('omit a drawing whose figures are not known for the variant', () => {
    expect(createPicture('bank', 'a321')).toBeUndefined();
  });

  it('omit a chart without a known figure', () => {
    const group = { bars: [{ limitId: 'max-altitude', label: 'Ceiling' }] };
    expect(createLimitPicture(group, getLimit, 'a321', 'kg')).toBeUndefined();
  });
});
