import { useState, type ReactElement } from 'react';

import { ChoiceRow, PanelKey, PanelRow } from './PanelRow';
import type { ControllerAxis, ControllerButton } from '../../src/domain/controller/controllerInput';
import type { FakeControllerService } from '../createFakeControllerService';

const BUTTON_HOLD_MS = 150;
const STICK_VALUES = [-1, -0.5, 0, 0.5, 1];
const TRIGGER_VALUES = [0, 0.25, 0.5, 1];
const AXES: ControllerAxis[] = ['leftStickX', 'rightStickX', 'rightStickY', 'leftTrigger', 'rightTrigger'];
const BUTTON_TEXTS: [ControllerButton, string][] = [
  ['a', 'A'],
  ['b', 'B'],
  ['x', 'X'],
  ['y', 'Y'],
  ['leftShoulder', 'LB'],
  ['rightShoulder', 'RB'],
  ['dpadUp', '↑'],
  ['dpadRight', '→'],
  ['dpadDown', '↓'],
  ['dpadLeft', '←'],
];

interface ControllerProps {
  controller: FakeControllerService;
}

function InputControls({ controller }: ControllerProps): ReactElement {
  const [axisValues, setAxisValues] = useState<Partial<Record<ControllerAxis, number>>>({});
  return (
    <>
      {AXES.map((axis) => (
        <ChoiceRow
          key={axis}
          label={axis}
          values={axis.endsWith('Trigger') ? TRIGGER_VALUES : STICK_VALUES}
          value={axisValues[axis] ?? 0}
          onChange={(value) => {
            setAxisValues({ ...axisValues, [axis]: value });
            controller.moveAxis(axis, value);
          }}
        />
      ))}
      <PanelRow label="Button">
        {BUTTON_TEXTS.map(([button, text]) => (
          <PanelKey
            key={button}
            rowLabel="Button"
            text={text}
            onPress={() => {
              controller.setButton(button, true);
              setTimeout(() => controller.setButton(button, false), BUTTON_HOLD_MS);
            }}
          />
        ))}
      </PanelRow>
    </>
  );
}

export function ControllerControls({ controller }: ControllerProps): ReactElement {
  const [isConnected, setIsConnected] = useState(false);
  return (
    <>
      <ChoiceRow
        label="Controller"
        values={['disconnected', 'connected']}
        value={isConnected ? 'connected' : 'disconnected'}
        onChange={(value) => {
          setIsConnected(value === 'connected');
          controller.setConnected(value === 'connected');
        }}
      />
      {isConnected && <InputControls controller={controller} />}
    </>
  );
}
