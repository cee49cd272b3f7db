import { getAirport } from '../../../src/domain/airport/getAirport';
import { getDistanceToRect } from '../../../src/domain/geometry/rect';
import { createFieldMap } from '../../../src/scene/ground/fieldMap';
import { plantTrees } from '../../../src/scene/ground/plantTrees';

const airport = getAirport();
const trees = plantTrees(airport, createFieldMap(), 'full');

describe('plantTrees', () => {
  it('plants no tree on the pavement', () => {
    expect(trees.filter(([x, y]) => airport.isOnPavement({ x, y }))).toEqual([]);
  });

  it('plants no tree within 150 m of the runway', () => {
    expect(trees.filter(([x, y]) => getDistanceToRect(airport.runway.rect, { x, y }) < 150)).toEqual([]);
  });

  it('plants no tree within 100 m of the last kilometre of the approach', () => {
    expect(trees.filter(([x, y]) => x > -1000 && x < 0 && Math.abs(y) < 100)).toEqual([]);
  });

  it('plants the same trees on every call', () => {
    expect(plantTrees(airport, createFieldMap(), 'full')).toEqual(trees);
  });

  it('plants fewer than half of the trees at reduced quality', () => {
    expect(plantTrees(airport, createFieldMap(), 'reduced').length).toBeLessThan(trees.length / 2);
  });
});
