import { StackActions } from '@react-navigation/native';
import { useCallback } from 'react';

import type { ContentRef } from '../domain/content/contentRef';
import { getContentRoute } from '../navigation/getContentRoute';
import { useAppNavigation } from '../navigation/useAppNavigation';

/**
 * Returns the function that opens content over the calling screen. It does nothing once that screen
 * has lost focus, so a double tap opens the content once.
 */
export function useOpenContent(): (contentRef: ContentRef) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (contentRef) => {
      const { name, params } = getContentRoute(contentRef);
      if (navigation.isFocused()) navigation.dispatch(StackActions.push(name, params));
    },
    [navigation],
  );
}
