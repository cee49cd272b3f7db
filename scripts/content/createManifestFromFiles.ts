import { getProcedureSummaries } from './getProcedureSummaries';
import type { ContentFile, ContentFiles } from './readContent';
import type { ContentManifest } from '../../src/domain/content/manifest';
import { listAbbreviations } from '../../src/domain/glossary/abbreviations';

function createListLoader<Data>(files: ContentFile<Data>[]): () => Data[] {
  return () => files.map(({ data }) => data);
}

/** Returns a manifest over the files as read, for scripts that cannot assume a current generated manifest. */
export function createManifestFromFiles(content: ContentFiles): ContentManifest {
  const procedures = [...content.normalFiles, ...content.abnormalFiles].map(({ data }) => data);
  const glossary = content.glossaryFiles.flatMap(({ data }) => data);
  return {
    ...getProcedureSummaries(content),
    contentVersion: content.contentVersion,
    phases: content.phases,
    procedureLoaders: Object.fromEntries(procedures.map((procedure) => [procedure.id, () => procedure])),
    loadPanels: createListLoader(content.panelFiles),
    loadDisplayGuides: createListLoader(content.displayFiles),
    loadWalkthroughs: createListLoader(content.walkthroughFiles),
    loadApproaches: createListLoader(content.approachFiles),
    loadNavigationDatabase: () => content.navigationDatabase,
    loadLimitTopics: createListLoader(content.limitFiles),
    loadSightPositions: createListLoader(content.sightFiles),
    loadArticleSummaries: createListLoader(content.articleFiles),
    loadArticleBodies: () => Object.fromEntries(content.articleFiles.map(({ data }) => [data.id, data])),
    loadGlossary: () => glossary,
    loadAbbreviations: () => listAbbreviations(glossary),
    loadQuestionTopics: createListLoader(content.questionFiles),
    loadSources: () => content.sources,
    loadPronunciations: () => content.pronunciations,
  };
}
