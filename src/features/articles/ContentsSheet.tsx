import type { ReactElement } from 'react';

import type { ArticleSection } from '../../domain/content/article';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

interface ContentsSheetProps {
  sections: ArticleSection[];
  onSelect: (sectionId: string) => void;
  onClose: () => void;
}

export function ContentsSheet({ sections, onSelect, onClose }: ContentsSheetProps): ReactElement {
  return (
    <Sheet title="Contents" onClose={onClose}>
      <ListCard>
        {sections.map(({ id, title }, index) => (
          <ListRow
            key={id}
            title={title}
            thumbnail={
              <Text variant="readout" color="accent" style={{ minWidth: SPACING.lg }}>
                {index + 1}
              </Text>
            }
            onPress={() => {
              onClose();
              onSelect(id);
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
