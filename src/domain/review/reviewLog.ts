import type { ReviewGrade } from './reviewCard';
import type { CalendarDay } from '../units/calendarDay';

/** One past review. The logs are not part of `UserData`: only a backup or a recovery reads them. */
export interface ReviewLog {
  cardKey: string;
  /** The card's `reviewCount` after this review. */
  reviewNumber: number;
  day: CalendarDay;
  grade: ReviewGrade;
}
