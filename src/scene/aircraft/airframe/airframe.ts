import { createFan, createRightEngine, RIGHT_INTAKE_CENTER } from './engine';
import { createFuselage } from './fuselage';
import { createNoseGearLeg, createNoseWheels, createRightMainGear } from './landingGear';
import { addMirrorImages, type Detail, type Surface } from './surface';
import { createFin, createRightTailplane } from './tail';
import { createRightWing } from './wing';

/** The fuselage, the tail and the nose gear without its wheels. */
export function createBodySurfaces(detail: Detail): Surface[] {
  return [
    ...createFuselage(detail),
    createFin(detail),
    ...addMirrorImages([createRightTailplane(detail)]),
    ...createNoseGearLeg(detail),
  ];
}

/** Both wings with their main gear, and their engines without the fans. */
export function createWingSurfaces(detail: Detail): Surface[] {
  return addMirrorImages([
    ...createRightWing(detail),
    ...createRightEngine(detail),
    ...createRightMainGear(detail),
  ]);
}

export function createAllSurfaces(detail: Detail): Surface[] {
  return [
    ...createBodySurfaces(detail),
    ...createWingSurfaces(detail),
    ...createNoseWheels(detail),
    ...addMirrorImages([createFan(RIGHT_INTAKE_CENTER, detail)]),
  ];
}
