import { memo, type ReactElement } from 'react';

import { CONTENT_KIND_LABELS } from '../../components/contentKindLabels';
import { useOpenContent } from '../../components/useOpenContent';
import { useResolvedContent } from '../../state/hooks';
import { Card, ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';

interface AssumptionsProps {
  assumptions: string[];
  articleId: string;
}

export const Assumptions = memo(function Assumptions({
  assumptions,
  articleId,
}: AssumptionsProps): ReactElement {
  const openContent = useOpenContent();
  return (
    <>
      <SectionTitle title="Assumptions" />
      <Card>
        <Text variant="bodyStrong">Illustrative figures for study, not for flight planning.</Text>
        {useResolvedContent(assumptions).map((assumption) => (
          <Text key={assumption} color="textSecondary">
            {assumption}
          </Text>
        ))}
      </Card>
      <ListCard>
        <ListRow
          icon={CONTENT_KIND_LABELS.article.icon}
          title="Read the background"
          description="Article"
          onPress={() => openContent({ kind: 'article', id: articleId, itemId: null })}
        />
      </ListCard>
    </>
  );
});
