import type { QuizCategory } from '../../domain/content/question';
import type { IconName } from '../../ui/Icon';

export const CATEGORY_ICONS: Record<QuizCategory, IconName> = {
  limitations: 'weight',
  systems: 'workflow',
  normal: 'list-checks',
  abnormal: 'triangle-alert',
  navigation: 'plane-landing',
};
