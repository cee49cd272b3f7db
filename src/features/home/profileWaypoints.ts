export const PROFILE_HEIGHT = 72;
export const GROUND_Y = PROFILE_HEIGHT - 2;

/** For each phase: x in percent of the width, y in dp, and the slope of the profile in dp per percent. */
export const WAYPOINTS = [
  [0, GROUND_Y, 0],
  [7, GROUND_Y, 0],
  [14, GROUND_Y, 0],
  [21, GROUND_Y, 0],
  [28, GROUND_Y, 0],
  [40, 34, -4.6],
  [54, 2, 0],
  [67, 24, 2.9],
  [77, 52, 2.4],
  [86, GROUND_Y, 0],
  [93, GROUND_Y, 0],
  [100, GROUND_Y, 0],
] as const;
