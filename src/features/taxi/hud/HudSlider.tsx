import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { HUD_PLATE } from './hudStyles';
import { Text } from '../../../ui/Text';
import { COLORS, RADIUS } from '../../../ui/tokens';
import type { TaxiSession } from '../createTaxiSession';

const THICKNESS = 64;
const THUMB_LENGTH = 44;
const PADDING = 6;
const ACCESSIBILITY_STEP = 0.25;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface HudSliderProps {
  label: string;
  session: TaxiSession;
  /** The tiller runs sideways from -1 to 1 and springs back to 0. Thrust runs upward from 0 to 1 and stays. */
  controlName: 'tiller' | 'thrust';
  length: number;
}

export function HudSlider({ label, session, controlName, length }: HudSliderProps): ReactElement {
  const { setControl, subscribeToMoves } = session;
  const isTiller = controlName === 'tiller';
  const minValue = isTiller ? -1 : 0;
  const travel = length - THUMB_LENGTH - 2 * PADDING;
  const value = useSharedValue(0);
  const [settledValue, setSettledValue] = useState(0);

  useEffect(
    () =>
      subscribeToMoves((movedName, movedValue) => {
        if (movedName !== controlName) return;
        value.set(movedValue);
        // A controller settles only at rest, so its other values render nothing.
        if (movedValue === 0) setSettledValue(0);
      }),
    [subscribeToMoves, controlName, value],
  );

  const setValue = (nextValue: number): void => {
    'worklet';
    const clampedValue = Math.min(1, Math.max(minValue, nextValue));
    value.set(clampedValue);
    scheduleOnRN(setControl, controlName, clampedValue);
  };
  const followTouch = ({ x, y }: { x: number; y: number }): void => {
    'worklet';
    setValue(isTiller ? (2 * x - length) / travel : 0.5 + (length / 2 - y) / travel);
  };

  const pan = usePanGesture({
    testID: label,
    minDistance: 0,
    onBegin: followTouch,
    onUpdate: followTouch,
    onFinalize() {
      'worklet';
      if (isTiller) setValue(0);
      scheduleOnRN(setSettledValue, value.get());
    },
  });
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      isTiller ? { translateX: (value.get() * travel) / 2 } : { translateY: (0.5 - value.get()) * travel },
    ],
  }));

  function stepValue(direction: number): void {
    const nextValue = Math.min(1, Math.max(minValue, settledValue + direction * ACCESSIBILITY_STEP));
    setValue(nextValue);
    setSettledValue(nextValue);
  }

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={label}
        aria-valuemin={100 * minValue}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * settledValue)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          stepValue(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={[
          styles.track,
          isTiller ? { width: length, height: THICKNESS } : { width: THICKNESS, height: length },
        ]}
      >
        <View style={[styles.slot, isTiller ? { width: travel, height: 4 } : { width: 4, height: travel }]} />
        <Animated.View style={[styles.thumb, isTiller ? styles.tillerThumb : styles.leverThumb, thumbStyle]}>
          <Text variant="footnote" color="onFill">
            {label}
          </Text>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { ...HUD_PLATE, alignItems: 'center', justifyContent: 'center' },
  slot: {
    position: 'absolute',
    pointerEvents: 'none',
    borderRadius: 2,
    backgroundColor: COLORS.dark.outline,
  },
  thumb: {
    pointerEvents: 'none',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.dark.accent,
  },
  tillerThumb: { width: THUMB_LENGTH, height: THICKNESS - 2 * PADDING },
  leverThumb: { width: THICKNESS - 2 * PADDING, height: THUMB_LENGTH },
});
