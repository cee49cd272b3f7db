import type { Matrix4, Object3D, PerspectiveCamera, Ray, Texture } from 'three';

import type { Point } from '../../domain/geometry/rect';
import type { SceneConditions, SceneQuality } from '../../domain/scene/sceneConfig';
import type { SceneFrame } from '../../domain/scene/sceneFrame';
import type { TextureId } from '../sceneRenderer';
import type { Atmosphere } from './atmosphere';

export interface PartContext {
  conditions: SceneConditions;
  quality: SceneQuality;
  atmosphere: Atmosphere;
  /** sRGB, mipmapped and clamped, with v = 1 at the top. A factory may change these settings. */
  textures: Record<TextureId, Texture>;
  /** The camera of the current frame, in world coordinates. */
  camera: PerspectiveCamera;
  /**
   * Aircraft to world coordinates for the current frame. Aircraft coordinates are metres from the ground
   * point between the main wheels, with x right, y up and z aft.
   */
  aircraftMatrix: Matrix4;
  /** The height of the drawing buffer. */
  viewportHeightPx: number;
}

/**
 * The scene disposes of every geometry and material under `object`, and of the textures in their uniforms.
 * The cockpit is drawn first, in a nearer depth range, so every outside material keeps `depthTest` on.
 */
export interface ScenePart {
  /** In world coordinates, except for the cockpit, which is in aircraft coordinates. */
  object: Object3D;
  /** Runs before each frame is drawn, after `camera` and `aircraftMatrix` are updated. Must not allocate. */
  update?: (frame: SceneFrame) => void;
}

export interface CockpitPart extends ScenePart {
  /** `ray` starts at the eye and is in aircraft coordinates. */
  findDeckPoint: (ray: Ray) => Point | undefined;
}

/** The sky is drawn first. Ground layers write no depth and take the orders from `ground` up to -1. */
export const RENDER_ORDERS = { sky: -100, ground: -50 };

/** Fog is opaque at this distance in any weather, so the ground must reach this far from the camera. */
export const HORIZON_DISTANCE_M = 40000;
