import type { Control, ControlPositions, Panel } from '../../../src/domain/flightDeck/panel';
import { buildPanelGeometry, type PanelGeometry } from '../../../src/instruments/panels/buildPanelGeometry';
import { LIT_COLORS, PANEL_COLORS } from '../../../src/instruments/panels/panelColors';
import { getPaintKey, LAYERS, type TextShape } from '../../../src/instruments/panels/shapes';
import { createControl, createPanel } from '../../fixtures/testPanels';

const ORIGIN = { x: 0, y: 0 };
const MIRRORED_ORIGIN = { ...ORIGIN, isMirrored: true };

function buildControlGeometry(overrides: Partial<Control>, positions: ControlPositions = {}): PanelGeometry {
  return buildPanelGeometry(createPanel({ controls: [createControl(overrides)] }), ORIGIN, positions);
}

function findText(geometry: PanelGeometry, text: string): TextShape | undefined {
  return geometry.texts.find((shape) => shape.text === text);
}

function getPath(geometry: PanelGeometry, layer: number, color: string): string | undefined {
  return geometry.paths.find((shape) => shape.layer === layer && shape.color === color)?.path;
}

describe('buildPanelGeometry', () => {
  it('returns one path for each layer and paint', () => {
    const valve = createControl({ id: 'valve', frame: { x: 50, y: 10, width: 20, height: 20 } });

    const paintKeys = buildPanelGeometry(
      createPanel({ controls: [createControl(), valve] }),
      ORIGIN,
      {},
    ).paths.map(getPaintKey);

    expect(paintKeys).toEqual([...new Set(paintKeys)]);
  });

  it('positions shapes in deck coordinates', () => {
    const geometry = buildPanelGeometry(createPanel(), { x: 200, y: -100 }, {});

    expect(findText(geometry, 'PUMP')?.x).toBe(220);
  });

  it('draws a lit legend in the colour of its light', () => {
    expect(findText(buildControlGeometry({}, { pump: 'off' }), 'OFF')?.color).toBe(LIT_COLORS.white);
  });

  it('draws an unlit legend dimly', () => {
    expect(findText(buildControlGeometry({}), 'OFF')?.color).toBe(PANEL_COLORS.unlitLegend);
  });

  it('draws a shadow under a pushbutton only when it is released', () => {
    const hasShadow = (positionId: string): boolean =>
      getPath(buildControlGeometry({}, { pump: positionId }), LAYERS.shadow, PANEL_COLORS.shadow) !==
      undefined;

    expect([hasShadow('on'), hasShadow('off')]).toEqual([false, true]);
  });

  describe('with a flap guard', () => {
    const appearance = { type: 'pushbutton', lowerLegend: 'OFF', guard: 'redFlap' } as const;

    it('hides the legend in the default position', () => {
      expect(findText(buildControlGeometry({ appearance }), 'OFF')).toBeUndefined();
    });

    it('shows the legend once the button is operated', () => {
      expect(findText(buildControlGeometry({ appearance }, { pump: 'off' }), 'OFF')).toBeDefined();
    });
  });

  it.each([
    ['on', 'M20 19L20 10.8'],
    ['off', 'M21 20L29.2 20'],
  ])('points a rotary selector at the detent of position "%s"', (positionId, expectedPath) => {
    const geometry = buildControlGeometry(
      { appearance: { type: 'rotary', angles: [0, 90] } },
      { pump: positionId },
    );

    expect(getPath(geometry, LAYERS.handleDetail, PANEL_COLORS.black)).toBe(expectedPath);
  });

  it.each([
    ['on', -1],
    ['off', 1],
  ])('throws a toggle towards the label of position "%s"', (positionId, expectedDirection) => {
    const geometry = buildControlGeometry({ appearance: { type: 'toggle' } }, { pump: positionId });

    const capTipY = Number(
      getPath(geometry, LAYERS.handleDetail, PANEL_COLORS.metal)?.match(/ ([\d.]+)/)?.[1],
    );

    expect(Math.sign(capTipY - 20)).toBe(expectedDirection);
  });

  describe('with a mirrored placement', () => {
    const buildMirroredGeometry = (overrides: Partial<Panel>): PanelGeometry =>
      buildPanelGeometry(createPanel(overrides), MIRRORED_ORIGIN, {});

    it('moves a control to the opposite side', () => {
      expect(findText(buildMirroredGeometry({}), 'PUMP')?.x).toBe(80);
    });

    it('swaps the position and anchor of a label marking', () => {
      const geometry = buildMirroredGeometry({
        markings: [{ type: 'label', text: 'FUEL', x: 5, y: 5, anchor: 'start' }],
      });

      expect(findText(geometry, 'FUEL')).toMatchObject({ x: 95, anchor: 'end' });
    });

    it('keeps the detent order of a rotary selector', () => {
      const geometry = buildMirroredGeometry({
        controls: [createControl({ appearance: { type: 'rotary', angles: [-60, 60] } })],
      });

      expect(findText(geometry, 'ON')?.x).toBeLessThan(findText(geometry, 'OFF')?.x ?? -Infinity);
    });
  });
});
