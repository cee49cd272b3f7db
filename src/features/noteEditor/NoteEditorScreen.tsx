import type { ReactElement } from 'react';

import { NoteEditor } from './NoteEditor';
import { ScreenHeader } from '../../components/ScreenHeader';
import { DeferredDataGate } from '../../components/study/DeferredDataGate';
import { getContentRefKey } from '../../domain/content/contentRef';
import type { ScreenProps } from '../../navigation/routes';

export function NoteEditorScreen({ route: { params } }: ScreenProps<'NoteEditor'>): ReactElement {
  const { contentRef, contentTitle, itemTitle } = params;
  const header = (
    <ScreenHeader
      title={itemTitle ?? contentTitle}
      breadcrumb={itemTitle ? `Note · ${contentTitle}` : 'Note'}
    />
  );
  return (
    <DeferredDataGate dataKey="noteDrafts" header={header}>
      {(drafts) => (
        <NoteEditor subject={params} header={header} draftText={drafts[getContentRefKey(contentRef)]?.text} />
      )}
    </DeferredDataGate>
  );
}
