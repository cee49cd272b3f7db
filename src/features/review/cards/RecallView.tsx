import type { ReactElement, ReactNode } from 'react';

import type { CardProps } from './cardProps';
import { GradeButtons } from './GradeButtons';
import { useRecallPrompt } from './useRecallPrompt';
import { Feedback } from '../../../components/study/Feedback';
import { McduPicture } from '../../../components/study/pictures/McduPicture';
import { PanelPicture } from '../../../components/study/pictures/PanelPicture';
import { PromptLayout } from '../../../components/study/PromptLayout';
import { PromptText } from '../../../components/study/PromptText';
import { ScreenReaderFocus } from '../../../components/study/ScreenReaderFocus';
import type { RecallItem } from '../../../domain/review/recallPrompt';
import type { StudyItem } from '../../../domain/review/studyItem';
import { useAppContext } from '../../../state/hooks';
import { Button } from '../../../ui/Button';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { ActionRow } from '../ActionRow';

interface RecallViewProps extends Omit<CardProps, 'item' | 'seed'> {
  item: RecallItem;
  isRevealed: boolean;
  onReveal: () => void;
  /** Shown under the question until the answer is revealed. */
  children: ReactNode;
}

function RecallPicture({ item }: { item: StudyItem<'procedureStep'> }): ReactElement | null {
  const deck = useAppContext().content.getFlightDeck();
  const controlId = item.step.controls[0]?.controlId;
  return controlId ? (
    <PanelPicture panelId={deck.getControl(controlId).panel.id} controlId={controlId} />
  ) : null;
}

/** A question whose answer the user recalls, reveals and grades. */
export function RecallView({
  item,
  isRevealed,
  onReveal,
  renderHeader,
  onGrade,
  onNext,
  children,
}: RecallViewProps): ReactElement {
  const { context, question, answerLines, explanation } = useRecallPrompt(item);
  const feedback = isRevealed && (
    <Feedback explanation={explanation} link={item.link}>
      <ScreenReaderFocus label={answerLines.join('. ')} style={{ gap: SPACING.sm }}>
        {answerLines.map((line, index) => (
          <Text
            key={index}
            variant={answerLines.length > 1 ? 'bodyStrong' : 'heading'}
            color={line.endsWith(':') ? 'textSecondary' : 'success'}
          >
            {line}
          </Text>
        ))}
      </ScreenReaderFocus>
      {item.type === 'procedureStep' && <RecallPicture item={item} />}
    </Feedback>
  );
  return (
    <PromptLayout
      header={renderHeader()}
      picture={
        item.type === 'mcduStep' && (
          <McduPicture walkthroughId={item.walkthrough.id} stepId={item.step.id} isBeforeStep={!isRevealed} />
        )
      }
      feedback={feedback}
      actions={
        isRevealed ? (
          <GradeButtons onGrade={onGrade} onNext={onNext} />
        ) : (
          <ActionRow>
            <Button label="Show answer" icon="eye" onPress={onReveal} style={layout.fill} />
          </ActionRow>
        )
      }
    >
      <PromptText eyebrow={context} text={question} />
      {!isRevealed && children}
    </PromptLayout>
  );
}
