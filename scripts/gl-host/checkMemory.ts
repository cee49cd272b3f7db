// Runs under `node --expose-gc`. Throws if repeated visits or a long visit grow the heap or the GL objects.
import { setTimeout } from 'node:timers/promises';

import { buildWholeScene } from './buildWholeScene';
import { createNoopContext } from './noopContext';
import { createConditions, createFrame } from './sceneFixtures';
import { STOP_BAR_ID } from './shots';
import { trackGlObjects } from './trackGlObjects';
import { VIEW_MODES } from '../../src/domain/scene/sceneFrame';
import type { SceneRenderer } from '../../src/scene/sceneRenderer';

const WARM_UP_VISIT_COUNT = 3;
const VISIT_COUNT = 10;
const COLLECTION_COUNT = 3;
const FRAME_RATE_HZ = 30;
/** The compiler's code and feedback account for some growth. One leaked scene is many times this. */
const MAX_GROWTH_BYTES = 1_000_000;

const gl = createNoopContext();
const listLiveObjects = trackGlObjects(gl);
const conditions = createConditions('night', 'clear');

/** Taxis in a circle around the airport, changing the view and the stop bar every few seconds. */
function renderFrames(scene: SceneRenderer, durationS: number, frameRateHz: number): void {
  for (let frameIndex = 0; frameIndex < durationS * frameRateHz; frameIndex++) {
    const timeS = frameIndex / frameRateHz;
    const angleRad = (timeS / 60) * 2 * Math.PI;
    const frame = createFrame(
      'threshold-09',
      { mode: VIEW_MODES[Math.floor(timeS) % VIEW_MODES.length], yawDeg: 100 * Math.sin(timeS) },
      {
        position: { x: 600 + 600 * Math.cos(angleRad), y: 180 + 180 * Math.sin(angleRad) },
        headingDeg: (timeS * 6) % 360,
        groundSpeedKt: timeS % 30,
        tiller: Math.sin(timeS),
      },
    );
    scene.render({ ...frame, timeS, clearedStopBarIds: timeS % 10 < 5 ? [] : [STOP_BAR_ID] });
  }
}

function runVisits(visitCount: number): void {
  for (let visitIndex = 0; visitIndex < visitCount; visitIndex++) {
    const scene = buildWholeScene(gl, conditions);
    renderFrames(scene, 60, 1);
    scene.dispose();
  }
}

async function measureMemoryBytes(): Promise<number> {
  if (!globalThis.gc) throw new Error('checkMemory needs --expose-gc');
  // three holds weak references, whose targets live until the task ends, and frees more in finalizers.
  for (let index = 0; index < COLLECTION_COUNT; index++) {
    await setTimeout();
    globalThis.gc();
  }
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return heapUsed + arrayBuffers;
}

async function assertNoGrowth(actionName: string, runAction: () => void): Promise<void> {
  const objectCount = listLiveObjects().length;
  const memoryBytes = await measureMemoryBytes();
  runAction();
  const addedObjectCount = listLiveObjects().length - objectCount;
  const growthBytes = (await measureMemoryBytes()) - memoryBytes;
  if (addedObjectCount > 0) throw new Error(`${actionName} added ${addedObjectCount} GL objects`);
  if (growthBytes > MAX_GROWTH_BYTES) {
    throw new Error(`${actionName} added ${growthBytes} bytes; expected at most ${MAX_GROWTH_BYTES}`);
  }
}

async function checkMemory(): Promise<void> {
  runVisits(WARM_UP_VISIT_COUNT);
  await assertNoGrowth('Ten visits', () => runVisits(VISIT_COUNT));

  const scene = buildWholeScene(gl, conditions);
  renderFrames(scene, 60, FRAME_RATE_HZ);
  await assertNoGrowth('Ten minutes of frames', () => renderFrames(scene, 600, FRAME_RATE_HZ));
  scene.dispose();
}

void checkMemory();
