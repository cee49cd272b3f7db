import { SIGHT_VARIANTS } from '../../src/domain/content/sightPosition';
import type { Size } from '../../src/domain/geometry/rect';
import type { SceneConditions } from '../../src/domain/scene/sceneConfig';
import {
  FRAME_ASPECT_RATIO,
  getFrameGeometry,
  getImageName,
  SIGHT_POSITION_IDS,
} from '../../src/domain/sightPicture/frameGeometry';
import { createSceneFrame } from '../../src/domain/sightPicture/sightCamera';
import { createConditions, createFrame } from '../gl-host/sceneFixtures';
import type { Shot } from '../gl-host/shots';

/** Images of one size, from one build of the scene. */
export interface ImageSet {
  size: Size;
  /** The rendered picture, which is reduced and cropped to `size`. Its width identifies the set. */
  bufferSize: Size;
  conditions: SceneConditions;
  shots: Shot[];
  /** Darkens the lower left, for a caption. */
  hasCaptionShade?: boolean;
}

/** Clearer than the scene's clear weather, whose haze hides the runway from 10 NM. */
const CONDITIONS: SceneConditions = { ...createConditions('day', 'clear'), visibilityM: 200_000 };
const FRAME_HEIGHT_PX = 810;

function listShots(part: 'frame' | 'inset'): Shot[] {
  return SIGHT_POSITION_IDS.flatMap((positionId) =>
    SIGHT_VARIANTS.flatMap((variant) => {
      const geometry = getFrameGeometry(positionId, variant);
      const camera = part === 'frame' ? geometry.camera : geometry.inset?.camera;
      return camera
        ? { name: getImageName(positionId, variant, part), frame: createSceneFrame(camera, 0) }
        : [];
    }),
  );
}

export const SIGHT_IMAGE_SETS: ImageSet[] = [
  {
    size: { width: FRAME_HEIGHT_PX * FRAME_ASPECT_RATIO, height: FRAME_HEIGHT_PX },
    bufferSize: { width: 2 * FRAME_HEIGHT_PX * FRAME_ASPECT_RATIO, height: 2 * FRAME_HEIGHT_PX },
    conditions: CONDITIONS,
    shots: listShots('frame'),
  },
  {
    size: { width: 480, height: 480 },
    bufferSize: { width: 960, height: 960 },
    conditions: CONDITIONS,
    shots: listShots('inset'),
  },
];

/** Short final, cropped to the band between the window frames. */
const HOME_IMAGE_SET: ImageSet = {
  size: { width: 1080, height: 330 },
  // Lamps grow with the height of the buffer.
  bufferSize: { width: 1620, height: 1620 },
  conditions: { ...CONDITIONS, timeOfDay: 'dusk' },
  hasCaptionShade: true,
  shots: [
    {
      name: 'home-runway',
      frame: createFrame(
        'threshold-09',
        { yawDeg: -7, pitchDeg: 12.4, zoom: 1.86 },
        { position: { x: -480, y: 0 }, heightM: 42 },
      ),
    },
  ],
};

export const IMAGE_SETS = [...SIGHT_IMAGE_SETS, HOME_IMAGE_SET];
