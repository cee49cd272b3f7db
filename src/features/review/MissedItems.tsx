import type { ReactElement } from 'react';

import { CONTENT_KIND_LABELS } from '../../components/contentKindLabels';
import { useOpenContent } from '../../components/useOpenContent';
import { getContentTitle } from '../../content/getContentTitle';
import { getContentRefKey, parseContentLink } from '../../domain/content/contentRef';
import type { ReviewRound } from '../../domain/review/reviewRound';
import { useAppContext } from '../../state/hooks';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';

/** The guides to the items that were missed in `round`, each once. */
export function MissedItems({ round: { items, grades } }: { round: ReviewRound }): ReactElement | null {
  const { content } = useAppContext();
  const openContent = useOpenContent();
  const missedRefs = items.flatMap((item, index) =>
    grades[index] === 'again' ? (parseContentLink(item.link) ?? []) : [],
  );
  const guideRefs = [
    ...new Map(missedRefs.map((contentRef) => [`${contentRef.kind}/${contentRef.id}`, contentRef])).values(),
  ];
  if (guideRefs.length === 0) return null;
  return (
    <>
      <SectionTitle title="Worth reading again" />
      <ListCard>
        {guideRefs.map((contentRef) => (
          <ListRow
            key={getContentRefKey(contentRef)}
            icon={CONTENT_KIND_LABELS[contentRef.kind].icon}
            title={getContentTitle(content, contentRef) ?? ''}
            onPress={() => openContent(contentRef)}
          />
        ))}
      </ListCard>
    </>
  );
}
