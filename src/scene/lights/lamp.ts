import type { Vector3Tuple } from 'three';

export interface Flash {
  periodS: number;
  /** When in each period the flash starts. */
  offsetS: number;
  durationS: number;
}

export interface Beam {
  /** Has unit length. */
  direction: Vector3Tuple;
  /** The lamp is at full brightness to about half of this angle from `direction`, and dark beyond it. */
  halfAngleDeg: number;
}

export interface Lamp {
  position: Vector3Tuple;
  color: LampColor;
  /** 1 is a taxiway light. */
  intensity: number;
  /** The fraction of `intensity` that shows by day in good visibility. */
  daylightFraction: number;
  radiusM: number;
  /** A lamp with glare keeps its apparent size as it recedes, until it is drawn with this radius. */
  glareRadiusM?: number;
  /** Without a beam, the lamp shows in every direction. */
  beam?: Beam;
  flash?: Flash;
}

/** Display values. No channel is 0, so that a bright lamp whitens at its centre. */
export const LAMP_COLORS = {
  white: [1, 0.9, 0.72],
  xenon: [0.85, 0.92, 1],
  red: [1, 0.07, 0.05],
  green: [0.07, 1, 0.4],
  yellow: [1, 0.6, 0.05],
  blue: [0.1, 0.27, 1],
} satisfies Record<string, Vector3Tuple>;

export type LampColor = keyof typeof LAMP_COLORS;
