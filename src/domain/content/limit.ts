import { formatNumber, formatQuantity } from '../units/formatNumber';
import { formatWeight, type WeightUnit } from '../units/weight';

export const LIMIT_UNITS = [
  'kt',
  'mach',
  'ft',
  'kg',
  'psi',
  'celsius',
  'percent',
  'qt',
  'V',
  'min',
  's',
] as const;

export interface Limit {
  id: string;
  label: string;
  value: number;
  unit: (typeof LIMIT_UNITS)[number];
  variant: 'a320ceo';
  sourceId: string;
}

export interface LimitTopic {
  id: string;
  title: string;
  order: number;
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

export function formatLimit({ value, unit }: Limit, weightUnit: WeightUnit): string {
  switch (unit) {
    case 'kg':
      return formatWeight(value, weightUnit);
    case 'mach':
      return `M${value.toFixed(2)}`;
    case 'percent':
      return `${formatNumber(value)}%`;
    case 'celsius':
      return formatQuantity(value, '°C');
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
