import contentIndex from './searchIndex.generated.json';
import type { ContentIndex } from '../domain/search/contentIndex';
import { createContentSearch, type ContentSearch } from '../domain/search/createContentSearch';

let contentSearch: ContentSearch | undefined;

/** Loads the prebuilt index on first use. */
export function getContentSearch(): ContentSearch {
  return (contentSearch ??= createContentSearch(contentIndex as ContentIndex));
}
