import type { ReactElement } from 'react';
import { View } from 'react-native';

import { STATUS_MARKS } from './statusMarks';
import { BASELINE_VARIANT, VARIANT_LABELS, type AircraftVariant } from '../../domain/content/aircraftVariant';
import type { LimitTable } from '../../domain/limits/limitTable';
import { Chip } from '../../ui/Chip';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useChangeAnnouncement } from '../../ui/useChangeAnnouncement';

interface VariantSummaryProps {
  variant: AircraftVariant;
  table: LimitTable;
}

/** Names the aircraft of a table, and is the key to the marks on its rows. */
export function VariantSummary({
  variant,
  table: { differentCount, unknownCount },
}: VariantSummaryProps): ReactElement {
  const baselineName = VARIANT_LABELS[BASELINE_VARIANT].name;
  useChangeAnnouncement(VARIANT_LABELS[variant].description);
  return (
    <View accessible style={{ gap: SPACING.sm }}>
      <Text variant="caption" color="textSecondary">
        {VARIANT_LABELS[variant].description}
      </Text>
      {variant !== BASELINE_VARIANT && (
        <View style={layout.wrappingRow}>
          {differentCount > 0 && (
            <Chip
              {...STATUS_MARKS.different}
              fill="accentTint"
              label={`${differentCount} different from the ${baselineName}`}
            />
          )}
          {unknownCount > 0 && <Chip {...STATUS_MARKS.unknown} label={`${unknownCount} not known`} />}
          {differentCount + unknownCount === 0 && (
            <Chip icon="check" label={`All the same as the ${baselineName}`} />
          )}
        </View>
      )}
    </View>
  );
}
