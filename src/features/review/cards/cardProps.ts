import type { ReactNode } from 'react';

import type { ReviewGrade } from '../../../domain/review/reviewCard';
import type { StudyItem, StudyItemType } from '../../../domain/review/studyItem';

export interface CardProps<Type extends StudyItemType = StudyItemType> {
  item: StudyItem<Type>;
  /** Differs each time that a card is shown. */
  seed: string;
  renderHeader: (actions?: ReactNode) => ReactNode;
  /** Called once, as soon as the grade is known. */
  onGrade: (grade: ReviewGrade) => void;
  onNext: () => void;
}
