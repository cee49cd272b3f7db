import { createStudyCatalog } from './createStudyCatalog';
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
import type { Question, QuestionTopic } from '../domain/content/question';
import type { SightPosition } from '../domain/content/sightPosition';
import { CALCULATORS, SCHEMATICS } from '../domain/content/tool';
import type { Walkthrough } from '../domain/content/walkthrough';
import { createLazyGetter } from '../domain/createLazyGetter';
import { createFlightDeck, type FlightDeck } from '../domain/flightDeck/flightDeck';
import type { Panel } from '../domain/flightDeck/panel';
import { createAbbreviationSplitter, type AbbreviationSplitter } from '../domain/glossary/abbreviations';
import { createMcdu, type Mcdu } from '../domain/mcdu/createMcdu';
import { createPerformanceModel } from '../domain/performance/performanceModel';
import type { StudyCatalog } from '../domain/review/studyItem';
import { createSpokenTextConverter } from '../domain/speech/spokenText';
import type { WeightUnit } from '../domain/units/weight';

type ManifestLists = Pick<
  ContentManifest,
  'contentVersion' | 'phases' | 'normalSummaries' | 'abnormalSummaries' | 'loadArticleBodies' | 'loadSources'
>;

/** Every getter loads its content on first use. Texts still contain their limit references. */
export interface ContentLibrary extends ManifestLists {
  /** Returns undefined for an id that a content update removed. Loads no body. */
  findSummary: (procedureId: string) => ProcedureSummary | undefined;
  getProcedure: (procedureId: string) => Procedure;
  getPanels: () => Panel[];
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
  /** Returns undefined for a question that a content update removed. */
  findQuestion: (questionId: string) => Question | undefined;
  getStudyCatalog: () => StudyCatalog;
  convertToSpokenText: (text: string) => string;
  /** False for content that an update removed. */
  hasContent: (contentRef: ContentRef) => boolean;
  /** Replaces the limit references in a text or JSON value. */
  resolveLimits: <Content>(content: Content, weightUnit: WeightUnit) => Content;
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
  const getPanels = createLazyGetter(manifest.loadPanels);
  const getFlightDeck = createLazyGetter(() => createFlightDeck(getPanels()));
  const getSplitter = createLazyGetter(() => createAbbreviationSplitter(manifest.loadAbbreviations()));
  const getQuestionTopics = createLazyGetter(manifest.loadQuestionTopics);
  const getQuestionsById = createLazyGetter(
    () =>
      new Map(
        getQuestionTopics()
          .flatMap((topic) => topic.questions)
          .map((question) => [question.id, question]),
      ),
  );
  const getSpokenTextConverter = createLazyGetter(() =>
    createSpokenTextConverter(manifest.loadPronunciations()),
  );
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
        return findById(getPanels(), id)?.controls;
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

  const library: ContentLibrary = {
    ...manifest,
    getPanels,
    getStudyCatalog: createLazyGetter(() => createStudyCatalog(library)),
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
    getQuestionTopics,
    findQuestion: (questionId) => getQuestionsById().get(questionId),
    findSummary: (procedureId) => findById(summaries, procedureId),
    getProcedure(procedureId) {
      const loadProcedure = manifest.procedureLoaders[procedureId];
      if (!loadProcedure) throw new Error(`Unknown procedureId "${procedureId}"`);
      return loadProcedure();
    },
    convertToSpokenText: (text) => getSpokenTextConverter()(text),
    hasContent(contentRef) {
      const items = findItems(contentRef);
      return (
        items !== undefined &&
        (contentRef.itemId === null || items.some(({ id }) => id === contentRef.itemId))
      );
    },
    resolveLimits: (content, weightUnit) => resolveLimitReferences(content, getLimit, weightUnit),
  };
  return library;
}
