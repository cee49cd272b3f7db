import type { ReactElement } from 'react';

import { GroupPicture } from './GroupPicture';
import { LimitRow } from './LimitRow';
import type { LimitGroup } from '../../domain/content/limit';
import type { LimitPicture } from '../../domain/limits/limitPicture';
import type { LimitTableRow } from '../../domain/limits/limitTable';
import { Card, ListCard } from '../../ui/Card';
import type { ListScroller } from '../../ui/createListScroller';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';

interface LimitSectionProps {
  group: LimitGroup;
  rows: LimitTableRow[];
  picture?: LimitPicture;
  highlightedLimitId?: string;
  scroller: ListScroller;
}

export function LimitSection({
  group,
  rows,
  picture,
  highlightedLimitId,
  scroller,
}: LimitSectionProps): ReactElement {
  return (
    <>
      <SectionTitle title={group.title} />
      {picture && (
        <Card>
          <GroupPicture title={group.title} picture={picture} highlightedLimitId={highlightedLimitId} />
        </Card>
      )}
      {group.note && (
        <Text variant="caption" color="textSecondary">
          {group.note}
        </Text>
      )}
      <ListCard>
        {rows.map((row) => (
          <LimitRow
            key={row.limitId}
            {...row}
            isHighlighted={row.limitId === highlightedLimitId}
            scroller={scroller}
          />
        ))}
      </ListCard>
    </>
  );
}
