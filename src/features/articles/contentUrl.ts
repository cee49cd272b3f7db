import { parseContentLink, type ContentRef } from '../../domain/content/contentRef';

/** No system handler has this scheme, so a link can never leave the app or reach the network. */
const CONTENT_SCHEME = 'a320-content:';

export function getContentUrl(link: string): string {
  return CONTENT_SCHEME + link;
}

export function parseContentUrl(url: string): ContentRef | undefined {
  return url.startsWith(CONTENT_SCHEME) ? parseContentLink(url.slice(CONTENT_SCHEME.length)) : undefined;
}
