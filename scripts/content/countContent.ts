import { createManifestFromFiles } from './createManifestFromFiles';
import { getAllQuestions, getLongestOptionCorrectPercent } from './questionBank';
import type { ContentFiles } from './readContent';
import { createContentLibrary } from '../../src/content/createContentLibrary';
import { flattenSteps, type Procedure } from '../../src/domain/content/procedure';
import { MCDU_PAGE_IDS } from '../../src/domain/mcdu/state';

export function countContent(content: ContentFiles): Record<string, number> {
  const library = createContentLibrary(createManifestFromFiles(content));
  const questions = getAllQuestions(library);
  const procedures = [...content.normalFiles, ...content.abnormalFiles].map(({ data }) => data);
  const countItems = (type: Procedure['type']): number =>
    procedures
      .filter((procedure) => procedure.type === type)
      .flatMap((procedure) => flattenSteps(procedure.steps))
      .filter((step) => step.type === 'item').length;

  // A blanking plate has no controls and no guide.
  const panels = content.panelFiles.map(({ data }) => data).filter((panel) => panel.controls.length > 0);

  return {
    checklistItemCount: countItems('checklist'),
    flowStepCount: countItems('flow'),
    abnormalProcedureCount: content.abnormalFiles.length,
    abnormalItemCount: countItems('abnormal'),
    panelCount: panels.length,
    controlCount: panels.flatMap((panel) => panel.controls).length,
    displayGuideCount: content.displayFiles.length,
    mcduPageCount: MCDU_PAGE_IDS.length,
    walkthroughCount: content.walkthroughFiles.filter(({ data }) => data.group !== 'approach').length,
    approachCount: content.approachFiles.length,
    sightFrameCount: library.getSightPositions().flatMap((position) => position.frames).length,
    limitCount: library.getLimitTopics().flatMap((topic) => topic.limits).length,
    articleCount: content.articleFiles.length,
    glossaryTermCount: library.getGlossary().length,
    questionCount: questions.length,
    pictureQuestionCount: questions.filter((question) => question.picture).length,
    longestOptionCorrectPercent: getLongestOptionCorrectPercent(questions, library),
  };
}
