import type { LimitFigure } from '../../domain/limits/limitFigure';
import type { IconName } from '../../ui/Icon';
import type { ColorToken } from '../../ui/tokens';

/** The marks of a figure that is not the baseline's. */
export const STATUS_MARKS: Record<
  Exclude<LimitFigure['status'], 'same'>,
  { icon: IconName; color: ColorToken }
> = {
  different: { icon: 'diamond', color: 'accent' },
  notApplicable: { icon: 'circle-minus', color: 'textSecondary' },
  unknown: { icon: 'circle-question-mark', color: 'textSecondary' },
};
