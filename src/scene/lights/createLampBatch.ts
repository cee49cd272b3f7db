import { Float32BufferAttribute, InstancedBufferAttribute, InstancedBufferGeometry, Mesh } from 'three';

import { createLampMaterial } from './createLampMaterial';
import { LAMP_COLORS, type Lamp } from './lamp';
import { convertToRadians } from '../../domain/geometry/polar';
import type { PartContext } from '../core/scenePart';

/** With no direction, the alignment is always 0, which is well inside a beam whose edge is at -4. */
const OMNIDIRECTIONAL_BEAM = [0, 0, 0, -4];
const STEADY_FLASH = [1, 0, 1];

/** Lamps draw after the shadows, which would otherwise darken them. */
const RENDER_ORDER = 1;

export interface LampBatch {
  mesh: Mesh;
  setTime: (timeS: number) => void;
  /** Every lamp starts switched on. */
  switchLamp: (lampIndex: number, isOn: boolean) => void;
}

function createLampGeometry(lamps: Lamp[]): InstancedBufferGeometry {
  const geometry = new InstancedBufferGeometry();
  geometry.instanceCount = lamps.length;
  geometry.setIndex([0, 1, 2, 0, 2, 3]);
  geometry.setAttribute('position', new Float32BufferAttribute([-1, -1, 0, 1, -1, 0, 1, 1, 0, -1, 1, 0], 3));

  function addAttribute(name: string, itemSize: number, getValues: (lamp: Lamp) => number[]): void {
    const values = new Float32Array(lamps.length * itemSize);
    lamps.forEach((lamp, index) => values.set(getValues(lamp), index * itemSize));
    geometry.setAttribute(name, new InstancedBufferAttribute(values, itemSize));
  }

  addAttribute('lampPosition', 3, (lamp) => lamp.position);
  addAttribute('lampColor', 3, (lamp) => LAMP_COLORS[lamp.color]);
  addAttribute('lampOutput', 4, ({ intensity, daylightFraction, radiusM, glareRadiusM = radiusM }) => [
    intensity,
    daylightFraction,
    radiusM,
    glareRadiusM,
  ]);
  addAttribute('lampBeam', 4, ({ beam }) =>
    beam ? [...beam.direction, Math.cos(convertToRadians(beam.halfAngleDeg))] : OMNIDIRECTIONAL_BEAM,
  );
  addAttribute('lampFlash', 3, ({ flash }) =>
    flash ? [flash.periodS, flash.offsetS, flash.durationS] : STEADY_FLASH,
  );
  return geometry;
}

/** Draws `lamps` as camera-facing quads in one draw call. */
export function createLampBatch(context: PartContext, lamps: Lamp[]): LampBatch {
  const time = { value: 0 };
  const levels = new InstancedBufferAttribute(new Float32Array(lamps.length).fill(1), 1);
  const geometry = createLampGeometry(lamps).setAttribute('lampLevel', levels);
  const mesh = new Mesh(geometry, createLampMaterial(context, time));
  mesh.frustumCulled = false;
  mesh.renderOrder = RENDER_ORDER;
  return {
    mesh,
    setTime: (timeS) => {
      time.value = timeS;
    },
    switchLamp: (lampIndex, isOn) => {
      const level = isOn ? 1 : 0;
      if (levels.array[lampIndex] === level) return;
      levels.array[lampIndex] = level;
      levels.needsUpdate = true;
    },
  };
}
