import { hasSearchTerms, searchAbnormals } from '../../domain/checklist/searchAbnormals';
import type { AbnormalSummary } from '../../domain/content/manifest';
import { AIRCRAFT_SYSTEMS, type AircraftSystem, type SeverityTag } from '../../domain/content/procedure';

const SYSTEM_TITLES: Record<AircraftSystem, string> = {
  'flight-path': 'Flight path',
  engines: 'Engines',
  fire: 'Fire and smoke',
  air: 'Air and pressurisation',
  emergency: 'Emergency operations',
  electrical: 'Electrical',
  hydraulics: 'Hydraulics',
  'flight-controls': 'Flight controls',
  gear: 'Gear and brakes',
  fuel: 'Fuel',
  navigation: 'Navigation',
};

export type AbnormalFilter = 'ALL' | SeverityTag | 'MEMORY';

export interface AbnormalSection {
  key: string;
  title: string;
  data: AbnormalSummary[];
}

function matchesFilter(summary: AbnormalSummary, filter: AbnormalFilter): boolean {
  return filter === 'ALL' || filter === summary.tag || (filter === 'MEMORY' && summary.hasMemoryItems);
}

/** Returns one section for each system, or one section of ranked results when there is a query. */
export function getAbnormalSections(
  summaries: AbnormalSummary[],
  filter: AbnormalFilter,
  query: string,
): AbnormalSection[] {
  const filteredSummaries = summaries.filter((summary) => matchesFilter(summary, filter));
  if (hasSearchTerms(query)) {
    const data = searchAbnormals(filteredSummaries, query);
    return data.length > 0
      ? [{ key: 'results', title: data.length === 1 ? '1 match' : `${data.length} matches`, data }]
      : [];
  }
  return AIRCRAFT_SYSTEMS.map((system) => ({
    key: system,
    title: SYSTEM_TITLES[system],
    data: filteredSummaries.filter((summary) => summary.system === system),
  })).filter((section) => section.data.length > 0);
}
