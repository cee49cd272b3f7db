import { screen } from '@testing-library/react-native';

import { createContentLibrary } from '../../src/content/createContentLibrary';
import { getContentTitle } from '../../src/content/getContentTitle';
import { contentManifest } from '../../src/content/manifest.generated';
import { CONTENT_KINDS, parseContentLink } from '../../src/domain/content/contentRef';
import { CALCULATORS, SCHEMATICS } from '../../src/domain/content/tool';
import { getContentUrl } from '../../src/features/articles/contentUrl';
import { flushAsyncWork, press } from '../fixtures/appDriver';
import { layOutDrawings } from '../fixtures/drawingDriver';
import { openSearchResult } from '../fixtures/searchDriver';

const content = createContentLibrary(contentManifest);

const ENTRIES_BY_KIND = {
  normal: content.normalSummaries,
  abnormal: content.abnormalSummaries,
  panel: content.getPanels().filter((panel) => panel.controls.length > 0),
  display: content.getDisplayGuides(),
  walkthrough: content.getWalkthroughs(),
  approach: content.getApproaches(),
  sight: content
    .getSightPositions()
    .flatMap(({ id, frames }) => frames.map((frame) => ({ id: `${id}/${frame.id}` }))),
  limit: content.getLimitTopics(),
  article: content.getArticleSummaries().filter(({ id }) => id !== 'hydraulics'),
  glossary: content.getGlossary(),
  schematic: SCHEMATICS,
  calculator: CALCULATORS,
};

/** A run's heading has no "flow" or "checklist" suffix. */
function getExpectedTitle(contentRef) {
  return contentRef.kind === 'normal'
    ? content.findSummary(contentRef.id).title
    : getContentTitle(content, contentRef);
}

describe('every content item opens from a link in an article', () => {
  it.each(CONTENT_KINDS)('of the kind %s', async (kind) => {
    await openSearchResult('hydraulics', 'Hydraulics, ARTICLE');
    for (const { id } of ENTRIES_BY_KIND[kind]) {
      const link = `${kind}/${id}`;
      await flushAsyncWork(() => screen.getByTestId('html-view').props.onLinkPress(getContentUrl(link)));
      if (screen.queryAllByTestId('measured-view').length > 0) await layOutDrawings();

      const titleCount = screen.queryAllByText(getExpectedTitle(parseContentLink(link)), {
        exact: false,
      }).length;
      const unresolvedCount = screen.queryAllByText(/\{\{limit/).length;
      expect({ link, hasTitle: titleCount > 0, unresolvedCount }).toEqual({
        link,
        hasTitle: true,
        unresolvedCount: 0,
      });
      await press(kind === 'glossary' ? 'Close' : 'Back');
    }
  });
});
