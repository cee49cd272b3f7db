import type { ReactElement } from 'react';

import { ActionRow } from '../ActionRow';
import type { CardProps } from './cardProps';
import { Button } from '../../../ui/Button';
import { layout } from '../../../ui/layout';

const GRADE_BUTTONS = [
  { grade: 'again', label: 'Missed', variant: 'destructive' },
  { grade: 'hard', label: 'Shaky', variant: 'secondary' },
  { grade: 'good', label: 'Knew it', variant: 'success' },
] as const;

/** The user's own grade, which also moves to the next card. */
export function GradeButtons({ onGrade, onNext }: Pick<CardProps, 'onGrade' | 'onNext'>): ReactElement {
  return (
    <ActionRow>
      {GRADE_BUTTONS.map(({ grade, ...button }) => (
        <Button
          key={grade}
          {...button}
          onPress={() => {
            onGrade(grade);
            onNext();
          }}
          style={layout.fill}
        />
      ))}
    </ActionRow>
  );
}
