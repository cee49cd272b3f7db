import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { calculateScorePercent, PASS_PERCENT, type QuizAttempt } from '../../domain/quiz/quiz';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { MeasuredView } from '../../ui/MeasuredView';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

const TREND_ATTEMPT_COUNT = 20;
const CHART_HEIGHT = 112;
const MARGIN = 6;
const AXIS_PERCENTS = [0, PASS_PERCENT, 100];

function getY(percent: number): number {
  return MARGIN + (1 - percent / 100) * (CHART_HEIGHT - 2 * MARGIN);
}

function TrendLine({ percents, width }: { percents: number[]; width: number }): ReactElement {
  const { colors } = useTheme();
  const points = percents.map((percent, index) => ({
    x: MARGIN + (index * (width - 2 * MARGIN)) / (percents.length - 1),
    y: getY(percent),
    percent,
  }));
  const linePath = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Path d={`${linePath}V${getY(0)}H${MARGIN}Z`} fill={colors.accentTint} />
      {AXIS_PERCENTS.map((percent) => (
        <Line
          key={percent}
          x2={width}
          y1={getY(percent)}
          y2={getY(percent)}
          stroke={percent === PASS_PERCENT ? colors.outline : colors.border}
          strokeDasharray={percent === PASS_PERCENT ? [4, 4] : undefined}
        />
      ))}
      <Path d={linePath} fill="none" stroke={colors.accent} strokeWidth={2} strokeLinejoin="round" />
      {points.map(({ x, y, percent }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={3.5}
          stroke={colors.accent}
          strokeWidth={2}
          fill={percent >= PASS_PERCENT ? colors.accent : colors.surface}
        />
      ))}
    </Svg>
  );
}

/** The scores of the latest attempts, oldest on the left. `attempts` has the latest first. */
export function TrendChart({ attempts }: { attempts: QuizAttempt[] }): ReactElement | null {
  const percents = attempts.slice(0, TREND_ATTEMPT_COUNT).map(calculateScorePercent).reverse();
  if (percents.length < 2) return null;
  const meanPercent = Math.round(percents.reduce((sum, percent) => sum + percent) / percents.length);
  const summary = `Last ${percents.length} attempts · average ${meanPercent}%`;

  return (
    <Card accessible role="img" aria-label={`${summary}. Scores from the oldest: ${percents.join('%, ')}%`}>
      <Text variant="caption" color="textSecondary">
        {summary}
      </Text>
      <View style={styles.chart}>
        <MeasuredView
          style={layout.fill}
          renderContent={({ width }) => <TrendLine percents={percents} width={width} />}
        />
        {AXIS_PERCENTS.map((percent) => (
          <Text
            key={percent}
            variant="footnote"
            color="textSecondary"
            style={[styles.axisLabel, { top: getY(percent) }]}
          >{`${percent}%`}</Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, paddingRight: 40 },
  axisLabel: { position: 'absolute', right: 0, marginTop: -8 },
});
