import {
  createMapProjection,
  projectPosition,
  projectVisibleItems,
} from '../../../../../src/instruments/displays/efis/nd/mapProjection';

describe('projectPosition', () => {
  it('puts a point at the full range ahead on the ARC compass', () => {
    const projection = createMapProjection('arc', 40, 90);

    expect(projectPosition({ eastNm: 40, northNm: 0 }, projection).y).toBeCloseTo(
      projection.center.y - projection.radius,
    );
  });

  it('puts a point at half the range on the ROSE compass', () => {
    const projection = createMapProjection('roseNav', 40, 0);

    expect(projectPosition({ eastNm: 20, northNm: 0 }, projection).x).toBeCloseTo(
      projection.center.x + projection.radius,
    );
  });

  it('puts north on the left for an easterly heading', () => {
    const projection = createMapProjection('roseNav', 40, 90);

    expect(projectPosition({ eastNm: 0, northNm: 10 }, projection).x).toBeLessThan(projection.center.x);
  });

  it('keeps north up in PLAN whatever the heading', () => {
    const projection = createMapProjection('plan', 40, 90);

    expect(projectPosition({ eastNm: 0, northNm: 10 }, projection).x).toBeCloseTo(projection.center.x);
  });
});

it('culls an item beyond the ARC range', () => {
  const nearItem = { eastNm: 0, northNm: 39 };

  const visibleItems = projectVisibleItems(
    [nearItem, { eastNm: 0, northNm: 41 }],
    createMapProjection('arc', 40, 0),
  );

  expect(visibleItems.map(({ item }) => item)).toEqual([nearItem]);
});
