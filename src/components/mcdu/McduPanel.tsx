import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RouteDisplay } from './RouteDisplay';
import type { Size } from '../../domain/geometry/rect';
import { findCenterIdent } from '../../domain/mcdu/planCenter';
import type { McduState } from '../../domain/mcdu/state';
import { DISPLAY_UNIT_HEIGHT_RATIO, DisplayUnit } from '../../instruments/mcdu/DisplayUnit';
import type { KeyGroupProps } from '../../instruments/mcdu/Key';
import { LargeKeypad } from '../../instruments/mcdu/LargeKeypad';
import { REAL_KEYPAD_HEIGHT_RATIO, RealKeypad } from '../../instruments/mcdu/RealKeypad';
import { PANEL_COLORS } from '../../instruments/panels/panelColors';
import { useAppContext } from '../../state/hooks';
import { layout } from '../../ui/layout';
import { MeasuredView } from '../../ui/MeasuredView';
import { RADIUS, SPACING } from '../../ui/tokens';

const MAX_UNIT_WIDTH = 560;
/** The most that the screen takes of the space that it shares with another view. */
const DISPLAY_SHARE = 0.5;
const SIDE_BY_SIDE_ASPECT_RATIO = 1.3;

/** What accompanies the screen. 'ndOnly' replaces it, where both would be too small to read. */
export type McduCompanion = 'realKeypad' | 'largeKeypad' | 'nd' | 'ndOnly' | 'none';

interface McduPanelProps extends KeyGroupProps {
  state: McduState;
  companion: McduCompanion;
  /** Shown instead of the companion. */
  children?: ReactNode;
}

function FittedPanel({
  state,
  companion,
  children,
  size,
  ...keyProps
}: McduPanelProps & { size: Size }): ReactElement {
  const mcdu = useAppContext().content.getMcdu();
  const screen = useMemo(() => mcdu.renderMcduScreen(state), [mcdu, state]);
  const hasRealKeypad = !children && companion === 'realKeypad';
  const isSideBySide = size.width > size.height * SIDE_BY_SIDE_ASPECT_RATIO;

  function renderSeparateView(): ReactNode {
    if (children) return children;
    if (companion === 'largeKeypad') return <LargeKeypad {...keyProps} />;
    if (companion !== 'nd' && companion !== 'ndOnly') return null;
    const picture = mcdu.selectNavigationPicture(state);
    return <RouteDisplay picture={picture} centerIdent={findCenterIdent(screen, picture)} />;
  }

  const separateView = renderSeparateView();
  if (companion === 'ndOnly') return <View style={size}>{separateView}</View>;

  const share = separateView ? DISPLAY_SHARE : 1;
  const heightRatio = DISPLAY_UNIT_HEIGHT_RATIO + (hasRealKeypad ? REAL_KEYPAD_HEIGHT_RATIO : 0);
  const maxWidth = isSideBySide ? size.width * share : size.width;
  const maxHeight = isSideBySide ? size.height : size.height * share;
  const width = Math.floor(Math.min(MAX_UNIT_WIDTH, maxWidth, maxHeight / heightRatio));

  return (
    <View style={[size, styles.container, isSideBySide && styles.sideBySide]}>
      <View style={styles.plate}>
        <DisplayUnit screen={screen} width={width} {...keyProps} />
        {hasRealKeypad && <RealKeypad width={width} {...keyProps} />}
      </View>
      {separateView && <View style={layout.fill}>{separateView}</View>}
    </View>
  );
}

/** The unit at the largest size that fits its parent. `highlightedKeys` and `handlers` should keep their identity. */
export function McduPanel(props: McduPanelProps): ReactElement {
  return (
    <MeasuredView style={styles.area} renderContent={(size) => <FittedPanel {...props} size={size} />} />
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden', marginHorizontal: SPACING.sm },
  container: { position: 'absolute', justifyContent: 'center', gap: SPACING.sm },
  sideBySide: { flexDirection: 'row' },
  plate: { alignSelf: 'center', borderRadius: RADIUS.lg, backgroundColor: PANEL_COLORS.plate },
});
