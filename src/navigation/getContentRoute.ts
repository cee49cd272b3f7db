import type { RouteParams } from './routes';
import type { ContentRef } from '../domain/content/contentRef';

/** The arguments of `navigation.push`. */
export type ContentRoute = ['ProcedureRun', RouteParams['ProcedureRun']];

export function getContentRoute({ kind, id, itemId }: ContentRef): ContentRoute {
  switch (kind) {
    case 'normal':
    case 'abnormal':
      return ['ProcedureRun', { procedureId: id, itemId: itemId ?? undefined }];
  }
}
