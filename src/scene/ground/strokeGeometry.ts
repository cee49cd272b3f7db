import { BufferGeometry, InterleavedBuffer, InterleavedBufferAttribute } from 'three';

import { getLength, getSegments, type Segment } from '../../domain/airport/polyline';
import type { Point, Rect } from '../../domain/geometry/rect';

/** A flat band with mitred joins and butt ends. */
export interface Stroke {
  points: Point[];
  widthM: number;
  /** Reaches the fragment shader as vPaint. */
  paint: [number, number, number, number];
}

const ATTRIBUTE_SIZES = { position: 3, directions: 4, extent: 4, paint: 4 };
const STRIDE = 15;
/** Short pieces keep the antialiasing margin narrow near the camera. */
const MAX_PIECE_LENGTH_M = 90;
const MIN_MITER_DIVISOR = 0.5;

export function convertRectToStroke({ x, y, width, height }: Rect, paint: Stroke['paint']): Stroke {
  const centerY = y + height / 2;
  return {
    points: [
      { x, y: centerY },
      { x: x + width, y: centerY },
    ],
    widthM: height,
    paint,
  };
}

function getDirection({ start, end, lengthM }: Segment): Point {
  return { x: (end.x - start.x) / lengthM, y: (end.y - start.y) / lengthM };
}

/** Returns the offset to the left edge of a stroke two units wide, where it turns between two directions. */
function getMiter(inbound: Point, outbound: Point): Point {
  const divisor = Math.max(1 + inbound.x * outbound.x + inbound.y * outbound.y, MIN_MITER_DIVISOR);
  return { x: -(inbound.y + outbound.y) / divisor, y: (inbound.x + outbound.x) / divisor };
}

function appendStroke({ points, widthM, paint }: Stroke, vertices: number[], indices: number[]): void {
  const segments = getSegments(points);
  const halfLengthM = getLength(segments) / 2;
  const [red, green, blue, alpha] = paint;

  /** `capSign` is -1 at the start of the stroke, 1 at its end and 0 between. */
  function appendSection(segment: Segment, offsetM: number, miter: Point, capSign: number): void {
    const direction = getDirection(segment);
    const x = segment.start.x + direction.x * offsetM;
    const y = segment.start.y + direction.y * offsetM;
    const alongM = segment.startDistanceM + offsetM - halfLengthM;
    const index = vertices.length / STRIDE;
    if (capSign >= 0) indices.push(index - 2, index, index - 1, index - 1, index, index + 1);
    for (let side = -1; side <= 1; side += 2) {
      vertices.push(x, 0, -y, miter.x, -miter.y, direction.x * capSign, -direction.y * capSign);
      vertices.push(side, alongM, widthM / 2, halfLengthM, red, green, blue, alpha);
    }
  }

  segments.forEach((segment, index) => {
    const direction = getDirection(segment);
    const straightMiter = getMiter(direction, direction);
    if (index === 0) appendSection(segment, 0, straightMiter, -1);
    const pieceCount = Math.ceil(segment.lengthM / MAX_PIECE_LENGTH_M);
    for (let piece = 1; piece < pieceCount; piece++) {
      appendSection(segment, (segment.lengthM * piece) / pieceCount, straightMiter, 0);
    }
    const next = segments[index + 1];
    if (next) appendSection(segment, segment.lengthM, getMiter(direction, getDirection(next)), 0);
    else appendSection(segment, segment.lengthM, straightMiter, 1);
  });
}

/** The vertices lie on the centre lines; the shader of createStrokeMesh widens them. */
export function createStrokeGeometry(strokes: Stroke[]): BufferGeometry {
  const vertices: number[] = [];
  const indices: number[] = [];
  for (const stroke of strokes) appendStroke(stroke, vertices, indices);

  const buffer = new InterleavedBuffer(new Float32Array(vertices), STRIDE);
  const geometry = new BufferGeometry().setIndex(indices);
  let offset = 0;
  for (const [name, size] of Object.entries(ATTRIBUTE_SIZES)) {
    geometry.setAttribute(name, new InterleavedBufferAttribute(buffer, size, offset));
    offset += size;
  }
  return geometry;
}
