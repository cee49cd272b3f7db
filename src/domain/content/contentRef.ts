export const CONTENT_KINDS = [
  'normal',
  'abnormal',
  'panel',
  'display',
  'walkthrough',
  'approach',
  'sight',
  'limit',
  'article',
  'glossary',
  'schematic',
  'calculator',
] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];

/** A pointer to bundled content. `itemId` is null when it points at the content as a whole. */
export interface ContentRef {
  kind: ContentKind;
  id: string;
  itemId: string | null;
}

export function getContentRefKey({ kind, id, itemId }: ContentRef): string {
  return `${kind}/${id}/${itemId ?? ''}`;
}

/** Parses a link as content files write it, "kind/id" or "kind/id/itemId", and a `getContentRefKey` key. */
export function parseContentLink(link: string): ContentRef | undefined {
  const [kindName, id, itemId, ...extraParts] = link.split('/');
  const kind = CONTENT_KINDS.find((contentKind) => contentKind === kindName);
  return kind && id && extraParts.length === 0 ? { kind, id, itemId: itemId || null } : undefined;
}
