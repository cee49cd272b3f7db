import type { ReactElement } from 'react';

import { ActionRow } from './ActionRow';
import { MissedItems } from './MissedItems';
import { useReviewQueue } from './useReviewQueue';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScoreCard } from '../../components/study/ScoreCard';
import { calculateScorePercent } from '../../domain/quiz/quiz';
import { isOralItem } from '../../domain/review/recallPrompt';
import { getRoundScore, type ReviewRound } from '../../domain/review/reviewRound';
import { formatCount } from '../../domain/units/formatNumber';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useUserData } from '../../state/hooks';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Screen, ScreenScrollView } from '../../ui/Screen';

interface RoundSummaryProps {
  round: ReviewRound;
  isOral: boolean;
  onContinue: () => void;
}

function describeRemaining(remainingCount: number, canContinue: boolean): string {
  if (remainingCount === 0) return 'Nothing more is due today.';
  return `${formatCount(remainingCount, 'card')} left for today${canContinue ? '' : ', none for oral mode'}.`;
}

export function RoundSummary({ round, isOral, onContinue }: RoundSummaryProps): ReactElement {
  const navigation = useAppNavigation();
  const { dueItems, newItems } = useReviewQueue(useUserData((data) => data.review?.cards) ?? {});
  const remainingItems = [...dueItems, ...newItems];
  const canContinue = isOral ? remainingItems.some(isOralItem) : remainingItems.length > 0;
  const score = getRoundScore(round);
  const percent = calculateScorePercent(score);

  const footer = (
    <BottomBar>
      <ActionRow>
        <Button label="Done" variant="secondary" onPress={() => navigation.goBack()} style={layout.fill} />
        <Button
          label={canContinue ? 'Continue' : 'Study more'}
          icon="play"
          onPress={onContinue}
          style={layout.fill}
        />
      </ActionRow>
    </BottomBar>
  );
  return (
    <Screen header={<ScreenHeader title="Round complete" breadcrumb="Review" />} footer={footer}>
      <ScreenScrollView>
        <ScoreCard
          percent={percent}
          title={`${score.correct} of ${score.total} known`}
          detail={describeRemaining(remainingItems.length, canContinue)}
        />
        <MissedItems round={round} />
      </ScreenScrollView>
    </Screen>
  );
}
