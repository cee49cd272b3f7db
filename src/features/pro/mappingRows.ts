import type { GamepadElement } from './gamepadState';

export interface MappingRow {
  /** The text on the row's key cap. */
  legend: string;
  elements: GamepadElement[];
  action: string;
  /** Names the element where the legend does not. */
  detail?: string;
}

/** The user's view of taxiMapping.ts and checklistMapping.ts. */
export const MAPPING_ROWS: Record<'taxi' | 'checklist', MappingRow[]> = {
  taxi: [
    { legend: 'LS', elements: ['leftStickX'], action: 'Tiller', detail: 'Left stick' },
    { legend: 'RT', elements: ['rightTrigger'], action: 'Thrust', detail: 'Right trigger. Release for idle' },
    { legend: 'LT', elements: ['leftTrigger'], action: 'Brakes', detail: 'Left trigger' },
    { legend: 'RS', elements: ['rightStickX', 'rightStickY'], action: 'Look around', detail: 'Right stick' },
    { legend: 'A', elements: ['a'], action: 'Request clearance', detail: 'Also Push back and Reset' },
    { legend: 'B', elements: ['b'], action: 'Parking brake' },
    { legend: 'X', elements: ['x'], action: 'Centre the view' },
    { legend: 'Y', elements: ['y'], action: 'Cockpit or outside view' },
    { legend: 'LB', elements: ['leftShoulder'], action: 'Zoom out' },
    { legend: 'RB', elements: ['rightShoulder'], action: 'Zoom in' },
  ],
  checklist: [
    { legend: 'A', elements: ['a'], action: 'Check the current item' },
    { legend: 'X', elements: ['x'], action: 'Skip it' },
    { legend: 'B', elements: ['b'], action: 'Untick the last item' },
    { legend: 'Y', elements: ['y'], action: 'Read aloud or pause' },
    {
      legend: '+',
      elements: ['dpadUp', 'dpadRight', 'dpadDown', 'dpadLeft'],
      action: 'Answer a question',
      detail: 'D-pad up for the first answer, then clockwise',
    },
    { legend: 'RB', elements: ['rightShoulder'], action: 'Next phase', detail: 'Once the list is complete' },
  ],
};
