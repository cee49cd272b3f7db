import { findDisplayGuideErrors, findPanelReferenceErrors } from './findInstrumentErrors';
import { findPanelErrors } from './findPanelErrors';
import { findPhaseErrors, findProcedureErrors } from './findProcedureErrors';
import { findWalkthroughErrors } from './findWalkthroughErrors';
import { findDuplicateErrors, findUnknownErrors } from './idErrors';
import type { ContentFile, ContentFiles } from './readContent';
import { createLimitLookup } from '../../src/domain/content/limit';
import type { Procedure } from '../../src/domain/content/procedure';
import { createMcdu } from '../../src/domain/mcdu/createMcdu';
import { createPerformanceModel } from '../../src/domain/performance/performanceModel';

/** Returns one message for each duplicate id, broken cross-reference, overlap and invalid text. */
export function findContentErrors(content: ContentFiles): string[] {
  const limits = content.limitFiles.flatMap(({ data }) => data);
  const limitIds = limits.map((limit) => limit.id);
  const limitSourceIds = limits.map((limit) => limit.sourceId);
  const getLimit = createLimitLookup(limits);
  const procedureFiles: ContentFile<Procedure>[] = [...content.normalFiles, ...content.abnormalFiles];
  const procedures = procedureFiles.map(({ data }) => data);
  const procedureIds = procedures.map(({ id }) => id);
  const panels = content.panelFiles.map(({ data }) => data);
  const controls = panels.flatMap((panel) => panel.controls);
  const displayIds = content.displayFiles.map(({ data }) => data.id);

  const walkthroughIds = content.walkthroughFiles.map(({ data }) => data.id);
  const mcdu = createMcdu(content.navigationDatabase, createPerformanceModel(getLimit));

  function findFileErrors<Data extends { id: string; sourceIds: string[] }>(
    files: ContentFile<Data>[],
    findErrors: (data: Data) => string[],
  ): string[] {
    return files.flatMap(({ filePath, data }) =>
      [
        ...(filePath.endsWith(`/${data.id}.json`) ? [] : [`File name differs from id "${data.id}"`]),
        ...findUnknownErrors('sourceId', data.sourceIds, content.sourceIds),
        ...findErrors(data),
      ].map((message) => `${filePath}: ${message}`),
    );
  }

  return [
    ...findDuplicateErrors('limitId', limitIds),
    ...findUnknownErrors('limit sourceId', limitSourceIds, content.sourceIds),
    ...findDuplicateErrors('procedureId', procedureIds),
    ...content.phases.flatMap((phase) => findPhaseErrors(phase, procedures)),
    ...findFileErrors(procedureFiles, (procedure) =>
      findProcedureErrors(procedure, { procedures, controls, getLimit }),
    ),
    ...findPanelErrors(panels),
    ...findFileErrors(content.panelFiles, (panel) => findPanelReferenceErrors(panel, displayIds, getLimit)),
    ...findFileErrors(content.displayFiles, (guide) => findDisplayGuideErrors(guide, getLimit)),
    ...findFileErrors(content.walkthroughFiles, (walkthrough) =>
      findWalkthroughErrors(walkthrough, mcdu, getLimit),
    ),
    ...findFileErrors(content.approachFiles, ({ setupWalkthroughId }) =>
      findUnknownErrors('setupWalkthroughId', setupWalkthroughId ? [setupWalkthroughId] : [], walkthroughIds),
    ),
  ];
}
