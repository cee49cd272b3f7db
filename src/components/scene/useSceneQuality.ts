import type { SceneQuality } from '../../domain/scene/sceneConfig';
import { useAppContext, useSetting } from '../../state/hooks';

/** Until the user chooses, a low-memory device gets the reduced quality. */
export function useSceneQuality(): SceneQuality {
  const { graphics } = useAppContext().services;
  return useSetting('sceneQuality') ?? (graphics.isLowMemoryDevice() ? 'reduced' : 'full');
}
