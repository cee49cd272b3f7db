import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { PixelRatio } from 'react-native';

import { createSceneLoop, type SceneLoop, type SceneLoopCallbacks } from './createSceneLoop';
import { loadSceneTextures } from './loadSceneTextures';
import type { Size } from '../../domain/geometry/rect';
import type { SceneConditions, SceneQuality } from '../../domain/scene/sceneConfig';
import type { SceneOptions } from '../../scene/sceneRenderer';
import type { GlContext } from '../../services/graphics';
import { useAppContext } from '../../state/hooks';

/** Buffer pixels for each dp. A phone's full density, about 3, costs over twice the fill rate of 2. */
const MAX_PIXEL_DENSITIES: Record<SceneQuality, number> = { full: 2, reduced: 1.25 };
/** A device that cannot create a context reports nothing. */
const CONTEXT_TIMEOUT_MS = 10_000;

interface SceneSurfaceProps extends SceneLoopCallbacks {
  /** The drawing buffer never resizes, so the caller must remount this component for a new size or quality. */
  size: Size;
  quality: SceneQuality;
  conditions: SceneConditions;
  isRunning: boolean;
}

export function SceneSurface({
  size,
  quality,
  conditions,
  isRunning,
  ...callbacks
}: SceneSurfaceProps): ReactElement {
  const { graphics } = useAppContext().services;
  const [gl, setGl] = useState<GlContext>();
  const [textures, setTextures] = useState<SceneOptions['textures']>();
  const loop = useRef<SceneLoop>(undefined);
  const getFrame = useEffectEvent(callbacks.getFrame);
  const onProgress = useEffectEvent(callbacks.onProgress);
  const onReady = useEffectEvent(callbacks.onReady);
  const onError = useEffectEvent(callbacks.onError);

  useEffect(() => {
    loadSceneTextures(graphics, quality).then(setTextures, (error: unknown) => onError(error));
  }, [graphics, quality]);

  useEffect(() => {
    if (gl || !isRunning) return undefined;
    const timeoutId = setTimeout(
      () => onError(new Error(`No GL context after ${CONTEXT_TIMEOUT_MS} ms`)),
      CONTEXT_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [gl, isRunning]);

  // A layout effect, so that the scene is disposed before the native view destroys its context.
  useLayoutEffect(() => {
    if (!gl || !textures) return undefined;
    const sceneLoop = createSceneLoop(
      { gl, textures, conditions, quality },
      {
        getFrame: (elapsedS) => getFrame(elapsedS),
        onProgress: (fraction) => onProgress(fraction),
        onReady: (renderer) => onReady(renderer),
        onError: (error) => onError(error),
      },
    );
    loop.current = sceneLoop;
    return sceneLoop.dispose;
  }, [gl, textures, conditions, quality]);

  // Also runs for each new loop above.
  useLayoutEffect(() => loop.current?.setRunning(isRunning), [isRunning, gl, textures, conditions, quality]);

  // The view is laid out smaller and scaled up, which lowers the resolution of its buffer.
  const scale = Math.max(1, PixelRatio.get() / MAX_PIXEL_DENSITIES[quality]);
  const width = size.width / scale;
  const height = size.height / scale;
  return (
    <graphics.GlView
      onContextCreate={setGl}
      style={{
        position: 'absolute',
        left: (size.width - width) / 2,
        top: (size.height - height) / 2,
        width,
        height,
        transform: [{ scale }],
      }}
    />
  );
}
