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
  const entries = labelledLimits.map((labelledLimit) => ({
    labelledLimit,
    figure: getLimitFigure(getLimit(labelledLimit.limitId), variant, weightUnit),
  }));
  const maxValue = Math.max(
    ...entries.flatMap(({ figure }) => [figure.value ?? 0, figure.baselineValue ?? 0]),
  );

  return entries.map(({ labelledLimit, figure: { text, value, baselineValue } }) => ({
    ...labelledLimit,
    valueText: text,
    fraction: value === null ? null : value / maxValue,
    baselineFraction: baselineValue === undefined ? null : baselineValue / maxValue,
  }));
}

export function findGroupWithBar(topics: LimitTopic[], limitId: string): LimitGroup | undefined {
  return topics
    .flatMap((topic) => topic.groups)
    .find((group) => group.bars?.some((bar) => bar.limitId === limitId));
}
