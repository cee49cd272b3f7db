import type { Airport } from '../../domain/airport/airport';
import { expandRect, getBoundingRect, type Rect } from '../../domain/geometry/rect';

const RUNWAY_STRIP_MARGIN_M = 230;
const BUILDING_MARGIN_M = 70;
const APPROACH_LANE_LENGTH_M = 1500;
const APPROACH_LANE_MARGIN_M = 130;

/** Returns the mown area inside the perimeter road. */
export function getAirfield({ bounds, runway }: Airport): Rect {
  return getBoundingRect([
    expandRect(bounds, BUILDING_MARGIN_M),
    expandRect(runway.rect, RUNWAY_STRIP_MARGIN_M),
  ]);
}

/** Returns the band under both approaches that is free of obstacles. */
export function getApproachLane({ runway }: Airport): Rect {
  return {
    ...expandRect(runway.rect, APPROACH_LANE_MARGIN_M),
    x: runway.rect.x - APPROACH_LANE_LENGTH_M,
    width: runway.rect.width + 2 * APPROACH_LANE_LENGTH_M,
  };
}
