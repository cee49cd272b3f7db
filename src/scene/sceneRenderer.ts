import type { Point } from '../domain/geometry/rect';
import type { SceneConditions, SceneQuality } from '../domain/scene/sceneConfig';
import type { SceneFrame } from '../domain/scene/sceneFrame';

/** Each is the file assets/scene/<id>.png. */
export const TEXTURE_IDS = [
  'cockpit-panels',
  'cockpit-lights',
  'cockpit-displays',
  'signs',
  'ground',
  'livery',
] as const;
export type TextureId = (typeof TEXTURE_IDS)[number];

/** expo-gl decodes the PNG at `localUri`, which must be a file:// URI. */
export interface TextureSource {
  localUri: string;
  width: number;
  height: number;
}

export interface SceneContext extends WebGL2RenderingContext {
  flushEXP: () => void;
  endFrameEXP: () => void;
}

export interface SceneOptions {
  gl: SceneContext;
  conditions: SceneConditions;
  quality: SceneQuality;
  textures: Record<TextureId, TextureSource>;
}

export interface SceneRenderer {
  /** Draws and presents one frame. */
  render: (frame: SceneFrame) => void;
  /** Returns the deck millimetres under `point`, which is in fractions of the last frame from its top left. */
  findDeckPoint: (point: Point) => Point | undefined;
  /** Releases every GL resource. */
  dispose: () => void;
}

/**
 * Builds the scene in steps, yielding the progress from 0 to 1 after each.
 * Calling `return` on it before its end releases what it has built.
 */
export type SceneBuild = Generator<number, SceneRenderer | undefined, void>;
