import type { Point, Rect, Size } from '../../domain/geometry/rect';

export const LIVERY_SIZE: Size = { width: 3072, height: 1536 };

/** Maps the rectangle `extent`, in a part's own coordinates, to `pixels` of the livery texture. */
export interface LiveryRegion {
  pixels: Rect;
  extent: Rect;
}

export const LIVERY_REGIONS = {
  /** x is the station in metres; y is the angle from the crown in degrees, positive on the left side. */
  fuselage: {
    pixels: { x: 0, y: 0, width: 3072, height: 1024 },
    extent: { x: -0.4, y: -184, width: 38.4, height: 368 },
  },
  /** x is the station and y the height, in metres. */
  fin: {
    pixels: { x: 0, y: 1024, width: 768, height: 512 },
    extent: { x: 27, y: 5.1, width: 10.5, height: 7 },
  },
  /** x is the distance from the centre line and y the station, in metres. */
  wing: {
    pixels: { x: 768, y: 1024, width: 896, height: 512 },
    extent: { x: -0.5, y: 11.2, width: 19, height: 12.4 },
  },
  /** Metres from the engine's axis. */
  fan: {
    pixels: { x: 1664, y: 1024, width: 384, height: 384 },
    extent: { x: -1, y: -1, width: 2, height: 2 },
  },
  /** White, for the surfaces that have only a vertex colour. */
  blank: {
    pixels: { x: 2048, y: 1024, width: 512, height: 512 },
    extent: { x: -1, y: -1, width: 2, height: 2 },
  },
  /**
   * x is the station in metres. Red is the outline from above and blue the ambient occlusion of the ground,
   * with y the distance to the right. Green is the outline from the side, with y the height.
   */
  silhouettes: {
    pixels: { x: 2560, y: 1024, width: 512, height: 512 },
    extent: { x: -5, y: -24, width: 48, height: 48 },
  },
} satisfies Record<string, LiveryRegion>;

/** Returns texture coordinates, with y = 1 at the top of the image. */
export function getLiveryUv({ pixels, extent }: LiveryRegion, x: number, y: number): Point {
  return {
    x: (pixels.x + ((x - extent.x) / extent.width) * pixels.width) / LIVERY_SIZE.width,
    y: 1 - (pixels.y + ((y - extent.y) / extent.height) * pixels.height) / LIVERY_SIZE.height,
  };
}

export const BLANK_UV = getLiveryUv(LIVERY_REGIONS.blank, 0, 0);

export const LIVERY_COLORS = {
  white: '#F4F6F9',
  navy: '#0B2F5B',
  blue: '#00699E',
  cyan: '#4CC9F5',
  wingGrey: '#BFC1C4',
};
