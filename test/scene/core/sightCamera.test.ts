import { Vector3 } from 'three';

import { SIGHT_VARIANTS } from '../../../src/domain/content/sightPosition';
import { getFrameGeometry, SIGHT_POSITION_IDS } from '../../../src/domain/sightPicture/frameGeometry';
import {
  createSceneFrame,
  getHorizonY,
  projectGroundPoint,
} from '../../../src/domain/sightPicture/sightCamera';
import { createCameraRig } from '../../../src/scene/core/cameraRig';

const SIZE = { width: 400, height: 300 };
const CAMERAS = SIGHT_POSITION_IDS.flatMap((id) =>
  SIGHT_VARIANTS.flatMap((variant) => {
    const { camera, inset } = getFrameGeometry(id, variant);
    return inset ? [camera, inset.camera] : [camera];
  }),
);

function projectInScene(camera, { x, y }) {
  const rig = createCameraRig(SIZE.width / SIZE.height);
  rig.update(createSceneFrame(camera, 0));
  const point = new Vector3(x, 0, -y).project(rig.outsideCamera);
  return { x: ((1 + point.x) * SIZE.width) / 2, y: ((1 - point.y) * SIZE.height) / 2 };
}

describe("the overlays' projection", () => {
  it("puts a runway point where the scene's camera draws it, in every image", () => {
    const point = { x: 400, y: -22.5 };
    for (const camera of CAMERAS) {
      const { x, y } = projectInScene(camera, point);
      expect(projectGroundPoint(camera, SIZE, point)).toEqual({
        x: expect.closeTo(x, 1),
        y: expect.closeTo(y, 1),
      });
    }
  });

  it("puts the horizon where the scene's camera draws infinitely distant ground", () => {
    for (const camera of CAMERAS) {
      expect(getHorizonY(camera, SIZE)).toBeCloseTo(projectInScene(camera, { x: 1e11, y: 0 }).y, 1);
    }
  });
});
