import { getLimitFigure } from './limitFigure';
import type { AircraftVariant } from '../content/aircraftVariant';
import type { LabelledLimit, LimitGroup, LimitLookup, LimitTopic } from '../content/limit';
import type { WeightUnit } from '../units/weight';

export interface LimitBar extends LabelledLimit {
  valueText: string;
  /** The length, where the chart's largest figure is 1. Null where the variant has no figure. */
  fraction: number | null;
  /** The baseline's length on the same scale, only where the variant's differs. */
  baselineFraction: number | null;
}

export function createLimitBars(
  labelledLimits: LabelledLimit[],
  getLimit: LimitLookup,
  variant: AircraftVariant,
  weightUnit: WeightUnit,
): LimitBar[] {
  const entries = labelledLimits.map((labelledLimit) => {
    const limit = getLimit(labelledLimit.limitId);
    const figure = getLimitFigure(limit, variant, weightUnit);
    return { labelledLimit, figure, baselineValue: figure.status === 'different' ? limit.value : null };
  });
  const maxValue = Math.max(
    ...entries.flatMap((entry) => [entry.figure.value ?? 0, entry.baselineValue ?? 0]),
  );
  const getFraction = (value: number | null): number | null => (value === null ? null : value / maxValue);

  return entries.map(({ labelledLimit, figure, baselineValue }) => ({
    ...labelledLimit,
    valueText: figure.text,
    fraction: getFraction(figure.value),
    baselineFraction: getFraction(baselineValue),
  }));
}

export function findGroupWithBar(topics: LimitTopic[], limitId: string): LimitGroup | undefined {
  return topics
    .flatMap((topic) => topic.groups)
    .find((group) => group.bars?.some((bar) => bar.limitId === limitId));
}
