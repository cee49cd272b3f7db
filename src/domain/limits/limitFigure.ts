import { BASELINE_VARIANT, type AircraftVariant } from '../content/aircraftVariant';
import { formatLimit, type Limit } from '../content/limit';
import type { WeightUnit } from '../units/weight';

/** A limit as it stands on one variant. */
export interface LimitFigure {
  /** The relation to the baseline's figure. The baseline's own figure is `same`. */
  status: 'same' | 'different' | 'notApplicable' | 'unknown';
  /** Null unless `status` is `same` or `different`. */
  value: number | null;
  /** The value with its unit, or why there is none. */
  text: string;
  /** The baseline's value, only where `status` is `different`. */
  baselineValue?: number;
  /** Absent when `status` is `unknown`. */
  sourceId?: string;
  /** What is particular to the variant. */
  note?: string;
}

export type KnownFigure = LimitFigure & { value: number };

export function isKnownFigure(figure: LimitFigure): figure is KnownFigure {
  return figure.value !== null;
}

export function getLimitFigure(limit: Limit, variant: AircraftVariant, weightUnit: WeightUnit): LimitFigure {
  const figure = variant === BASELINE_VARIANT ? { value: limit.value } : limit.variants?.[variant];
  if (!figure) return { status: 'unknown', value: null, text: 'Not known' };

  const { value, sourceId = limit.sourceId, note } = figure;
  if (value === null) return { status: 'notApplicable', value, text: 'Not applicable', sourceId, note };
  const text = formatLimit({ value, unit: limit.unit }, weightUnit);
  return value === limit.value
    ? { status: 'same', value, text, sourceId, note }
    : { status: 'different', value, text, baselineValue: limit.value, sourceId, note };
}

/** Lists the sources of all variants of `limit`, with repeats. */
export function getLimitSourceIds(limit: Limit): string[] {
  return [limit.sourceId, ...Object.values(limit.variants ?? {}).flatMap((figure) => figure.sourceId ?? [])];
}
