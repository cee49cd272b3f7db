import { useMemo } from 'react';

import { createArticleHtml } from './createArticleHtml';
import { getArticleCss } from './getArticleCss';
import { renderMarkdown } from './renderMarkdown';
import type { ArticleSummary } from '../../domain/content/article';
import { useAppContext, useResolvedContent } from '../../state/hooks';
import { useTheme } from '../../ui/theme';

/** Returns the article as a document in the app's theme, text size and weight unit. */
export function useArticleHtml(article: ArticleSummary): string {
  const { content } = useAppContext();
  const theme = useTheme();
  const rawBody = content.loadArticleBodies()[article.id];
  if (!rawBody) throw new Error(`Article "${article.id}" has no body`);
  const body = useResolvedContent(rawBody);
  const bodyHtml = useMemo(() => renderMarkdown(body, content.splitAbbreviations), [body, content]);
  return useMemo(() => {
    const sources = content.loadSources().filter(({ id }) => article.sourceIds.includes(id));
    return createArticleHtml({ article, bodyHtml, sources, css: getArticleCss(theme) });
  }, [article, bodyHtml, content, theme]);
}
