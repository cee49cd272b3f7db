import type { ReactElement } from 'react';

import { ActivityChart } from './ActivityChart';
import { ExamDateRow } from './ExamDateRow';
import { QueueCard } from './QueueCard';
import { useReviewQueue } from './useReviewQueue';
import { ScreenHeader } from '../../components/ScreenHeader';
import { DeferredDataGate } from '../../components/study/DeferredDataGate';
import type { ReviewData } from '../../domain/review/reviewCard';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenScrollView } from '../../ui/Screen';

const header = <ScreenHeader title="Review" breadcrumb="Home" />;

function ReviewOverview({ review }: { review: ReviewData }): ReactElement {
  const navigation = useAppNavigation();
  const queue = useReviewQueue(review.cards);
  const isDone = queue.dueItems.length + queue.newItems.length === 0;
  const footer = (
    <BottomBar>
      <Button
        label={isDone ? 'Study more' : 'Start review'}
        icon="play"
        onPress={() => navigation.navigate('ReviewRound', { isOral: false })}
      />
    </BottomBar>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScreenScrollView>
        <QueueCard queue={queue} />
        <ActivityChart reviewCountsByDay={review.reviewCountsByDay} />
        <ListCard>
          <ListRow
            icon="chart-no-axes-column"
            title="Progress"
            description="Readiness by topic, and your weakest"
            onPress={() => navigation.navigate('Readiness')}
          />
          <ListRow
            icon="speech"
            title="Oral mode"
            description="Listen, answer aloud, grade yourself"
            onPress={() => navigation.navigate('ReviewRound', { isOral: true })}
          />
          <ExamDateRow remainingItemCount={queue.remainingItemCount} />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}

export function ReviewScreen(): ReactElement {
  return (
    <DeferredDataGate dataKey="review" header={header}>
      {(review) => <ReviewOverview review={review} />}
    </DeferredDataGate>
  );
}
