import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GroupPicture } from './GroupPicture';
import { useTileStyles } from './useTileStyles';
import { useFocusedUserData } from '../../components/useFocusedUserData';
import { useOpenContent } from '../../components/useOpenContent';
import { VARIANT_LABELS } from '../../domain/content/aircraftVariant';
import type { LimitTopic } from '../../domain/content/limit';
import { getLimitFigure } from '../../domain/limits/limitFigure';
import { createLimitPicture } from '../../domain/limits/limitPicture';
import { useAppContext } from '../../state/hooks';
import { useCardStyles } from '../../ui/Card';
import { Icon, type IconName } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const TOPIC_ICONS: Record<string, IconName> = {
  speeds: 'gauge',
  weights: 'weight',
  envelope: 'wind',
  'flight-controls': 'joystick',
  fuel: 'fuel',
  engines: 'fan',
  apu: 'plug-zap',
  systems: 'cog',
  autoflight: 'navigation-2',
  taxi: 'traffic-cone',
  dimensions: 'ruler',
  abnormal: 'triangle-alert',
};

interface TopicTileProps {
  topic: LimitTopic;
  headlineText: string;
  onPress: () => void;
}

function TopicTile({
  topic: { id, title, headline, limits },
  headlineText,
  onPress,
}: TopicTileProps): ReactElement {
  const styles = useTileStyles();
  const caption = `${headline.label} ${headlineText}`;
  return (
    <Touchable
      aria-label={`${title}, ${limits.length} limits`}
      accessibilityHint={caption}
      onPress={onPress}
      style={styles.topicTile}
    >
      <Icon name={TOPIC_ICONS[id] ?? 'table'} size={22} color="accent" />
      <View style={layout.fill}>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
    </Touchable>
  );
}

/** The first chart of the first topic, over a tile for each topic. Both follow the chosen variant. */
export function LimitTopics(): ReactElement {
  const { content } = useAppContext();
  const { limitVariant, weightUnit } = useFocusedUserData('settings');
  const openContent = useOpenContent();
  const styles = useTileStyles();
  const cardStyles = useCardStyles();
  const openTopic = ({ id }: LimitTopic): void => openContent({ kind: 'limit', id, itemId: null });

  const topics = content.getLimitTopics();
  const [leadTopic] = topics;
  const leadGroup = leadTopic?.groups[0];
  const leadPicture = leadGroup && createLimitPicture(leadGroup, content.getLimit, limitVariant, weightUnit);

  return (
    <>
      <SectionTitle title={`Limits · ${VARIANT_LABELS[limitVariant].name}`} />
      {leadPicture && (
        <Touchable aria-label={leadGroup.title} onPress={() => openTopic(leadTopic)} style={cardStyles.card}>
          <View style={layout.row}>
            <Text variant="heading" style={layout.fill}>
              {leadGroup.title}
            </Text>
            <Icon name="chevron-right" size={20} color="textSecondary" />
          </View>
          <GroupPicture title={leadGroup.title} picture={leadPicture} />
        </Touchable>
      )}
      <View style={styles.grid}>
        {topics.map((topic) => (
          <TopicTile
            key={topic.id}
            topic={topic}
            headlineText={
              getLimitFigure(content.getLimit(topic.headline.limitId), limitVariant, weightUnit).text
            }
            onPress={() => openTopic(topic)}
          />
        ))}
      </View>
    </>
  );
}
