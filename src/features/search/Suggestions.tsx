import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CONTENT_KIND_LABELS } from '../../components/contentKindLabels';
import type { ContentKind } from '../../domain/content/contentRef';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { SPACING } from '../../ui/tokens';

const SUGGESTIONS: { query: string; description: string; kind: ContentKind }[] = [
  { query: 'VFE flaps 2', description: 'A limit, with its figure', kind: 'limit' },
  { query: 'Engine fire', description: 'A procedure or an ECAM alert', kind: 'abnormal' },
  { query: 'APU bleed', description: 'A switch, on its panel', kind: 'panel' },
  { query: 'Alpha floor', description: 'A term or an abbreviation', kind: 'glossary' },
  { query: 'Direct to', description: 'How to do it on the MCDU', kind: 'walkthrough' },
];

export function Suggestions({ onSelect }: { onSelect: (query: string) => void }): ReactElement {
  return (
    <View style={{ gap: SPACING.sm, marginBottom: SPACING.sm }}>
      <SectionTitle title="Try" />
      <ListCard>
        {SUGGESTIONS.map(({ query, description, kind }) => (
          <ListRow
            key={query}
            icon={CONTENT_KIND_LABELS[kind].icon}
            title={query}
            description={description}
            accessory={<Icon name="arrow-up-left" size={20} color="textSecondary" />}
            onPress={() => onSelect(query)}
          />
        ))}
      </ListCard>
    </View>
  );
}
