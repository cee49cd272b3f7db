import type { ReactElement } from 'react';

import { CompactTile } from './HomeTiles';
import { useFocusedUserData } from '../../components/useFocusedUserData';
import { useToday } from '../../components/useToday';
import { isCardDue } from '../../domain/review/reviewCard';
import type { CalendarDay } from '../../domain/units/calendarDay';
import { formatNumber } from '../../domain/units/formatNumber';
import type { UserData } from '../../domain/userData/userData';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppContext } from '../../state/hooks';

function countDueCards(
  review: UserData['review'],
  launchDueCounts: UserData['launchDueCounts'],
  today: CalendarDay,
): number {
  if (review) return Object.values(review.cards).filter((card) => isCardDue(card, today)).length;
  return Object.entries(launchDueCounts).reduce(
    (sum, [day, count]) => (Number(day) <= today ? sum + count : sum),
    0,
  );
}

export function ReviewTile(): ReactElement {
  const navigation = useAppNavigation();
  const { launchDueCounts } = useAppContext().userDataStore.getState();
  const dueCount = countDueCards(useFocusedUserData('review'), launchDueCounts, useToday());
  return (
    <CompactTile
      icon="calendar-check"
      title="Review"
      detail={dueCount > 0 ? `${formatNumber(dueCount)} due today` : 'Nothing due'}
      color={dueCount > 0 ? 'accent' : 'textSecondary'}
      onPress={() => navigation.navigate('Review')}
    />
  );
}
