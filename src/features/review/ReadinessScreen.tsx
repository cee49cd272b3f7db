import { useMemo, useState, type ReactElement } from 'react';

import { ReadinessRow } from './ReadinessRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CATEGORY_ICONS } from '../../components/study/categoryIcons';
import { ScoreCard } from '../../components/study/ScoreCard';
import { useFocusedUserData } from '../../components/useFocusedUserData';
import { useOpenContent } from '../../components/useOpenContent';
import { useToday } from '../../components/useToday';
import { parseContentLink } from '../../domain/content/contentRef';
import { QUIZ_CATEGORIES, type QuizCategory } from '../../domain/content/question';
import { CATEGORY_TITLES } from '../../domain/quiz/quiz';
import {
  getReadinessPercent,
  getSeenRecallFraction,
  getTopicReadiness,
  getWeakestTopics,
  sumReadiness,
  type TopicReadiness,
} from '../../domain/review/readiness';
import { formatNumber } from '../../domain/units/formatNumber';
import { useAppContext } from '../../state/hooks';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';

export function ReadinessScreen(): ReactElement {
  const { content } = useAppContext();
  const openContent = useOpenContent();
  const review = useFocusedUserData('review');
  const today = useToday();
  const [expandedCategory, setExpandedCategory] = useState<QuizCategory>();
  const topics = useMemo(
    () =>
      content.getStudyCatalog().topics.map((topic) => getTopicReadiness(topic, review?.cards ?? {}, today)),
    [content, review, today],
  );
  const total = sumReadiness(topics);
  const percent = getReadinessPercent(total);
  const weakestTopics = getWeakestTopics(topics);

  function openGuide({ link }: TopicReadiness): void {
    const contentRef = parseContentLink(link);
    if (contentRef) openContent(contentRef);
  }

  return (
    <Screen header={<ScreenHeader title="Progress" breadcrumb="Review" />}>
      <ScreenScrollView>
        <ScoreCard
          percent={percent}
          title="Readiness"
          detail={
            total.seenCount === 0
              ? 'Answer a few cards or take a quiz to start.'
              : `The share of all ${formatNumber(total.itemCount)} cards that you would recall today.`
          }
        />
        {weakestTopics.length > 0 && (
          <>
            <SectionTitle title="Weakest topics" />
            <ListCard>
              {weakestTopics.map((readiness) => (
                <ListRow
                  key={readiness.topic.id}
                  icon="book-open"
                  title={readiness.topic.title}
                  description={`You recall ${Math.round(100 * getSeenRecallFraction(readiness))}% of the ${readiness.seenCount} seen`}
                  onPress={() => openGuide(readiness)}
                />
              ))}
            </ListCard>
          </>
        )}
        <SectionTitle title="By topic" />
        {QUIZ_CATEGORIES.map((category) => {
          const categoryTopics = topics.filter(({ topic }) => topic.category === category);
          const isExpanded = category === expandedCategory;
          return (
            <ListCard key={category}>
              <ReadinessRow
                title={CATEGORY_TITLES[category]}
                readiness={sumReadiness(categoryTopics)}
                category={{ icon: CATEGORY_ICONS[category], isExpanded }}
                onPress={() => setExpandedCategory(isExpanded ? undefined : category)}
              />
              {isExpanded &&
                categoryTopics.map((readiness) => (
                  <ReadinessRow
                    key={readiness.topic.id}
                    title={readiness.topic.title}
                    readiness={readiness}
                    onPress={() => openGuide(readiness)}
                  />
                ))}
            </ListCard>
          );
        })}
      </ScreenScrollView>
    </Screen>
  );
}
