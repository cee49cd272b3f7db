import { Color } from 'three';

/** The patterns that the structure shader draws. */
export const PATTERNS = {
  plain: 0,
  cladding: 1,
  curtainWall: 2,
  tintedGlass: 3,
  lamp: 4,
  panels: 5,
  walkwayGlass: 6,
};

/** Linear red, green and blue, then one of `PATTERNS`. */
export type Finish = [red: number, green: number, blue: number, pattern: number];

function createFinish(hex: number, pattern = PATTERNS.plain): Finish {
  const { r, g, b } = new Color(hex);
  return [r, g, b, pattern];
}

export const FINISHES = {
  white: createFinish(0xe2e3e0),
  steel: createFinish(0x9ba1a6),
  darkSteel: createFinish(0x474d54),
  rubber: createFinish(0x1c1d1f),
  yellow: createFinish(0xe5ac12),
  orange: createFinish(0xef5a14),
  red: createFinish(0xb3261e),
  blue: createFinish(0x1f4a7d),
  concrete: createFinish(0xb9b5aa, PATTERNS.panels),
  whitePanels: createFinish(0xd7d9d8, PATTERNS.panels),
  lightCladding: createFinish(0xbcc2c6, PATTERNS.cladding),
  darkCladding: createFinish(0x626b74, PATTERNS.cladding),
  blueCladding: createFinish(0x3a5f86, PATTERNS.cladding),
  curtainWall: createFinish(0x2e4248, PATTERNS.curtainWall),
  tintedGlass: createFinish(0x16292f, PATTERNS.tintedGlass),
  walkwayGlass: createFinish(0x2e4248, PATTERNS.walkwayGlass),
  lamp: createFinish(0xfff0d6, PATTERNS.lamp),
};
