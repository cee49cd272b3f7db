import { getPanelGeometry } from '../../../src/instruments/panels/getPanelGeometry';
import { createPanel } from '../../fixtures/testPanels';

describe('getPanelGeometry', () => {
  const panel = createPanel();
  const [placement] = panel.placements;

  it('reuses the geometry when a control of another panel moves', () => {
    const geometry = getPanelGeometry(panel, placement, {});

    expect(getPanelGeometry(panel, placement, { beacon: 'on' })).toBe(geometry);
  });

  it('rebuilds the geometry when one of its own controls moves', () => {
    const geometry = getPanelGeometry(panel, placement, {});

    expect(getPanelGeometry(panel, placement, { pump: 'off' })).not.toEqual(geometry);
  });
});
