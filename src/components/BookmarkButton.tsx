import type { ReactElement } from 'react';

import { getContentRefKey } from '../domain/content/contentRef';
import type { BookmarkInput } from '../domain/userData/updates';
import { useAppContext, useUserData } from '../state/hooks';
import { IconButton } from '../ui/IconButton';
import type { ColorToken } from '../ui/tokens';

interface BookmarkButtonProps extends BookmarkInput {
  /** Overrides the colour of both states, for use on a filled header. */
  color?: ColorToken;
}

export function BookmarkButton({ contentRef, contentTitle, color }: BookmarkButtonProps): ReactElement {
  const { actions } = useAppContext();
  const isBookmarked = useUserData((data) => getContentRefKey(contentRef) in data.bookmarks);
  return isBookmarked ? (
    <IconButton
      icon="bookmark-check"
      label="Remove bookmark"
      color={color ?? 'accent'}
      onPress={() => actions.deleteBookmark(contentRef)}
    />
  ) : (
    <IconButton
      icon="bookmark"
      label="Bookmark"
      color={color}
      onPress={() => actions.addBookmark({ contentRef, contentTitle })}
    />
  );
}
