import type { Approach } from '../domain/content/approach';
import type { ArticleSummary } from '../domain/content/article';
import type { ContentRef } from '../domain/content/contentRef';
import type { DisplayGuide } from '../domain/content/displayGuide';
import type { GlossaryTerm } from '../domain/content/glossaryTerm';
import {
  createLimitLookup,
  resolveLimitReferences,
  type LimitLookup,
  type LimitTopic,
} from '../domain/content/limit';
import type { ContentManifest, ProcedureSummary } from '../domain/content/manifest';
import { flattenSteps, type Procedure } from '../domain/content/procedure';
import type { QuestionTopic } from '../domain/content/question';
import type { SightPosition } from '../domain/content/sightPosition';
import { CALCULATORS, SCHEMATICS } from '../domain/content/tool';
import type { Walkthrough } from '../domain/content/walkthrough';
import { createFlightDeck, type FlightDeck } from '../domain/flightDeck/flightDeck';
import { createAbbreviationSplitter, type AbbreviationSplitter } from '../domain/glossary/abbreviations';
import { createMcdu, type Mcdu } from '../domain/mcdu/createMcdu';
import { createPerformanceModel } from '../domain/performance/performanceModel';
import type { WeightUnit } from '../domain/units/weight';

type ManifestLists = Pick<
  ContentManifest,
  | 'contentVersion'
  | 'phases'
  | 'normalSummaries'
  | 'abnormalSummaries'
  | 'loadPronunciations'
  | 'loadArticleBodies'
  | 'loadSources'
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
  getLimit: LimitLookup;
  getLimitTopics: () => LimitTopic[];
  getSightPositions: () => SightPosition[];
  getArticleSummaries: () => ArticleSummary[];
  getGlossary: () => GlossaryTerm[];
  splitAbbreviations: AbbreviationSplitter;
  getQuestionTopics: () => QuestionTopic[];
  /** False for content that an update removed. */
  hasContent: (contentRef: ContentRef) => boolean;
  /** Replaces the limit references in a text or JSON value. */
  resolveLimits: <Content>(content: Content, weightUnit: WeightUnit) => Content;
}

function createLazyGetter<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}

function sortByOrder<Entry extends { order: number }>(entries: Entry[]): Entry[] {
  return [...entries].sort((first, second) => first.order - second.order);
}

function findById<Entry extends { id: string }>(entries: readonly Entry[], id: string): Entry | undefined {
  return entries.find((entry) => entry.id === id);
}

export function createContentLibrary(manifest: ContentManifest): ContentLibrary {
  const summaries: ProcedureSummary[] = [...manifest.normalSummaries, ...manifest.abnormalSummaries];
  const getLimitTopics = createLazyGetter(() => sortByOrder(manifest.loadLimitTopics()));
  const getLimitLookup = createLazyGetter(() =>
    createLimitLookup(getLimitTopics().flatMap((topic) => topic.limits)),
  );
  const getLimit: LimitLookup = (limitId) => getLimitLookup()(limitId);
  const getSightPositions = createLazyGetter(() => sortByOrder(manifest.loadSightPositions()));
  const getArticleSummaries = createLazyGetter(() => sortByOrder(manifest.loadArticleSummaries()));
  const getGlossary = createLazyGetter(manifest.loadGlossary);
  const getSplitter = createLazyGetter(() => createAbbreviationSplitter(manifest.loadAbbreviations()));
  const getFlightDeck = createLazyGetter(() => createFlightDeck(manifest.loadPanels()));
  const getDisplayGuides = createLazyGetter(manifest.loadDisplayGuides);
  const getWalkthroughs = createLazyGetter(manifest.loadWalkthroughs);
  const getApproaches = createLazyGetter(manifest.loadApproaches);
  const getMcdu = createLazyGetter(() =>
    createMcdu(manifest.loadNavigationDatabase(), createPerformanceModel(getLimit)),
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
        return findById(getFlightDeck().panels, id)?.controls;
      case 'display':
        return findById(getDisplayGuides(), id)?.callouts;
      case 'walkthrough':
        return findById(getWalkthroughs(), id)?.steps;
      case 'approach':
        return findById(getApproaches(), id) && [];
      case 'sight':
        return findById(getSightPositions(), id)?.frames;
      case 'limit':
        return findById(getLimitTopics(), id)?.limits;
      case 'article':
        return findById(getArticleSummaries(), id)?.sections;
      case 'glossary':
        return findById(getGlossary(), id) && [];
      case 'schematic':
        return findById(SCHEMATICS, id) && [];
      case 'calculator':
        return findById(CALCULATORS, id) && [];
    }
  }

  return {
    ...manifest,
    getFlightDeck,
    getDisplayGuides,
    getWalkthroughs,
    getApproaches,
    getMcdu,
    getLimit,
    getLimitTopics,
    getSightPositions,
    getArticleSummaries,
    getGlossary,
    splitAbbreviations: (text, seenTermIds) => getSplitter()(text, seenTermIds),
    getQuestionTopics: createLazyGetter(manifest.loadQuestionTopics),
    findSummary: (procedureId) => findById(summaries, procedureId),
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
    resolveLimits: (content, weightUnit) => resolveLimitReferences(content, getLimit, weightUnit),
  };
}
