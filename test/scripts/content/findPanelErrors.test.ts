import { findPanelErrors } from '../../../scripts/content/findPanelErrors';
import type { Control } from '../../../src/domain/flightDeck/panel';
import { createControl, createPanel } from '../../fixtures/testPanels';

const ON_POSITION = { id: 'on', label: 'ON', meaning: 'On.' };

describe('findPanelErrors', () => {
  it('returns no error for a valid panel', () => {
    expect(findPanelErrors([createPanel()])).toEqual([]);
  });

  it('reports a control id that two panels share', () => {
    const panels = [createPanel(), createPanel({ id: 'hydraulics', placements: [{ x: 0, y: 40 }] })];

    expect(findPanelErrors(panels)).toEqual(['Duplicate control id "pump"']);
  });

  it('reports overlapping controls', () => {
    const valve = createControl({ id: 'valve', frame: { x: 29, y: 10, width: 20, height: 20 } });

    expect(findPanelErrors([createPanel({ controls: [createControl(), valve] })])).toEqual([
      'Panel "fuel": control "pump" overlaps control "valve"',
    ]);
  });

  it('accepts controls that only touch', () => {
    const valve = createControl({ id: 'valve', frame: { x: 30, y: 10, width: 20, height: 20 } });

    expect(findPanelErrors([createPanel({ controls: [createControl(), valve] })])).toEqual([]);
  });

  it('reports overlapping placements', () => {
    const panel = createPanel({
      placements: [
        { x: 0, y: 0 },
        { x: 99, y: 0 },
      ],
    });

    expect(findPanelErrors([panel])).toEqual([
      'Deck: panel "fuel" (placement 0) overlaps panel "fuel" (placement 1)',
    ]);
  });

  it.each<[string, Partial<Control>]>([
    ['frame is outside the panel', { frame: { x: 90, y: 10, width: 20, height: 20 } }],
    ['duplicate position id "on"', { positions: [ON_POSITION, ON_POSITION] }],
    [
      'duplicate legend "OFF"',
      {
        lights: [
          { legend: 'OFF', color: 'white', meaning: 'Off.' },
          { legend: 'OFF', color: 'amber', meaning: 'Off.' },
        ],
      },
    ],
    ['defaultPositionId "auto" is unknown or momentary', { defaultPositionId: 'auto' }],
    [
      'defaultPositionId "on" is unknown or momentary',
      { positions: [{ ...ON_POSITION, isMomentary: true }] },
    ],
    ['unknown legend "AVAIL" in litLegends', { positions: [{ ...ON_POSITION, litLegends: ['AVAIL'] }] }],
    [
      'unknown pressedPositionId "auto"',
      {
        appearance: {
          type: 'pushbutton',
          upperLegend: 'FAULT',
          lowerLegend: 'OFF',
          pressedPositionId: 'auto',
        },
      },
    ],
    [
      'light "FAULT" is not a legend of the appearance',
      { appearance: { type: 'annunciator', lowerLegend: 'OFF' } },
    ],
    ['a toggle has 2 or 3 positions, not 1', { appearance: { type: 'toggle' }, positions: [ON_POSITION] }],
    [
      'positionLabels has 1 entries for 2 positions',
      { appearance: { type: 'toggle', positionLabels: ['ON'] } },
    ],
    ['angles has 3 entries for 2 positions', { appearance: { type: 'rotary', angles: [-45, 0, 45] } }],
    ['angles has 0 entries for 2 positions', { appearance: { type: 'knob', sweep: [0, 90], scale: [] } }],
  ])('reports the control error: %s', (expectedError, overrides) => {
    const panel = createPanel({ controls: [createControl(overrides)] });

    expect(findPanelErrors([panel])).toEqual([`Panel "fuel": control "pump": ${expectedError}`]);
  });
});
