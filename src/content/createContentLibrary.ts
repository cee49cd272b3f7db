import type { Approach } from '../domain/content/approach';
import type { ContentRef } from '../domain/content/contentRef';
import type { DisplayGuide } from '../domain/content/displayGuide';
import { createLimitLookup, resolveLimitReferences } from '../domain/content/limit';
import type { ContentManifest, ProcedureSummary } from '../domain/content/manifest';
import { flattenSteps, type Procedure } from '../domain/content/procedure';
import type { Walkthrough } from '../domain/content/walkthrough';
import { createFlightDeck, type FlightDeck } from '../domain/flightDeck/flightDeck';
import { createMcdu, type Mcdu } from '../domain/mcdu/createMcdu';
import { createPerformanceModel } from '../domain/performance/performanceModel';
import type { WeightUnit } from '../domain/units/weight';

type ManifestLists = Pick<
  ContentManifest,
  'contentVersion' | 'phases' | 'normalSummaries' | 'abnormalSummaries' | 'loadPronunciations'
>;

/** Every getter loads its content on first use. Texts still contain their limit references. */
export interface ContentLibrary extends ManifestLists {
  /** Returns undefined for an id that a content update removed. Loads no body. */
  findSummary: (procedureId: string) => ProcedureSummary | undefined;
  getProcedure: (procedureId: string) => Procedure;
  getFlightDeck: () => FlightDeck;
  getDisplayGuides: () => DisplayGuide[];
  getWalkthroughs: () => Walkthrough[];
  getApproaches: () => Approach[];
  getMcdu: () => Mcdu;
  /** False for content that an update removed. */
  hasContent: (contentRef: ContentRef) => boolean;
  /** Replaces the limit references in a text or JSON value. */
  resolveLimits: <Content>(content: Content, weightUnit: WeightUnit) => Content;
}

function createLazyGetter<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}

export function createContentLibrary(manifest: ContentManifest): ContentLibrary {
  const summaries: ProcedureSummary[] = [...manifest.normalSummaries, ...manifest.abnormalSummaries];
  const getLimitLookup = createLazyGetter(() => createLimitLookup(manifest.loadLimits()));
  const getFlightDeck = createLazyGetter(() => createFlightDeck(manifest.loadPanels()));
  const getDisplayGuides = createLazyGetter(manifest.loadDisplayGuides);
  const getWalkthroughs = createLazyGetter(manifest.loadWalkthroughs);
  const getApproaches = createLazyGetter(manifest.loadApproaches);
  const getMcdu = createLazyGetter(() =>
    createMcdu(manifest.loadNavigationDatabase(), createPerformanceModel(getLimitLookup())),
  );

  /** Returns the parts that an `itemId` can name, or undefined if the content does not exist. */
  function findItems({ kind, id }: ContentRef): { id: string }[] | undefined {
    switch (kind) {
      case 'normal':
      case 'abnormal': {
        const loadProcedure = manifest.procedureLoaders[id];
        return loadProcedure && flattenSteps(loadProcedure().steps);
      }
      case 'panel':
        return getFlightDeck().panels.find((panel) => panel.id === id)?.controls;
      case 'display':
        return getDisplayGuides().find((guide) => guide.id === id)?.callouts;
      case 'walkthrough':
        return getWalkthroughs().find((walkthrough) => walkthrough.id === id)?.steps;
      case 'approach':
        return getApproaches().some((approach) => approach.id === id) ? [] : undefined;
    }
  }

  return {
    ...manifest,
    getFlightDeck,
    getDisplayGuides,
    getWalkthroughs,
    getApproaches,
    getMcdu,
    findSummary: (procedureId) => summaries.find((summary) => summary.id === procedureId),
    getProcedure(procedureId) {
      const loadProcedure = manifest.procedureLoaders[procedureId];
      if (!loadProcedure) throw new Error(`Unknown procedureId "${procedureId}"`);
      return loadProcedure();
    },
    hasContent(contentRef) {
      const items = findItems(contentRef);
      return (
        items !== undefined &&
        (contentRef.itemId === null || items.some(({ id }) => id === contentRef.itemId))
      );
    },
    resolveLimits: (content, weightUnit) =>
      resolveLimitReferences(content, (limitId) => getLimitLookup()(limitId), weightUnit),
  };
}
