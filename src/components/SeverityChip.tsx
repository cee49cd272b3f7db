import type { ReactElement } from 'react';

import type { SeverityTag } from '../domain/content/procedure';
import { Chip } from '../ui/Chip';

export const SEVERITY_STYLES = {
  WARNING: { icon: 'triangle-alert', fill: 'warningHeader', text: 'onWarningHeader' },
  CAUTION: { icon: 'circle-alert', fill: 'cautionHeader', text: 'onCautionHeader' },
} as const;

interface SeverityChipProps {
  tag: SeverityTag;
  /** Swaps the two colours, for use on the header of the same severity. */
  isInverted?: boolean;
}

export function SeverityChip({ tag, isInverted = false }: SeverityChipProps): ReactElement {
  const { icon, fill, text } = SEVERITY_STYLES[tag];
  return <Chip label={tag} icon={icon} color={isInverted ? fill : text} fill={isInverted ? text : fill} />;
}
