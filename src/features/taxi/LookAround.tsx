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
import { dragView, zoomView } from '../../domain/scene/sceneView';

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
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
