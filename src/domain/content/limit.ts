import type { AircraftVariant, BASELINE_VARIANT } from './aircraftVariant';
import { formatNumber, formatQuantity } from '../units/formatNumber';
import { formatWeight, type WeightUnit } from '../units/weight';

export const LIMIT_UNITS = [
  'kt',
  'mach',
  'ft',
  'fpm',
  'm',
  'm/s2',
  'deg',
  'g',
  'kg',
  'psi',
  'celsius',
  'percent',
  'qt',
  'V',
  'A',
  'Ah',
  'kVA',
  'Hz',
  'h',
  'min',
  's',
  'count',
] as const;

export const LIMIT_DRAWINGS = [
  'wind-envelope',
  'autoland-wind-envelope',
  'bank-angles',
  'plan-view',
] as const;

/** What a source says about a limit on a variant other than the baseline. */
export interface VariantFigure {
  /** Null where the limit does not apply to the variant. */
  value: number | null;
  /** Defaults to the record's `sourceId`. */
  sourceId?: string;
  note?: string;
}

export interface Limit {
  id: string;
  groupId: string;
  /** Identifies the figure without its group or topic, since the review queue shows it alone. */
  label: string;
  value: number;
  unit: (typeof LIMIT_UNITS)[number];
  variant: typeof BASELINE_VARIANT;
  sourceId: string;
  /** Why or when the limit applies. */
  note?: string;
  /** Set on data that is looked up, not memorised. */
  isReferenceOnly?: boolean;
  /** A variant is absent where no source gives its figure. */
  variants?: Partial<Record<Exclude<AircraftVariant, typeof BASELINE_VARIANT>, VariantFigure>>;
}

/** A limit with a label short enough for a chart or a tile. */
export interface LabelledLimit {
  limitId: string;
  label: string;
}

export interface LimitGroup {
  id: string;
  title: string;
  note?: string;
  bars?: LabelledLimit[];
  drawing?: (typeof LIMIT_DRAWINGS)[number];
}

export interface LimitTopic {
  id: string;
  title: string;
  order: number;
  /** The figure on the topic's tile. */
  headline: LabelledLimit;
  groups: LimitGroup[];
  limits: Limit[];
}

export type LimitLookup = (limitId: string) => Limit;

export function createLimitLookup(limits: Limit[]): LimitLookup {
  const limitsById = new Map(limits.map((limit) => [limit.id, limit]));
  return (limitId) => {
    const limit = limitsById.get(limitId);
    if (!limit) throw new Error(`Unknown limitId "${limitId}"`);
    return limit;
  };
}

export function formatLimit({ value, unit }: Pick<Limit, 'value' | 'unit'>, weightUnit: WeightUnit): string {
  switch (unit) {
    case 'kg':
      return formatWeight(value, weightUnit);
    case 'mach':
      return `M${value.toFixed(2)}`;
    case 'percent':
      return `${formatNumber(value)}%`;
    case 'celsius':
      return formatQuantity(value, '°C');
    case 'deg':
      return `${formatNumber(value)}°`;
    case 'fpm':
      return formatQuantity(value, 'ft/min');
    case 'm/s2':
      return formatQuantity(value, 'm/s²');
    case 'count':
      return formatNumber(value);
    default:
      return formatQuantity(value, unit);
  }
}

/** Returns a copy of `content`, a string or JSON value, with each `{{limit:id}}` replaced by its figure. */
export function resolveLimitReferences<Content>(
  content: Content,
  getLimit: LimitLookup,
  weightUnit: WeightUnit,
): Content {
  // A formatted limit has no character that JSON escapes, so substitution in the serialised form is safe.
  const resolvedJson = JSON.stringify(content).replace(/\{\{limit:([a-z0-9-]+)\}\}/g, (_, limitId: string) =>
    formatLimit(getLimit(limitId), weightUnit),
  );
  return JSON.parse(resolvedJson) as Content;
}
