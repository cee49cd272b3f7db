import { useState, type ReactElement } from 'react';

import { ReviewCardView } from './cards/ReviewCardView';
import { RoundSummary } from './RoundSummary';
import { PromptHeader } from '../../components/study/PromptHeader';
import { useWakeLock } from '../../components/useWakeLock';
import { isOralItem } from '../../domain/review/recallPrompt';
import { getReviewQueue, getRoundItems } from '../../domain/review/reviewQueue';
import { addGrade, type ReviewRound } from '../../domain/review/reviewRound';
import { getCalendarDay } from '../../domain/units/calendarDay';
import type { ScreenProps } from '../../navigation/routes';
import type { AppContext } from '../../state/createAppContext';
import { useAppContext } from '../../state/hooks';

const GRADE_COLORS = { again: 'warning', hard: 'accent', good: 'success' } as const;

function startRound(
  { content, userDataStore, services }: AppContext,
  isOral: boolean,
  seed: string,
): ReviewRound {
  const { review, settings } = userDataStore.getState();
  const cards = review?.cards ?? {};
  const catalog = content.getStudyCatalog();
  const queue = getReviewQueue(catalog, cards, getCalendarDay(services.getTimeMs()), settings.examDay);
  return { items: getRoundItems(queue, catalog, cards, seed, isOral ? isOralItem : () => true), grades: [] };
}

function Round({
  id,
  isOral,
  onContinue,
}: {
  id: string;
  isOral: boolean;
  onContinue: () => void;
}): ReactElement {
  const appContext = useAppContext();
  const [round, setRound] = useState(() => startRound(appContext, isOral, id));
  const [index, setIndex] = useState(0);
  const item = round.items[index];
  useWakeLock();
  if (!item) return <RoundSummary round={round} isOral={isOral} onContinue={onContinue} />;

  return (
    <ReviewCardView
      key={index}
      item={item}
      isOral={isOral}
      seed={`${id}/${index}`}
      renderHeader={(actions) => (
        <PromptHeader
          title={`${isOral ? 'Oral' : 'Review'} · ${index + 1} of ${round.items.length}`}
          actions={actions}
          resultColors={round.grades.map((grade) => GRADE_COLORS[grade])}
          totalCount={round.items.length}
        />
      )}
      onGrade={(grade) => {
        appContext.playHaptic(grade === 'again' ? 'alert' : 'tick');
        setRound(addGrade(round, grade));
        void appContext.actions.gradeCard(item.key, grade);
      }}
      onNext={() => setIndex(index + 1)}
    />
  );
}

export function ReviewRoundScreen({ route: { params } }: ScreenProps<'ReviewRound'>): ReactElement {
  const { createId } = useAppContext().services;
  const [roundId, setRoundId] = useState(createId);
  return (
    <Round key={roundId} id={roundId} isOral={params.isOral} onContinue={() => setRoundId(createId())} />
  );
}
