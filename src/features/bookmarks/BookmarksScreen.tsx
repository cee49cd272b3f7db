import { useMemo, type ReactElement } from 'react';
import { SectionList, View } from 'react-native';

import { SavedEntryCard, type SavedEntry } from './SavedEntryCard';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDeferredData } from '../../components/useDeferredData';
import { useNoteDeletion } from '../../components/useNoteDeletion';
import { getContentRefKey } from '../../domain/content/contentRef';
import type { Bookmark, NoteDraft } from '../../domain/userData/userData';
import type { ScreenProps } from '../../navigation/routes';
import { useAppContext, useUserData } from '../../state/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, useScrollContentStyle } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';
import { SPACING } from '../../ui/tokens';

interface SavedSection {
  key: string;
  data: SavedEntry[];
}

function getSections(bookmarks: Bookmark[], notes: NoteDraft[]): SavedSection[] {
  return [
    {
      key: 'Bookmarked',
      data: bookmarks.sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
    },
    {
      key: 'Notes',
      data: notes.sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt)),
    },
  ].filter((section) => section.data.length > 0);
}

export function BookmarksScreen({ navigation }: ScreenProps<'Bookmarks'>): ReactElement {
  const { actions } = useAppContext();
  const bookmarks = useUserData((data) => data.bookmarks);
  const notes = useUserData((data) => data.notes);
  const drafts = useDeferredData('noteDrafts');
  const sections = useMemo(
    () => getSections(Object.values(bookmarks), Object.values({ ...notes, ...drafts })),
    [bookmarks, notes, drafts],
  );
  const { requestNoteDeletion, noteDeletionDialog } = useNoteDeletion();

  function deleteEntry(entry: SavedEntry): void {
    if ('text' in entry) requestNoteDeletion(() => actions.deleteNote(entry.contentRef));
    else void actions.deleteBookmark(entry.contentRef);
  }

  return (
    <Screen header={<ScreenHeader title="Bookmarks" breadcrumb="Home" />}>
      <SectionList
        sections={sections}
        keyExtractor={(entry) => getContentRefKey(entry.contentRef)}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={useScrollContentStyle()}
        ListEmptyComponent={
          <EmptyState
            icon="bookmark"
            title="Nothing saved yet"
            message="Tap the bookmark at the top of a procedure, or the note icon beside an item."
            action={{ label: 'Open the checklists', onPress: () => navigation.navigate('NormalList') }}
          />
        }
        renderSectionHeader={({ section }) => (
          <View style={{ marginBottom: SPACING.sm }}>
            <SectionTitle title={section.key} />
          </View>
        )}
        renderItem={({ item }) => (
          <SavedEntryCard
            entry={item}
            isDraft={item === drafts?.[getContentRefKey(item.contentRef)]}
            onDelete={() => deleteEntry(item)}
          />
        )}
      />
      {noteDeletionDialog}
    </Screen>
  );
}
