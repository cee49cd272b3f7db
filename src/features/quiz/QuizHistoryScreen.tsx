import { useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { AttemptRow } from './AttemptRow';
import { TrendChart } from './TrendChart';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFocusedUserData } from '../../components/useFocusedUserData';
import { sortLatestFirst } from '../../domain/quiz/quiz';
import { useCardStyles } from '../../ui/Card';
import { Screen, useScrollContentStyle } from '../../ui/Screen';
import { SPACING } from '../../ui/tokens';

export function QuizHistoryScreen(): ReactElement {
  const cardStyles = useCardStyles();
  const quiz = useFocusedUserData('quiz');
  const attempts = useMemo(() => sortLatestFirst(Object.values(quiz?.attempts ?? {})), [quiz]);
  return (
    <Screen header={<ScreenHeader title="History" breadcrumb="Quiz" />}>
      <FlatList
        data={attempts}
        contentContainerStyle={[useScrollContentStyle(), { gap: SPACING.sm }]}
        ListHeaderComponent={<TrendChart attempts={attempts} />}
        renderItem={({ item }) => (
          <View style={cardStyles.list}>
            <AttemptRow attempt={item} />
          </View>
        )}
      />
    </Screen>
  );
}
