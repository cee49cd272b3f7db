import type { SightVariant } from '../../domain/content/sightPosition';
import type { IconName } from '../../ui/Icon';
import type { ColorToken } from '../../ui/tokens';

export const VARIANT_APPEARANCES: Record<SightVariant, { icon: IconName; color: ColorToken }> = {
  'on-profile': { icon: 'circle-check', color: 'success' },
  high: { icon: 'circle-arrow-up', color: 'accent' },
  low: { icon: 'circle-arrow-down', color: 'accent' },
};
