import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MissedItems } from './MissedItems';
import { useReviewQueue } from './useReviewQueue';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScoreCard } from '../../components/study/ScoreCard';
import { calculateScorePercent, PASS_PERCENT } from '../../domain/quiz/quiz';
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
  onContinue: () => void;
}

export function RoundSummary({ round, onContinue }: RoundSummaryProps): ReactElement {
  const navigation = useAppNavigation();
  const { dueItems, newItems } = useReviewQueue(useUserData((data) => data.review?.cards) ?? {});
  const remainingCount = dueItems.length + newItems.length;
  const score = getRoundScore(round);
  const percent = calculateScorePercent(score);

  const footer = (
    <BottomBar>
      <View style={layout.row}>
        <Button label="Done" variant="secondary" onPress={() => navigation.goBack()} style={layout.fill} />
        <Button
          label={remainingCount > 0 ? 'Continue' : 'Study more'}
          icon="play"
          onPress={onContinue}
          style={layout.fill}
        />
      </View>
    </BottomBar>
  );
  return (
    <Screen header={<ScreenHeader title="Round complete" breadcrumb="Review" />} footer={footer}>
      <ScreenScrollView>
        <ScoreCard
          percent={percent}
          color={percent >= PASS_PERCENT ? 'success' : 'accent'}
          title={`${score.correct} of ${score.total} known`}
          detail={
            remainingCount > 0
              ? `${formatCount(remainingCount, 'card')} left for today.`
              : 'Nothing more is due today.'
          }
        />
        <MissedItems round={round} />
      </ScreenScrollView>
    </Screen>
  );
}
