import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';

import { getControlRect } from '../../../src/domain/flightDeck/deckGeometry';
import { getCenter } from '../../../src/domain/geometry/rect';
import { SCREEN_CELLS } from '../../../src/scene/cockpit/displayAtlas';
import { readContent } from '../../content/readContent';

const OUTPUT_PATH = path.resolve(__dirname, '../../../src/scene/cockpit/deckFeatures.generated.json');
const KNOB_TYPES = ['rotary', 'knob', 'pushPullKnob', 'dimmer'];

/** Writes where the scene models the deck in relief, since src/scene cannot read the content. */
export async function writeDeckFeatures(): Promise<void> {
  const controls = readContent().panelFiles.flatMap(({ data: panel }) =>
    panel.placements.flatMap((placement) =>
      panel.controls.map((control) => ({ ...control, rect: getControlRect(panel, control, placement) })),
    ),
  );
  const features = {
    screens: controls.flatMap(({ appearance, rect }) =>
      appearance.type === 'screen' && appearance.picture in SCREEN_CELLS
        ? [{ screenId: appearance.picture, ...rect }]
        : [],
    ),
    knobs: controls
      .filter(({ appearance }) => KNOB_TYPES.includes(appearance.type))
      .map(({ rect }) => ({ ...getCenter(rect), radius: Math.min(rect.width, rect.height) / 2 })),
  };
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(JSON.stringify(features), options));
}
