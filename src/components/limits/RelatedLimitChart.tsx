import type { ReactElement } from 'react';

import { BASELINE_VARIANT } from '../../domain/content/aircraftVariant';
import { createLimitBars, findGroupWithBar } from '../../domain/limits/limitBars';
import { BarChart } from '../../instruments/charts/BarChart';
import { useAppContext } from '../../state/hooks';

/** The bar chart that holds the limit, as the quiz states it: baseline, in kg. Null if no chart holds it. */
export function RelatedLimitChart({ limitId }: { limitId: string }): ReactElement | null {
  const { content } = useAppContext();
  const group = findGroupWithBar(content.getLimitTopics(), limitId);
  if (!group?.bars) return null;
  return (
    <BarChart
      title={group.title}
      bars={createLimitBars(group.bars, content.getLimit, BASELINE_VARIANT, 'kg')}
      highlight={{ limitId, color: 'success' }}
    />
  );
}
