import { useState, type ReactElement } from 'react';

import { ContentsSheet } from './ContentsSheet';
import { parseContentUrl } from './contentUrl';
import { useArticleHtml } from './useArticleHtml';
import { BookmarkButton } from '../../components/BookmarkButton';
import { GlossarySheet } from '../../components/glossary/GlossarySheet';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useOpenContent } from '../../components/useOpenContent';
import { ARTICLE_GROUP_TITLES } from '../../domain/content/article';
import type { ContentRef } from '../../domain/content/contentRef';
import type { ScreenProps } from '../../navigation/routes';
import { useAppContext } from '../../state/hooks';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';

export function ArticleScreen({ route: { params } }: ScreenProps<'Article'>): ReactElement {
  const { content, services } = useAppContext();
  const article = content.getArticleSummaries().find(({ id }) => id === params.articleId);
  if (!article) throw new Error(`Unknown articleId "${params.articleId}"`);
  const html = useArticleHtml(article);
  const openContent = useOpenContent();
  // Without scripts the document scrolls only as it loads, so each jump mounts a new view.
  const [jump, setJump] = useState({ count: 0, sectionId: params.sectionId });
  const [isContentsOpen, setIsContentsOpen] = useState(false);
  const [openTermId, setOpenTermId] = useState<string>();

  function jumpToSection(sectionId: string | undefined): void {
    setJump(({ count }) => ({ count: count + 1, sectionId }));
  }

  function followLink(contentRef: ContentRef): void {
    const { kind, id, itemId } = contentRef;
    if (kind === 'glossary') setOpenTermId(id);
    else if (kind === 'article' && id === params.articleId) jumpToSection(itemId ?? undefined);
    else openContent(contentRef);
  }

  function handleLinkPress(url: string): void {
    const contentRef = parseContentUrl(url);
    if (contentRef) followLink(contentRef);
  }

  const actions = (
    <>
      <IconButton icon="list" label="Contents" onPress={() => setIsContentsOpen(true)} />
      <BookmarkButton
        contentRef={{ kind: 'article', id: article.id, itemId: null }}
        contentTitle={article.title}
      />
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={article.title}
          breadcrumb={ARTICLE_GROUP_TITLES[article.group]}
          actions={actions}
        />
      }
    >
      <services.HtmlView
        key={jump.count}
        html={html}
        label={article.title}
        initialAnchorId={jump.sectionId}
        onLinkPress={handleLinkPress}
        style={layout.fill}
      />
      {isContentsOpen && (
        <ContentsSheet
          sections={article.sections}
          onSelect={jumpToSection}
          onClose={() => setIsContentsOpen(false)}
        />
      )}
      {openTermId && (
        <GlossarySheet
          termId={openTermId}
          onLinkPress={followLink}
          onClose={() => setOpenTermId(undefined)}
        />
      )}
    </Screen>
  );
}
