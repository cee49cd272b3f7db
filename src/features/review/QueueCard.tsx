import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ReviewQueue } from '../../domain/review/reviewQueue';
import type { StudyItemType } from '../../domain/review/studyItem';
import { formatCount, formatNumber } from '../../domain/units/formatNumber';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import type { IconName } from '../../ui/Icon';
import { IconBadge } from '../../ui/IconBadge';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING, type ColorToken } from '../../ui/tokens';

const ITEM_GROUPS: { types: StudyItemType[]; icon: IconName; noun: string }[] = [
  { types: ['question'], icon: 'circle-question-mark', noun: 'question' },
  { types: ['limit'], icon: 'weight', noun: 'limit' },
  { types: ['memory'], icon: 'brain', noun: 'memory drill' },
  { types: ['control'], icon: 'toggle-right', noun: 'control' },
  { types: ['sight'], icon: 'eye', noun: 'sight picture' },
  { types: ['procedureStep', 'mcduStep'], icon: 'pointer', noun: 'practice error' },
];

function Count({ label, count, color }: { label: string; count: number; color: ColorToken }): ReactElement {
  return (
    <View accessible aria-label={`${count} ${label}`} style={layout.fill}>
      <Text variant="glance" color={count > 0 ? color : 'textSecondary'}>
        {formatNumber(count)}
      </Text>
      <Text variant="label" color="textSecondary">
        {label.toUpperCase()}
      </Text>
    </View>
  );
}

export function QueueCard({ queue: { dueItems, newItems } }: { queue: ReviewQueue }): ReactElement {
  const items = [...dueItems, ...newItems];
  if (items.length === 0) {
    return (
      <Card style={[layout.row, { gap: SPACING.lg }]}>
        <IconBadge icon="check" color="success" fill="successTint" size={56} isRound />
        <View accessible style={layout.fill}>
          <Text variant="title">Done for today</Text>
          <Text color="textSecondary">Each card returns just before you would forget it.</Text>
        </View>
      </Card>
    );
  }
  return (
    <Card>
      <View style={layout.row}>
        <Count label="due today" count={dueItems.length} color="accent" />
        <Count label="new" count={newItems.length} color="text" />
      </View>
      <View style={layout.wrappingRow}>
        {ITEM_GROUPS.map(({ types, icon, noun }) => {
          const count = items.filter((item) => types.includes(item.type)).length;
          return count > 0 && <Chip key={noun} icon={icon} label={formatCount(count, noun)} />;
        })}
      </View>
    </Card>
  );
}
