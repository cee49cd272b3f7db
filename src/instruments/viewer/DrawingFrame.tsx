import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { getFitCamera, getVisibleRect, type Camera } from './camera';
import type { Rect, Size } from '../../domain/geometry/rect';
import { MeasuredView, type MeasuredViewProps } from '../../ui/MeasuredView';
import { RADIUS } from '../../ui/tokens';

/** Aircraft drawings keep their own colours in both themes, and so does what lies behind them. */
export const BACKDROP_COLOR = '#10171F';

/** Returns SVG content in drawing units. `scale` is in pixels per unit. */
export type DrawingRenderer = (visibleRect: Rect, scale: number) => ReactNode;

export function DrawingFrame({ style, renderContent }: MeasuredViewProps): ReactElement {
  return <MeasuredView style={[styles.frame, style]} renderContent={renderContent} />;
}

interface DrawingLayerProps {
  camera: Camera;
  viewport: Size;
  render: DrawingRenderer;
}

/** Always viewport-sized: a phone draws an Svg into one bitmap of its layout size. */
export function DrawingLayer({ camera, viewport, render }: DrawingLayerProps): ReactElement {
  const rect = getVisibleRect(camera, viewport);
  return (
    <Svg
      {...viewport}
      viewBox={`${rect.x} ${rect.y} ${rect.width} ${rect.height}`}
      style={StyleSheet.absoluteFill}
    >
      {render(rect, camera.scale)}
    </Svg>
  );
}

interface StaticDrawingProps {
  label: string;
  /** The part of the drawing that must be visible. */
  rect: Rect;
  render: DrawingRenderer;
  style: StyleProp<ViewStyle>;
}

export function StaticDrawing({ label, rect, render, style }: StaticDrawingProps): ReactElement {
  return (
    <DrawingFrame
      style={style}
      renderContent={(viewport) => (
        <View accessible role="img" aria-label={label} style={viewport}>
          <DrawingLayer camera={getFitCamera(rect, viewport)} viewport={viewport} render={render} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADIUS.lg, backgroundColor: BACKDROP_COLOR },
});
