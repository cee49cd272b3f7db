export const CONTENT_KINDS = ['normal', 'abnormal', 'panel', 'display', 'walkthrough', 'approach'] as const;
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
