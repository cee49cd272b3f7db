/** Lengths are fractions of the sprite's side, and heights are from its bottom. */
interface Species {
  crownBottom: number;
  clumpCount: number;
  clumpRadius: number;
  /** `level` runs from 0 at the bottom of the crown to 1 at its top. */
  getCrownRadius: (level: number) => number;
}

function getEllipseRadius(level: number): number {
  return 2 * Math.sqrt(level * (1 - level));
}

const OAK: Species = {
  crownBottom: 0.17,
  clumpCount: 85,
  clumpRadius: 0.075,
  getCrownRadius: (level) => 0.38 * getEllipseRadius(level ** 0.75),
};
const ASH: Species = {
  crownBottom: 0.22,
  clumpCount: 60,
  clumpRadius: 0.07,
  getCrownRadius: (level) => 0.31 * getEllipseRadius(level),
};
const LIME: Species = {
  crownBottom: 0.12,
  clumpCount: 110,
  clumpRadius: 0.055,
  getCrownRadius: (level) => 0.26 * getEllipseRadius(level ** 0.6),
};
const SPRUCE: Species = {
  crownBottom: 0.1,
  clumpCount: 320,
  clumpRadius: 0.026,
  getCrownRadius: (level) => 0.23 * (1 - level) * (0.85 + 0.15 * Math.cos(level * 50)),
};

const CROWN_TOP = 0.9;
const MIN_SHADE = 0.3;
const LEAF_RADIUS = 0.005;

type DrawDot = (x: number, y: number, depth: number, radius: number, shade: number) => void;

function drawTree(species: Species, drawDot: DrawDot, getRandom: () => number): void {
  const { crownBottom, clumpCount, clumpRadius, getCrownRadius } = species;
  for (let y = 0.03; y < 0.7; y += 0.003) {
    drawDot(0.01 * Math.sin(y * 9), y, 0, 0.022 * (1 - y), MIN_SHADE);
  }
  for (let clumpIndex = 0; clumpIndex < clumpCount; clumpIndex++) {
    const level = (clumpIndex + 0.5) / clumpCount;
    const bearingRad = clumpIndex * 2.4 + getRandom();
    const reach = getCrownRadius(level) * (0.65 + 0.4 * getRandom());
    const radius = clumpRadius * (0.65 + 0.55 * getRandom());
    const clumpShade = 0.12 * getRandom() + 0.2 * level;
    const leafCount = 2.4 * (radius / LEAF_RADIUS) ** 2;
    for (let leafIndex = 0; leafIndex < leafCount; leafIndex++) {
      const up = 2 * getRandom() - 1;
      const angleRad = 2 * Math.PI * getRandom();
      const spread = radius * Math.sqrt(1 - up * up) * (0.8 + 0.4 * getRandom());
      drawDot(
        reach * Math.cos(bearingRad) + spread * Math.cos(angleRad),
        crownBottom + level * (CROWN_TOP - crownBottom) + up * radius * 0.8,
        reach * Math.sin(bearingRad) + spread * Math.sin(angleRad),
        LEAF_RADIUS,
        MIN_SHADE + clumpShade + 0.06 * (up + 1) ** 2 + 0.14 * getRandom(),
      );
    }
  }
}

/** Returns the shades of four trees in a 2 x 2 grid, row by row from the top. The background is 0. */
export function drawTreeSprites(sizePx: number, getRandom: () => number): Float32Array {
  const shades = new Float32Array(sizePx * sizePx);
  const depths = new Float32Array(sizePx * sizePx).fill(-Infinity);
  const spriteSizePx = sizePx / 2;

  [OAK, ASH, LIME, SPRUCE].forEach((species, index) => {
    const drawDot: DrawDot = (x, y, depth, radius, shade) => {
      const centerX = Math.round(((index % 2) + 0.5 + x) * spriteSizePx);
      const centerY = Math.round((Math.floor(index / 2) + 1 - y) * spriteSizePx);
      const radiusPx = Math.round(radius * spriteSizePx);
      for (let offsetY = -radiusPx; offsetY <= radiusPx; offsetY++) {
        for (let offsetX = -radiusPx; offsetX <= radiusPx; offsetX++) {
          const pixelIndex = (centerY + offsetY) * sizePx + centerX + offsetX;
          if (Math.hypot(offsetX, offsetY) > radiusPx || depth < (depths[pixelIndex] ?? Infinity)) continue;
          depths[pixelIndex] = depth;
          shades[pixelIndex] = shade;
        }
      }
    };
    drawTree(species, drawDot, getRandom);
  });
  return shades;
}
