import { createLimitLookup, resolveLimitReferences, type LimitLookup } from '../domain/content/limit';
import type { ContentManifest, ProcedureSummary } from '../domain/content/manifest';
import type { Procedure } from '../domain/content/procedure';
import type { WeightUnit } from '../domain/units/weight';

export interface ContentLibrary extends Omit<ContentManifest, 'procedureLoaders' | 'loadLimits'> {
  /** Returns undefined for an id that a content update removed. Loads no body. */
  findSummary: (procedureId: string) => ProcedureSummary | undefined;
  /** Loads the body on first use. Its texts still contain limit references. */
  getProcedure: (procedureId: string) => Procedure;
  /** Replaces the limit references in a text, step or procedure. */
  resolveLimits: <Content>(content: Content, weightUnit: WeightUnit) => Content;
}

export function createContentLibrary({
  procedureLoaders,
  loadLimits,
  ...lists
}: ContentManifest): ContentLibrary {
  const summaries: ProcedureSummary[] = [...lists.normalSummaries, ...lists.abnormalSummaries];
  let limitLookup: LimitLookup | undefined;

  const getLimit: LimitLookup = (limitId) => {
    limitLookup ??= createLimitLookup(loadLimits());
    return limitLookup(limitId);
  };

  return {
    ...lists,
    findSummary: (procedureId) => summaries.find((summary) => summary.id === procedureId),
    getProcedure(procedureId) {
      const loadProcedure = procedureLoaders[procedureId];
      if (!loadProcedure) throw new Error(`Unknown procedureId "${procedureId}"`);
      return loadProcedure();
    },
    resolveLimits: (content, weightUnit) => resolveLimitReferences(content, getLimit, weightUnit),
  };
}
