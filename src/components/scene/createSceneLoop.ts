import type { SceneFrame } from '../../domain/scene/sceneFrame';
import { buildScene } from '../../scene/buildScene';
import type { SceneBuild, SceneOptions, SceneRenderer } from '../../scene/sceneRenderer';

export interface SceneLoopCallbacks {
  /** `elapsedS` is 0 for the first frame after each start. */
  getFrame: (elapsedS: number) => SceneFrame;
  onProgress: (fraction: number) => void;
  onReady: (renderer: SceneRenderer) => void;
  onError: (error: unknown) => void;
}

export interface SceneLoop {
  /** A stopped loop makes no GL call: on iOS a blocking one freezes JavaScript while the app is inactive. */
  setRunning: (isRunning: boolean) => void;
  dispose: () => void;
}

/** Each animation frame runs one step of the build, and after the build draws the scene. */
export function createSceneLoop(options: SceneOptions, callbacks: SceneLoopCallbacks): SceneLoop {
  const build: SceneBuild = buildScene(options);
  let renderer: SceneRenderer | undefined;
  let frameRequestId: number | undefined;
  let previousTimeMs: number | undefined;

  function advanceBuild(): void {
    const step = build.next();
    if (!step.done) return callbacks.onProgress(step.value);
    if (!step.value) throw new Error('The scene build ended without a renderer');
    renderer = step.value;
    renderer.render(callbacks.getFrame(0));
    callbacks.onReady(renderer);
  }

  function runFrame(timeMs: number): void {
    frameRequestId = requestAnimationFrame(runFrame);
    try {
      if (!renderer) return advanceBuild();
      renderer.render(callbacks.getFrame((timeMs - (previousTimeMs ?? timeMs)) / 1000));
      previousTimeMs = timeMs;
    } catch (error) {
      setRunning(false);
      callbacks.onError(error);
    }
  }

  function setRunning(isRunning: boolean): void {
    if (frameRequestId !== undefined) cancelAnimationFrame(frameRequestId);
    frameRequestId = isRunning ? requestAnimationFrame(runFrame) : undefined;
    previousTimeMs = undefined;
  }

  return {
    setRunning,
    dispose() {
      setRunning(false);
      build.return(undefined);
      renderer?.dispose();
    },
  };
}
