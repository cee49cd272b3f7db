import type { ReviewGrade } from './reviewCard';
import type { StudyItem } from './studyItem';

/** One sitting of the review queue. */
export interface ReviewRound {
  /** A missed item is appended once, to be asked again. */
  items: StudyItem[];
  /** The grade of each item that has been answered. */
  grades: ReviewGrade[];
}

export function addGrade({ items, grades }: ReviewRound, grade: ReviewGrade): ReviewRound {
  const item = items[grades.length];
  const isRepeated = item && grade === 'again' && items.indexOf(item) === grades.length;
  return { items: isRepeated ? [...items, item] : items, grades: [...grades, grade] };
}

/** Counts the distinct items, and those that were known when first asked. */
export function getRoundScore({ items, grades }: ReviewRound): { correct: number; total: number } {
  const total = new Set(items).size;
  return { total, correct: grades.slice(0, total).filter((grade) => grade !== 'again').length };
}
