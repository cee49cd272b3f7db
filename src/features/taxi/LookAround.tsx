import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import type { TaxiSession } from './createTaxiSession';
import type { Point } from '../../domain/geometry/rect';
import type { SceneView } from '../../domain/scene/sceneFrame';
import { dragView, zoomView } from '../../domain/scene/sceneView';

const LOOK_STEP_PX = 150;
const ZOOM_STEP = 1.4;

/** The drag and the pinch, for a screen reader or switch access. */
const VIEW_ACTIONS: Record<string, (view: SceneView) => SceneView> = {
  'Look left': (view) => dragView(view, { x: LOOK_STEP_PX, y: 0 }),
  'Look right': (view) => dragView(view, { x: -LOOK_STEP_PX, y: 0 }),
  'Look up': (view) => dragView(view, { x: 0, y: LOOK_STEP_PX }),
  'Look down': (view) => dragView(view, { x: 0, y: -LOOK_STEP_PX }),
  'Zoom in': (view) => zoomView(view, ZOOM_STEP),
  'Zoom out': (view) => zoomView(view, 1 / ZOOM_STEP),
};
const ACCESSIBILITY_ACTIONS = Object.keys(VIEW_ACTIONS).map((name) => ({ name, label: name }));

interface LookAroundProps {
  session: TaxiSession;
  onTap: (pixel: Point) => void;
}

/** The gestures on the scene itself. They run on the JavaScript thread, which draws the scene. */
export function LookAround({ session: { updateView }, onTap }: LookAroundProps): ReactElement {
  const pan = usePanGesture({
    testID: 'scene-pan',
    runOnJS: true,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => updateView((view) => dragView(view, { x: changeX, y: changeY })),
  });
  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange }) => updateView((view) => zoomView(view, scaleChange)),
  });
  const tap = useTapGesture({
    testID: 'scene-tap',
    runOnJS: true,
    maxDistance: 10,
    onActivate: ({ x, y }) => onTap({ x, y }),
  });

  return (
    <GestureDetector gesture={useCompetingGestures(useSimultaneousGestures(pan, pinch), tap)}>
      <View
        accessible
        role="img"
        aria-label="3D view of the airport"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const changeView = VIEW_ACTIONS[nativeEvent.actionName];
          if (changeView) updateView(changeView);
        }}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
