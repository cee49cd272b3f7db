import { getLimitFigure, getLimitSourceIds, type LimitFigure } from './limitFigure';
import type { AircraftVariant } from '../content/aircraftVariant';
import { formatLimit, type Limit, type LimitGroup, type LimitTopic } from '../content/limit';
import type { Source } from '../content/manifest';
import type { WeightUnit } from '../units/weight';

/** Every field is a primitive, so that a row which a variant leaves unchanged does not render again. */
export interface LimitTableRow {
  limitId: string;
  label: string;
  status: LimitFigure['status'];
  valueText: string;
  /** The baseline's figure, unless `status` is `same`. */
  baselineText?: string;
  note?: string;
  variantNote?: string;
  /** The position in `LimitTable.sources`, from 1. Absent when `status` is `unknown`. */
  sourceNumber?: number;
  sourceTitle?: string;
}

export interface LimitTable {
  sections: { group: LimitGroup; rows: LimitTableRow[] }[];
  /** The sources of all variants, so that a source keeps its number when the variant changes. */
  sources: Source[];
  /** Includes the limits that do not apply to the variant. */
  differentCount: number;
  unknownCount: number;
}

export function createLimitTable(
  topic: LimitTopic,
  allSources: Source[],
  variant: AircraftVariant,
  weightUnit: WeightUnit,
): LimitTable {
  const sourceIds = new Set(topic.limits.flatMap(getLimitSourceIds));
  const sources = allSources.filter(({ id }) => sourceIds.has(id));

  function createRow(limit: Limit): LimitTableRow {
    const { status, value, text, sourceId, note } = getLimitFigure(limit, variant, weightUnit);
    const source = sources.find(({ id }) => id === sourceId);
    return {
      limitId: limit.id,
      label: limit.label,
      status,
      valueText: text,
      baselineText: status === 'same' ? undefined : formatLimit(limit, weightUnit),
      // A record's note explains a figure, and can quote others of the baseline.
      note: value === null ? undefined : limit.note,
      variantNote: note,
      sourceNumber: source && sources.indexOf(source) + 1,
      sourceTitle: source?.title,
    };
  }

  const sections = topic.groups.map((group) => ({
    group,
    rows: topic.limits.filter((limit) => limit.groupId === group.id).map(createRow),
  }));
  const statuses = sections.flatMap(({ rows }) => rows.map((row) => row.status));
  return {
    sections,
    sources,
    differentCount: statuses.filter((status) => status === 'different' || status === 'notApplicable').length,
    unknownCount: statuses.filter((status) => status === 'unknown').length,
  };
}
