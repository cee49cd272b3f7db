import { AREA_OPTIONS } from '../../../src/components/flightDeck/deckAreas';
import { contentManifest } from '../../../src/content/manifest.generated';
import { getGuidePanels } from '../../../src/domain/flightDeck/flightDeck';
import { launchAtHome, press } from '../../fixtures/appDriver';
import { countSvgNodes, layOutDrawings } from '../../fixtures/drawingDriver';

const MAX_SVG_NODE_COUNT = 1000;

function getRowPattern(title) {
  return new RegExp(`^${title.replace(/[()]/g, '\\$&')}, [^,]+$`);
}

// The count includes the screens under the guide, which stay mounted.
describe('every guide opens within the SVG node budget', () => {
  it.each(AREA_OPTIONS)('for the panels of the $label', async ({ value: area, label }) => {
    await launchAtHome();
    await press('Instruments', label);
    for (const { title } of getGuidePanels(contentManifest.loadPanels(), area)) {
      await press(getRowPattern(title));
      await layOutDrawings();
      expect(countSvgNodes()).toBeLessThanOrEqual(MAX_SVG_NODE_COUNT);
      await press('Back');
    }
  });

  it('for every situation of every display', async () => {
    await launchAtHome();
    await press('Instruments');
    for (const { title, situations } of contentManifest.loadDisplayGuides()) {
      await press(getRowPattern(title));
      await layOutDrawings();
      for (const [index, { label }] of situations.entries()) {
        if (index > 0) await press(label);
        expect(countSvgNodes()).toBeLessThanOrEqual(MAX_SVG_NODE_COUNT);
      }
      await press('Back');
    }
  });
});
