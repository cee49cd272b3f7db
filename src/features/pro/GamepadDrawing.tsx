import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { DpadArm, FaceButton, Shoulder, Stick, Trigger } from './gamepadParts';
import type { GamepadState } from './gamepadState';
import { useTheme } from '../../ui/theme';

const BODY_PATH =
  'M116 54 H204 C228 48 260 48 274 68 C292 96 308 152 308 180 C308 206 280 214 264 198 C250 184 238 170 216 170 ' +
  'H104 C82 170 70 184 56 198 C40 214 12 206 12 180 C12 152 28 96 46 68 C60 48 92 48 116 54 Z';
const GRIP_PATH = 'M27 124 C48 134 64 154 70 184 M293 124 C272 134 256 154 250 184';
const DPAD = { x: 122, y: 138 };

interface GamepadDrawingProps {
  label: string;
  state: GamepadState;
  /** Lights the bar in the middle. */
  isConnected: boolean;
  style: StyleProp<ViewStyle>;
  /** SVG elements over the gamepad, which spans 0 to 320 by 0 to 210. They widen the drawing by 44 on each side. */
  children?: ReactNode;
}

export function GamepadDrawing({
  label,
  state,
  isConnected,
  style,
  children,
}: GamepadDrawingProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={style}>
      <Svg width="100%" height="100%" viewBox={children ? '-44 -2 408 212' : '0 -2 320 212'}>
        <Trigger x={86} y={15} text="LT" value={state.leftTrigger} />
        <Trigger x={234} y={15} text="RT" value={state.rightTrigger} />
        <Shoulder x={86} y={42} text="LB" value={state.leftShoulder} />
        <Shoulder x={234} y={42} text="RB" value={state.rightShoulder} />
        <Path d={BODY_PATH} fill={colors.surfaceRaised} stroke={colors.outline} strokeWidth={1.5} />
        <Path d={GRIP_PATH} fill="none" stroke={colors.border} strokeWidth={1.5} />
        <Path
          d="M146 76 H174"
          stroke={isConnected ? colors.success : colors.border}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Stick x={86} y={96} valueX={state.leftStickX} />
        <Stick x={196} y={138} valueX={state.rightStickX} valueY={state.rightStickY} />
        <DpadArm {...DPAD} angleDeg={0} value={state.dpadUp} />
        <DpadArm {...DPAD} angleDeg={90} value={state.dpadRight} />
        <DpadArm {...DPAD} angleDeg={180} value={state.dpadDown} />
        <DpadArm {...DPAD} angleDeg={270} value={state.dpadLeft} />
        <FaceButton x={238} y={76} text="Y" value={state.y} />
        <FaceButton x={218} y={96} text="X" value={state.x} />
        <FaceButton x={258} y={96} text="B" value={state.b} />
        <FaceButton x={238} y={116} text="A" value={state.a} />
        {children}
      </Svg>
    </View>
  );
}
