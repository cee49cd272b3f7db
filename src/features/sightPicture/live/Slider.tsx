import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampValue } from '../../../domain/geometry/clampValue';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/tokens';

const THUMB_SIZE = 24;
/** Leaves a vertical drag to the scroll view. */
const DRAG_THRESHOLD_PX = 6;
const ACCESSIBILITY_STEP = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  label: string;
  valueText: string;
  /** From 0 to 1. */
  value: number;
  /** The value at which the track has a mark. */
  markValue: number;
  /** Called throughout a drag. */
  onDrag: (value: number) => void;
  /** Called for a tap, a screen reader's step and the end of a drag. */
  onChange: (value: number) => void;
}

export function Slider({ label, valueText, value, markValue, onDrag, onChange }: SliderProps): ReactElement {
  const styles = useStyles();
  const [travel, setTravel] = useState(0);
  // During a drag the thumb follows the finger on the UI thread, ahead of `value`.
  const dragValue = useSharedValue<number | undefined>(undefined);

  const getValue = (x: number): number => {
    'worklet';
    return Math.min(1, Math.max(0, (x - THUMB_SIZE / 2) / travel));
  };
  function finishDrag(finalValue: number): void {
    onChange(finalValue);
    // After the render with the new value, so that the thumb does not jump back.
    requestAnimationFrame(() => dragValue.set(undefined));
  }
  const pan = usePanGesture({
    testID: label,
    activeOffsetX: [-DRAG_THRESHOLD_PX, DRAG_THRESHOLD_PX],
    onUpdate({ x }) {
      'worklet';
      dragValue.set(getValue(x));
      scheduleOnRN(onDrag, getValue(x));
    },
    onDeactivate({ x }) {
      'worklet';
      scheduleOnRN(finishDrag, getValue(x));
    },
  });
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: DRAG_THRESHOLD_PX,
    onActivate: ({ x }) => onChange(getValue(x)),
  });
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (dragValue.get() ?? value) * travel }],
  }));

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * value)}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onChange(clampValue(value + (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP, 0, 1))
      }
    >
      <View style={styles.labels}>
        <Text variant="label" color="textSecondary">
          {label.toUpperCase()}
        </Text>
        <Text variant="control" style={styles.value}>
          {valueText}
        </Text>
      </View>
      <GestureDetector gesture={useCompetingGestures(pan, tap)}>
        <View
          collapsable={false}
          testID={`${label} track`}
          onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.width - THUMB_SIZE)}
          style={styles.target}
        >
          <View style={styles.track} />
          <View style={[styles.mark, { left: THUMB_SIZE / 2 - 1 + markValue * travel }]} />
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  labels: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  value: { fontVariant: ['tabular-nums'] },
  target: {
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.sm,
  },
  track: { height: 4, borderRadius: RADIUS.full, backgroundColor: colors.outline, pointerEvents: 'none' },
  mark: {
    position: 'absolute',
    width: 2,
    height: 14,
    backgroundColor: colors.textSecondary,
    pointerEvents: 'none',
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
