import type { ContentLibrary } from '../../src/content/createContentLibrary';
import { parseContentLink } from '../../src/domain/content/contentRef';

export function findLinkErrors(links: string[], library: ContentLibrary): string[] {
  return links
    .filter((link) => {
      const contentRef = parseContentLink(link);
      return !contentRef || !library.hasContent(contentRef);
    })
    .map((link) => `Unknown link "${link}"`);
}
