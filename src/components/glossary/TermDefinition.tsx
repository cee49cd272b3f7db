import type { ReactElement } from 'react';

import { getContentTitle } from '../../content/getContentTitle';
import { parseContentLink, type ContentRef } from '../../domain/content/contentRef';
import type { GlossaryTerm } from '../../domain/content/glossaryTerm';
import { useAppContext, useResolvedContent } from '../../state/hooks';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { CONTENT_KIND_LABELS } from '../contentKindLabels';

interface TermDefinitionProps {
  term: GlossaryTerm;
  onLinkPress: (contentRef: ContentRef) => void;
}

export function TermDefinition({ term, onLinkPress }: TermDefinitionProps): ReactElement {
  const { content } = useAppContext();
  const { expansion, definition, link } = useResolvedContent(term);
  const contentRef = link === undefined ? undefined : parseContentLink(link);
  const linkTitle = contentRef && getContentTitle(content, contentRef);
  return (
    <>
      {expansion && (
        <Text variant="heading" color="accent">
          {expansion}
        </Text>
      )}
      <Text>{definition}</Text>
      {contentRef && linkTitle && (
        <ListCard>
          <ListRow
            role="link"
            icon={CONTENT_KIND_LABELS[contentRef.kind].icon}
            title={linkTitle}
            description="Learn more"
            onPress={() => onLinkPress(contentRef)}
          />
        </ListCard>
      )}
    </>
  );
}
