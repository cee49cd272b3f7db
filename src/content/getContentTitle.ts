import type { ContentLibrary } from './createContentLibrary';
import type { ContentRef } from '../domain/content/contentRef';
import { getQualifiedTitle } from '../domain/content/procedure';
import { CALCULATORS, SCHEMATICS } from '../domain/content/tool';

/** Returns the title of the screen that `contentRef` opens, or undefined if the content does not exist. */
export function getContentTitle(content: ContentLibrary, { kind, id }: ContentRef): string | undefined {
  const findTitle = (entries: readonly { id: string; title: string }[]): string | undefined =>
    entries.find((entry) => entry.id === id)?.title;

  switch (kind) {
    case 'normal':
    case 'abnormal': {
      const summary = content.findSummary(id);
      return summary && getQualifiedTitle(summary);
    }
    case 'panel':
      return findTitle(content.getPanels());
    case 'display':
      return findTitle(content.getDisplayGuides());
    case 'walkthrough':
      return findTitle(content.getWalkthroughs());
    case 'approach':
      return findTitle(content.getApproaches());
    case 'sight':
      return findTitle(content.getSightPositions());
    case 'limit':
      return findTitle(content.getLimitTopics());
    case 'article':
      return findTitle(content.getArticleSummaries());
    case 'glossary':
      return content.getGlossary().find((term) => term.id === id)?.term;
    case 'schematic':
      return findTitle(SCHEMATICS);
    case 'calculator':
      return findTitle(CALCULATORS);
  }
}
