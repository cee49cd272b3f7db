import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  useCompetingGestures,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampCamera,
  getDrawingPoint,
  getFitCamera,
  panCamera,
  zoomCamera,
  type Camera,
  type CameraLimits,
} from './camera';
import type { Point, Rect } from '../../domain/geometry/rect';

const FOCUS_DURATION_MS = 250;
const TAP_MAX_DISTANCE_PX = 10;

export type TapHandler = (point: Point, scale: number) => void;

interface CameraControls {
  /** Changes on the UI thread during a gesture or an animation. */
  liveCamera: SharedValue<Camera>;
  /** Changes once, when the gesture or animation has ended. */
  settledCamera: Camera;
  gesture: ComposedGesture;
  animateTo: (camera: Camera) => void;
}

/** The camera moves to show `focusRect` whenever that object changes. A resize keeps its position. */
export function useCamera(limits: CameraLimits, focusRect: Rect, onTap: TapHandler): CameraControls {
  const focusCamera = clampCamera(getFitCamera(focusRect, limits.viewport), limits);
  const liveCamera = useSharedValue(focusCamera);
  const [settledCamera, setSettledCamera] = useState(focusCamera);

  const animateTo = useCallback(
    (camera: Camera) => {
      const { x, y, scale } = liveCamera.get();
      if (camera.x === x && camera.y === y && camera.scale === scale) return;
      // withTiming follows the system's Reduce Motion setting.
      const animation = withTiming({ ...camera }, { duration: FOCUS_DURATION_MS }, (isFinished) => {
        if (isFinished) scheduleOnRN(setSettledCamera, camera);
      });
      liveCamera.set(animation);
    },
    [liveCamera],
  );

  const adaptToLimits = useEffectEvent(() => animateTo(clampCamera(liveCamera.get(), limits)));
  useEffect(() => adaptToLimits(), [limits]);

  // After the effect above, so that a new focus wins over a resize in the same commit.
  const moveToFocus = useEffectEvent(() => animateTo(focusCamera));
  useEffect(() => moveToFocus(), [focusRect]);

  const activeGestureCount = useSharedValue(0);
  const onActivate = (): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
  };
  const onDeactivate = (): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() === 0) scheduleOnRN(setSettledCamera, liveCamera.get());
  };

  const pan = usePanGesture({
    testID: 'drawing-pan',
    averageTouches: true,
    onActivate,
    onDeactivate,
    onUpdate({ changeX, changeY }) {
      'worklet';
      liveCamera.set(panCamera(liveCamera.get(), { x: changeX, y: changeY }, limits));
    },
  });
  const pinch = usePinchGesture({
    testID: 'drawing-pinch',
    onActivate,
    onDeactivate,
    onUpdate({ scaleChange, focalX, focalY }) {
      'worklet';
      liveCamera.set(zoomCamera(liveCamera.get(), scaleChange, { x: focalX, y: focalY }, limits));
    },
  });
  const tap = useTapGesture({
    testID: 'drawing-tap',
    maxDistance: TAP_MAX_DISTANCE_PX,
    runOnJS: true,
    onActivate({ x, y }) {
      const camera = liveCamera.get();
      onTap(getDrawingPoint(camera, limits.viewport, { x, y }), camera.scale);
    },
  });
  const gesture = useCompetingGestures(useSimultaneousGestures(pan, pinch), tap);

  return { liveCamera, settledCamera, gesture, animateTo };
}
