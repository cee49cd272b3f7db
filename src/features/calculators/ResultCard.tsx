import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Calculator, Verdict } from './calculator';
import { VerdictSummary } from './VerdictSummary';
import type { Size } from '../../domain/geometry/rect';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { layout } from '../../ui/layout';
import { MeasuredView } from '../../ui/MeasuredView';
import { createStylesHook, useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

const DRAWING_HEIGHTS = { phone: 216, tablet: 340 };
const MIN_TABLET_WIDTH = 700;
/** Where the keyboard leaves less than this, only the verdict is shown. */
const MIN_DRAWING_HEIGHT = 120;

interface ResultCardProps<Input, Result> {
  calculator: Calculator<Input, Result>;
  result: Result | undefined;
  verdict: Verdict;
  showsVerdict: boolean;
}

function ResultCardView<Input, Result>({
  calculator,
  result,
  verdict,
  showsVerdict,
}: ResultCardProps<Input, Result>): ReactElement {
  const styles = useStyles();
  const { isLandscape, isNarrow } = useTheme();
  const height = DRAWING_HEIGHTS[useWindowDimensions().width >= MIN_TABLET_WIDTH ? 'tablet' : 'phone'];
  const renderDrawing = (size: Size): ReactElement | undefined =>
    result && size.height >= MIN_DRAWING_HEIGHT ? (
      <View
        accessible
        role="img"
        aria-label={calculator.drawingLabel}
        style={[StyleSheet.absoluteFill, verdict.status === 'invalid' && styles.staleDrawing]}
      >
        <Svg {...size}>{calculator.renderDrawing(result, size)}</Svg>
      </View>
    ) : undefined;
  const chip = <Chip label="ILLUSTRATIVE" />;

  return (
    <Card style={styles.card}>
      <MeasuredView
        style={isLandscape ? layout.fill : { height, flexShrink: 1 }}
        renderContent={renderDrawing}
      />
      <View style={styles.verdict}>
        {showsVerdict && <VerdictSummary verdict={verdict} accessory={!isNarrow && chip} />}
        {(isNarrow || !showsVerdict) && <View style={layout.row}>{chip}</View>}
      </View>
    </Card>
  );
}

export const ResultCard = memo(ResultCardView) as typeof ResultCardView;

const useStyles = createStylesHook(({ colors, isLandscape }) => ({
  card: { padding: SPACING.md, gap: SPACING.sm, ...(isLandscape ? { flex: 1 } : { flexShrink: 1 }) },
  staleDrawing: { opacity: 0.3 },
  verdict: {
    gap: 2,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
