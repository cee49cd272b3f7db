import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getFitCamera, getLayerTransform } from './camera';
import { BACKDROP_COLOR, DrawingFrame, DrawingLayer, type DrawingRenderer } from './DrawingFrame';
import { useCamera, type TapHandler } from './useCamera';
import type { Rect, Size } from '../../domain/geometry/rect';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { SPACING } from '../../ui/tokens';

interface ZoomableDrawingProps {
  label: string;
  /** The whole drawing. Like `focusRect` and `renderOverview`, it must keep its identity between renders. */
  bounds: Rect;
  /** The part to show. A new object moves the camera there. */
  focusRect?: Rect;
  maxScale: number;
  render: DrawingRenderer;
  /** A cheap picture of all of `bounds`, which shows where a gesture uncovers what is not drawn yet. */
  renderOverview: DrawingRenderer;
  onTap: TapHandler;
  style?: StyleProp<ViewStyle>;
}

const OverviewLayer = memo(DrawingLayer);

function Viewer(props: ZoomableDrawingProps & { viewport: Size }): ReactElement {
  const { label, bounds, focusRect = bounds, maxScale, render, renderOverview, onTap, viewport } = props;
  const baseCamera = useMemo(() => getFitCamera(bounds, viewport), [bounds, viewport]);
  const limits = useMemo(
    () => ({ bounds, viewport, minScale: baseCamera.scale, maxScale: Math.max(maxScale, baseCamera.scale) }),
    [bounds, viewport, baseCamera, maxScale],
  );
  const { liveCamera, settledCamera, gesture, animateTo } = useCamera(limits, focusRect, onTap);
  const liveStyle = useAnimatedStyle(() => ({ transform: getLayerTransform(baseCamera, liveCamera.get()) }));

  // The outer transform follows the gesture on the UI thread. The inner one changes in the same commit as
  // the detail's viewBox, so no frame mixes the two. At rest they cancel, and the detail is pixel-sharp.
  return (
    <GestureHandlerRootView style={layout.fill}>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} collapsable={false} style={viewport}>
          <Animated.View style={[styles.layer, liveStyle]}>
            <OverviewLayer camera={baseCamera} viewport={viewport} render={renderOverview} />
            <View
              style={[
                styles.layer,
                styles.detail,
                { transform: getLayerTransform(settledCamera, baseCamera) },
              ]}
            >
              <DrawingLayer camera={settledCamera} viewport={viewport} render={render} />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      {settledCamera.scale > baseCamera.scale * 1.01 && (
        <IconButton
          icon="minimize"
          label="Zoom out"
          fill="surface"
          onPress={() => animateTo(baseCamera)}
          style={styles.zoomOut}
        />
      )}
    </GestureHandlerRootView>
  );
}

/** A drawing to pinch, pan and tap. React renders it again only after a gesture has ended. */
export function ZoomableDrawing({ style, ...props }: ZoomableDrawingProps): ReactElement {
  return (
    <DrawingFrame
      style={[layout.fill, style]}
      renderContent={(viewport) => <Viewer {...props} viewport={viewport} />}
    />
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  detail: { backgroundColor: BACKDROP_COLOR },
  zoomOut: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
});
