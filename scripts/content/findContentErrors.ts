import path from 'node:path';

import { createManifestFromFiles } from './createManifestFromFiles';
import { findArticleErrors } from './findArticleErrors';
import { findGlossaryErrors } from './findGlossaryErrors';
import { findDisplayGuideErrors, findPanelReferenceErrors } from './findInstrumentErrors';
import { findLimitErrors } from './findLimitErrors';
import { findPanelErrors } from './findPanelErrors';
import { findPhaseErrors, findProcedureErrors } from './findProcedureErrors';
import { findQuestionTopicErrors } from './findQuestionErrors';
import { findSightErrors } from './findSightErrors';
import { findWalkthroughErrors } from './findWalkthroughErrors';
import { findDuplicateErrors, findUnknownErrors } from './idErrors';
import { findQuestionBankErrors, getAllQuestions } from './questionBank';
import type { ContentFile, ContentFiles } from './readContent';
import { createContentLibrary } from '../../src/content/createContentLibrary';
import type { Procedure } from '../../src/domain/content/procedure';

/** Returns one message for each duplicate id, broken cross-reference, overlap and invalid text. */
export function findContentErrors(content: ContentFiles): string[] {
  const library = createContentLibrary(createManifestFromFiles(content));
  const { getLimit } = library;
  const sourceIds = content.sources.map(({ id }) => id);
  const procedureFiles: ContentFile<Procedure>[] = [...content.normalFiles, ...content.abnormalFiles];
  const procedures = procedureFiles.map(({ data }) => data);
  const procedureIds = procedures.map(({ id }) => id);
  const panels = content.panelFiles.map(({ data }) => data);
  const controls = panels.flatMap((panel) => panel.controls);
  const displayIds = content.displayFiles.map(({ data }) => data.id);

  const walkthroughIds = content.walkthroughFiles.map(({ data }) => data.id);

  function findFileErrors<Data extends { id: string; sourceIds: string[] }>(
    files: ContentFile<Data>[],
    findErrors: (data: Data) => string[],
  ): string[] {
    return files.flatMap(({ filePath, data }) =>
      [
        ...(path.parse(filePath).name === data.id ? [] : [`File name differs from id "${data.id}"`]),
        ...findUnknownErrors('sourceId', data.sourceIds, sourceIds),
        ...findErrors(data),
      ].map((message) => `${filePath}: ${message}`),
    );
  }

  return [
    ...findLimitErrors(library.getLimitTopics(), sourceIds),
    ...findDuplicateErrors('procedureId', procedureIds),
    ...content.phases.flatMap((phase) => findPhaseErrors(phase, procedures)),
    ...findFileErrors(procedureFiles, (procedure) =>
      findProcedureErrors(procedure, { procedures, controls, getLimit }),
    ),
    ...findPanelErrors(panels),
    ...findFileErrors(content.panelFiles, (panel) => findPanelReferenceErrors(panel, displayIds, getLimit)),
    ...findFileErrors(content.displayFiles, (guide) => findDisplayGuideErrors(guide, getLimit)),
    ...findFileErrors(content.walkthroughFiles, (walkthrough) =>
      findWalkthroughErrors(walkthrough, library.getMcdu(), getLimit),
    ),
    ...findFileErrors(content.approachFiles, ({ setupWalkthroughId }) =>
      findUnknownErrors('setupWalkthroughId', setupWalkthroughId ? [setupWalkthroughId] : [], walkthroughIds),
    ),
    ...findFileErrors(content.sightFiles, (position) => findSightErrors(position, getLimit)),
    ...findFileErrors(content.articleFiles, (article) => findArticleErrors(article, library)),
    ...findGlossaryErrors(library),
    ...findFileErrors(content.questionFiles, (topic) => findQuestionTopicErrors(topic, library)),
    ...findQuestionBankErrors(getAllQuestions(library)),
  ];
}
