import type { IconImage } from './iconImages';
import { GROUND_Y, PROFILE_HEIGHT, WAYPOINTS } from '../../src/features/home/profileWaypoints';

const PIXELS_PER_DP = 3;
const STROKE_WIDTH_DP = 2;
/** The profile's width on a 390 dp phone. */
const WIDTH_DP = 310;

/** One cubic curve for each leg, where leg n ends at waypoint n + 1. */
const LEG_CURVES = WAYPOINTS.slice(1).map(([endX, endY, endSlope], index) => {
  const [startX, startY, startSlope] = WAYPOINTS[index] ?? WAYPOINTS[0];
  const handleWidth = (endX - startX) / 3;
  const firstHandle = `${startX + handleWidth} ${startY + handleWidth * startSlope}`;
  const secondHandle = `${endX - handleWidth} ${endY - handleWidth * endSlope}`;
  return `C${firstHandle} ${secondHandle} ${endX} ${endY}`;
});

function createProfileImage(fileName: string, paint: string): IconImage {
  const size = `width="${WIDTH_DP * PIXELS_PER_DP}" height="${PROFILE_HEIGHT * PIXELS_PER_DP}"`;
  const path = `<path d="M0 ${GROUND_Y}${LEG_CURVES.join('')}" vector-effect="non-scaling-stroke" ${paint}/>`;
  const svg = `<svg ${size} viewBox="0 0 100 ${PROFILE_HEIGHT}" preserveAspectRatio="none">${path}</svg>`;
  return { fileName, svg, hasAlpha: true };
}

/** The masks of Home's flight profile, which the app tints. */
export const PROFILE_IMAGES = [
  createProfileImage('profile-area.png', 'fill="white"'),
  createProfileImage(
    'profile-line.png',
    `fill="none" stroke="white" stroke-width="${STROKE_WIDTH_DP * PIXELS_PER_DP}"`,
  ),
];
