// Runs in Chromium: renders the atlas that `document.body.dataset.textureId` names.
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { DisplayAtlas } from './DisplayAtlas';
import { getEmittedColor } from './getEmittedColor';
import { PanelAtlas } from './PanelAtlas';
import { createContentLibrary } from '../../../src/content/createContentLibrary';
import { contentManifest } from '../../../src/content/manifest.generated';
import { getInitialPositions } from '../../../src/content/procedureControls';

const content = createContentLibrary(contentManifest);

function renderAtlas(textureId: string | undefined): ReactElement {
  if (textureId === 'cockpit-displays') return <DisplayAtlas mcdu={content.getMcdu()} />;
  return (
    <PanelAtlas
      panels={content.getFlightDeck().panels}
      positions={getInitialPositions(content, content.getProcedure('before-taxi-checklist'))}
      mapColor={textureId === 'cockpit-lights' ? getEmittedColor : (color) => color}
    />
  );
}

document.body.innerHTML = renderToStaticMarkup(
  <svg width="100vw" height="100vh" display="block" textRendering="geometricPrecision">
    {renderAtlas(document.body.dataset.textureId)}
  </svg>,
);
