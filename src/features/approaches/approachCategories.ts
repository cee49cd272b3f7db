import type { ApproachCategory } from '../../domain/content/approach';

export const CATEGORY_TITLES: Record<ApproachCategory, string> = {
  precision: 'Precision',
  'non-precision': 'Non-precision and RNAV',
  visual: 'Visual',
};
