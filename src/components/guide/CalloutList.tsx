import type { ReactElement } from 'react';

import type { Rect } from '../../domain/geometry/rect';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ScreenScrollView } from '../../ui/Screen';

export interface GuideCallout {
  id: string;
  title: string;
  text: string;
  target: Rect;
}

interface CalloutListProps {
  callouts: GuideCallout[];
  onSelect: (index: number) => void;
}

export function CalloutList({ callouts, onSelect }: CalloutListProps): ReactElement {
  return (
    <ScreenScrollView>
      <ListCard>
        {callouts.map(({ id, title, text }, index) => (
          <ListRow
            key={id}
            title={`${index + 1}. ${title}`}
            description={text}
            onPress={() => onSelect(index)}
          />
        ))}
      </ListCard>
    </ScreenScrollView>
  );
}
