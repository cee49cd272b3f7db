import type { RouteParams } from './routes';
import type { ContentRef } from '../domain/content/contentRef';

type ContentRouteName =
  | 'ProcedureRun'
  | 'PanelGuide'
  | 'DisplayGuide'
  | 'Walkthrough'
  | 'Approach'
  | 'SightPicture'
  | 'LimitTable'
  | 'Article'
  | 'Glossary'
  | 'Schematic'
  | 'Calculator';
export type ContentRoute = {
  [Name in ContentRouteName]: { name: Name; params: RouteParams[Name] };
}[ContentRouteName];

export function getContentRoute({ kind, id, itemId }: ContentRef): ContentRoute {
  switch (kind) {
    case 'normal':
    case 'abnormal':
      return { name: 'ProcedureRun', params: { procedureId: id, itemId: itemId ?? undefined } };
    case 'panel':
      return { name: 'PanelGuide', params: { panelId: id, controlId: itemId ?? undefined } };
    case 'display':
      return { name: 'DisplayGuide', params: { displayId: id, calloutId: itemId ?? undefined } };
    case 'walkthrough':
      return { name: 'Walkthrough', params: { walkthroughId: id, stepId: itemId ?? undefined } };
    case 'approach':
      return { name: 'Approach', params: { approachId: id } };
    case 'sight':
      return { name: 'SightPicture', params: { positionId: id, variant: itemId ?? undefined } };
    case 'limit':
      return { name: 'LimitTable', params: { topicId: id, limitId: itemId ?? undefined } };
    case 'article':
      return { name: 'Article', params: { articleId: id, sectionId: itemId ?? undefined } };
    case 'glossary':
      return { name: 'Glossary', params: { termId: id } };
    case 'schematic':
      return { name: 'Schematic', params: { schematicId: id } };
    case 'calculator':
      return { name: 'Calculator', params: { calculatorId: id } };
  }
}
