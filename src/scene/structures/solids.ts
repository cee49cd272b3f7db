export type Vertex = [x: number, y: number, z: number];
export type Span = [min: number, max: number];
/** A planar convex polygon. */
export type Face = Vertex[];

function pairNeighbors<Item>(items: Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] ?? item, item]);
}

/** Joins rings that have the same number of vertices, and closes both ends. */
export function createLoft(rings: Face[]): Face[] {
  const faces = rings.filter((_, index) => index === 0 || index === rings.length - 1);
  for (const [first, second] of pairNeighbors(rings)) {
    first.forEach((vertex, index) => {
      const nextIndex = (index + 1) % first.length;
      faces.push([vertex, first[nextIndex] ?? vertex, second[nextIndex] ?? vertex, second[index] ?? vertex]);
    });
  }
  return faces;
}

/** Extrudes a convex `profile` along x. */
export function createExtrusion(xSpan: Span, profile: [z: number, y: number][]): Face[] {
  return createLoft(xSpan.map((x) => profile.map(([z, y]) => [x, y, z])));
}

export function createBox(xSpan: Span, [bottom, top]: Span, [back, front]: Span): Face[] {
  return createExtrusion(xSpan, [
    [back, bottom],
    [front, bottom],
    [front, top],
    [back, top],
  ]);
}

export function createCircle(sideCount: number, getVertex: (cosine: number, sine: number) => Vertex): Face {
  return Array.from({ length: sideCount }, (_, index) => {
    const angleRad = (2 * Math.PI * (index + 0.5)) / sideCount;
    return getVertex(Math.cos(angleRad), Math.sin(angleRad));
  });
}

/** Revolves `profile` around the vertical through (`x`, `z`). */
export function createLathe(
  [x, z]: [x: number, z: number],
  sideCount: number,
  profile: [radius: number, y: number][],
): Face[] {
  return createLoft(
    profile.map(([radius, y]) =>
      createCircle(sideCount, (cosine, sine) => [x + radius * cosine, y, z + radius * sine]),
    ),
  );
}

/** Joins circles that face along x, such as the two sides of a wheel. */
export function createTube(sideCount: number, sections: [center: Vertex, radius: number][]): Face[] {
  return createLoft(
    sections.map(([[x, y, z], radius]) =>
      createCircle(sideCount, (cosine, sine) => [x, y + radius * sine, z + radius * cosine]),
    ),
  );
}

/** Returns a leaning post with a square horizontal section. */
export function createStrut(bottom: Vertex, top: Vertex, radius: number): Face[] {
  return createLoft(
    [bottom, top].map(([x, y, z]) =>
      createCircle(4, (cosine, sine) => [x + radius * cosine, y, z + radius * sine]),
    ),
  );
}

/** Divides `span` into `count` equal spans. */
export function divideSpan([min, max]: Span, count: number): Span[] {
  return pairNeighbors(Array.from({ length: count + 1 }, (_, index) => min + ((max - min) * index) / count));
}

export function centerSpan(center: number, length: number): Span {
  return [center - length / 2, center + length / 2];
}

/** Returns a box along the line from `start` to `end`. `ySpan` is relative to that line. */
export function createDuct(start: Vertex, end: Vertex, width: number, [bottom, top]: Span): Face[] {
  const scale = width / 2 / Math.hypot(end[0] - start[0], end[2] - start[2]);
  const sideX = (end[2] - start[2]) * scale;
  const sideZ = (start[0] - end[0]) * scale;
  return createLoft(
    [start, end].map(([x, y, z]) => [
      [x - sideX, y + bottom, z - sideZ],
      [x + sideX, y + bottom, z + sideZ],
      [x + sideX, y + top, z + sideZ],
      [x - sideX, y + top, z - sideZ],
    ]),
  );
}

/** The two anticlockwise triangles of the unit square. */
export const QUAD_CORNERS: [u: number, v: number][] = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 0],
  [1, 1],
  [0, 1],
];
