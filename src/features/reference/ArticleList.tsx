import type { ReactElement } from 'react';

import { useOpenContent } from '../../components/useOpenContent';
import { ARTICLE_GROUP_TITLES, getReadingTimeMin, type ArticleGroup } from '../../domain/content/article';
import { formatQuantity } from '../../domain/units/formatNumber';
import { useAppContext } from '../../state/hooks';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';

export function ArticleList({ group }: { group: ArticleGroup }): ReactElement {
  const articles = useAppContext().content.getArticleSummaries();
  const openContent = useOpenContent();
  return (
    <>
      <SectionTitle title={`Articles · ${ARTICLE_GROUP_TITLES[group]}`} />
      <ListCard>
        {articles
          .filter((article) => article.group === group)
          .map((article) => (
            <ListRow
              key={article.id}
              title={article.title}
              description={`${article.summary} · ${formatQuantity(getReadingTimeMin(article), 'min\u00A0read')}`}
              onPress={() => openContent({ kind: 'article', id: article.id, itemId: null })}
            />
          ))}
      </ListCard>
    </>
  );
}
