import * as fc from 'fast-check';
import { Vector3 } from 'three';

import { createFrame } from '../../../scripts/gl-host/sceneFixtures';
import { AIRCRAFT_GEOMETRY, type SceneFrame, VIEW_LIMITS } from '../../../src/domain/scene/sceneFrame';
import { type CameraRig, createCameraRig } from '../../../src/scene/core/cameraRig';

function aimRig(frame: SceneFrame): CameraRig {
  const rig = createCameraRig(2.16);
  rig.update(frame);
  return rig;
}

describe('createCameraRig', () => {
  it("puts the cockpit view at the captain's eye", () => {
    const { eyeForwardM, eyeHeightM, eyeLeftM } = AIRCRAFT_GEOMETRY;

    const { position } = aimRig(createFrame('threshold-09')).outsideCamera;

    expect(position.distanceTo(new Vector3(eyeForwardM, eyeHeightM, -eyeLeftM))).toBeCloseTo(0);
  });

  it('turns the view to the right for a positive yawDeg', () => {
    const { outsideCamera } = aimRig(createFrame('threshold-09', { yawDeg: 90 }));

    const southward = outsideCamera.getWorldDirection(new Vector3()).z;

    expect(southward).toBeGreaterThan(0.9);
  });

  it('keeps the orbit camera above the ground in every view', async () => {
    const { pitchDeg, zoom } = VIEW_LIMITS.external;
    const createRange = ([min, max]: [number, number]) => fc.double({ min, max, noNaN: true });

    await fc.assert(
      fc.asyncProperty(createRange(pitchDeg), createRange(zoom), async (viewPitchDeg, viewZoom) => {
        const frame = createFrame('threshold-09', {
          mode: 'external',
          pitchDeg: viewPitchDeg,
          zoom: viewZoom,
        });
        return aimRig(frame).outsideCamera.position.y > 1;
      }),
      { seed: 1 },
    );
  });
});
