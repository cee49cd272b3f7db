import { memo, type ReactElement } from 'react';
import { Circle, Path, Rect, Text } from 'react-native-svg';

import type { Point } from '../../domain/geometry/rect';
import { useTheme } from '../../ui/theme';
import { FONTS } from '../../ui/tokens';

// Each part is memoised and takes primitives, so one input event renders one part.

const STICK_TRAVEL = 9;
const TRIGGER_TRAVEL = 8;

function Legend({ x, y, text, isActive }: Point & { text: string; isActive: boolean }): ReactElement {
  const { colors } = useTheme();
  const fill = isActive ? colors.onFill : colors.textSecondary;
  return (
    <Text x={x} y={y + 4} fill={fill} fontFamily={FONTS.semibold} fontSize={11} textAnchor="middle">
      {text}
    </Text>
  );
}

function usePaint(isActive: boolean): { fill: string; stroke: string } {
  const { colors } = useTheme();
  return isActive
    ? { fill: colors.accent, stroke: colors.accent }
    : { fill: colors.background, stroke: colors.outline };
}

/** `value` is 1 for a pressed button. */
type KeyProps = Point & { text: string; value?: number };

export const FaceButton = memo(function FaceButton({ x, y, text, value = 0 }: KeyProps): ReactElement {
  return (
    <>
      <Circle cx={x} cy={y} r={11} {...usePaint(value > 0)} />
      <Legend x={x} y={y} text={text} isActive={value > 0} />
    </>
  );
});

export const Shoulder = memo(function Shoulder({ x, y, text, value = 0 }: KeyProps): ReactElement {
  return (
    <>
      <Rect x={x - 27} y={y - 9} width={54} height={34} rx={10} {...usePaint(value > 0)} />
      <Legend x={x} y={y} text={text} isActive={value > 0} />
    </>
  );
});

/** It sinks behind its shoulder button with `value`. */
export const Trigger = memo(function Trigger({ x, y, text, value = 0 }: KeyProps): ReactElement {
  const centerY = y + value * TRIGGER_TRAVEL;
  return (
    <>
      <Rect x={x - 17} y={centerY - 13} width={34} height={40} rx={8} {...usePaint(value > 0)} />
      <Legend x={x} y={centerY} text={text} isActive={value > 0} />
    </>
  );
});

type StickProps = Point & { valueX?: number; valueY?: number };

export const Stick = memo(function Stick({ x, y, valueX = 0, valueY = 0 }: StickProps): ReactElement {
  const { colors } = useTheme();
  const isActive = valueX !== 0 || valueY !== 0;
  const cap = { cx: x + valueX * STICK_TRAVEL, cy: y - valueY * STICK_TRAVEL };
  return (
    <>
      <Circle cx={x} cy={y} r={23} fill={colors.border} />
      <Circle {...cap} r={16} {...usePaint(isActive)} />
      <Circle {...cap} r={10} fill="none" stroke={isActive ? colors.onFill : colors.border} />
    </>
  );
});

type DpadArmProps = Point & { angleDeg: number; value?: number };

export const DpadArm = memo(function DpadArm({ x, y, angleDeg, value = 0 }: DpadArmProps): ReactElement {
  return (
    <Path
      d="M0 -2 L-6.5 -8.5 V-18 Q-6.5 -21 -3.5 -21 H3.5 Q6.5 -21 6.5 -18 V-8.5 Z"
      transform={`translate(${x} ${y}) rotate(${angleDeg})`}
      strokeLinejoin="round"
      {...usePaint(value > 0)}
    />
  );
});
