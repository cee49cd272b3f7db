import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToggleProps } from './ToggleTray';
import type { Rect, Size } from '../../domain/geometry/rect';
import type { Toggle } from '../../domain/systems/systemModel';
import { DISPLAY_COLORS } from '../../instruments/displays/displayDrawing';
import {
  SCHEMATIC_RECT,
  type SchematicDrawing,
} from '../../instruments/displays/ecam/schematics/schematicDrawing';
import { getFitCamera, getVisibleRect } from '../../instruments/viewer/camera';
import { DrawingFrame, DrawingLayer } from '../../instruments/viewer/DrawingFrame';
import { OVERLAY_COLORS } from '../../instruments/viewer/Highlight';
import { Icon } from '../../ui/Icon';
import { RADIUS } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const BADGE_SIZE = 16;
const KIND_STYLES = {
  failure: { icon: 'x', color: OVERLAY_COLORS.warning },
  selection: { icon: 'check', color: OVERLAY_COLORS.accent },
} as const;

interface TouchAreaProps<Id extends string> extends Rect {
  toggle: Toggle<Id>;
  isActive: boolean;
  onToggle: (id: Id) => void;
}

/** Hidden from screen readers, because the tray has the same toggle at full size. */
function TouchAreaView<Id extends string>({
  toggle,
  isActive,
  onToggle,
  x,
  y,
  ...size
}: TouchAreaProps<Id>): ReactElement {
  const { icon, color } = KIND_STYLES[toggle.kind];
  return (
    <Touchable
      aria-hidden
      focusable={false}
      testID={`touch-area-${toggle.id}`}
      onPress={() => onToggle(toggle.id)}
      style={[styles.area, { left: x, top: y, ...size }, isActive && { borderColor: color }]}
    >
      {isActive && (
        <View style={[styles.badge, { backgroundColor: color }]}>
          <Icon name={icon} size={12} color="surface" />
        </View>
      )}
    </Touchable>
  );
}

const TouchArea = memo(TouchAreaView) as typeof TouchAreaView;

interface SchematicPageProps<Id extends string> extends ToggleProps<Id> {
  drawing: SchematicDrawing<Id>;
}

function SchematicPageView<Id extends string>({
  drawing,
  toggles,
  activeIds,
  onToggle,
}: SchematicPageProps<Id>): ReactElement {
  const activeLabels = toggles
    .filter(({ id }) => activeIds.has(id))
    .map(({ kind, label }) => (kind === 'failure' ? `${label} failed` : label));
  const label = [`ECAM ${drawing.pageName} page`, ...activeLabels].join(', ');

  function renderContent(viewport: Size): ReactElement {
    const camera = getFitCamera(SCHEMATIC_RECT, viewport);
    const origin = getVisibleRect(camera, viewport);
    return (
      <>
        <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
          <DrawingLayer camera={camera} viewport={viewport} render={() => drawing.renderPage(activeIds)} />
        </View>
        {toggles.map((toggle) => {
          const rect = drawing.touchRects[toggle.id];
          return (
            rect && (
              <TouchArea
                key={toggle.id}
                toggle={toggle}
                isActive={activeIds.has(toggle.id)}
                onToggle={onToggle}
                x={(rect.x - origin.x) * camera.scale}
                y={(rect.y - origin.y) * camera.scale}
                width={rect.width * camera.scale}
                height={rect.height * camera.scale}
              />
            )
          );
        })}
      </>
    );
  }

  return <DrawingFrame style={styles.frame} renderContent={renderContent} />;
}

export const SchematicPage = memo(SchematicPageView) as typeof SchematicPageView;

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: RADIUS.md, backgroundColor: DISPLAY_COLORS.background },
  area: {
    position: 'absolute',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: `${OVERLAY_COLORS.accent}1C`,
  },
  badge: {
    position: 'absolute',
    top: -BADGE_SIZE / 2,
    right: -BADGE_SIZE / 4,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
