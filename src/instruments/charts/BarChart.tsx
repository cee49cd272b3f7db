import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LimitBar } from '../../domain/limits/limitBars';
import { Readout } from '../../ui/Readout';
import { Text } from '../../ui/Text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { SPACING, type ColorToken } from '../../ui/tokens';
import { measureTextWidth, MONOSPACE_ADVANCE } from '../panels/text';

const BAR_HEIGHT = 10;

interface BarChartProps {
  title: string;
  bars: LimitBar[];
  /** Draws this bar in its colour and the others in grey. */
  highlight?: { limitId: string; color: ColorToken };
}

function Bar({
  bar: { fraction, baselineFraction },
  color,
}: {
  bar: LimitBar;
  color: ColorToken;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  if (fraction === null) return <View style={styles.track} />;
  return (
    <View style={styles.track}>
      <View style={[styles.bar, { width: `${100 * fraction}%`, backgroundColor: colors[color] }]} />
      {baselineFraction !== null && <BaselineMark left={`${100 * baselineFraction}%`} />}
    </View>
  );
}

function BaselineMark({ left }: { left: `${number}%` }): ReactElement {
  return <View style={[useStyles().baselineMark, { left }]} />;
}

/** Horizontal bars from zero, drawn with views. In a narrow window each bar is under its texts. */
export function BarChart({ title, bars, highlight }: BarChartProps): ReactElement {
  const styles = useStyles();
  const { typography, isNarrow } = useTheme();
  const { fontSize } = typography.readoutSmall;
  const labelStyle = {
    fontSize,
    lineHeight: typography.readoutSmall.lineHeight,
    minWidth: Math.max(...bars.map(({ label }) => measureTextWidth(label, fontSize))),
  };
  const valueStyle = {
    minWidth: Math.max(...bars.map(({ valueText }) => valueText.length * MONOSPACE_ADVANCE * fontSize)),
    textAlign: 'right',
  } as const;
  const description = bars.map(({ label, valueText }) => `${label}: ${valueText}`).join(', ');

  return (
    <View accessible role="img" aria-label={`Chart of ${title}. ${description}`} style={styles.chart}>
      {bars.map((bar) => {
        const highlightColor = bar.limitId === highlight?.limitId ? highlight.color : undefined;
        const isDimmed = highlight ? !highlightColor : bar.fraction === null;
        const barElement = <Bar bar={bar} color={highlightColor ?? (highlight ? 'outline' : 'accent')} />;
        return (
          <View key={bar.limitId} style={styles.row}>
            <Text
              variant={highlightColor ? 'bodyStrong' : 'caption'}
              color={highlightColor ?? 'textSecondary'}
              style={labelStyle}
            >
              {bar.label}
            </Text>
            {!isNarrow && barElement}
            <Readout
              text={bar.valueText}
              variant="readoutSmall"
              color={highlightColor ?? (isDimmed ? 'textSecondary' : 'text')}
              style={valueStyle}
            />
            {isNarrow && barElement}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isNarrow }) => ({
  chart: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: isNarrow ? 'wrap' : 'nowrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  track: {
    flexGrow: 1,
    flexBasis: isNarrow ? '100%' : 0,
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: colors.surfaceRaised,
  },
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  baselineMark: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -2,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
