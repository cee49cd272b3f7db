import { useDeferredValue, useLayoutEffect, useMemo, useState } from 'react';

import { useFocusedUserData } from '../../components/useFocusedUserData';
import { getContentSearch } from '../../content/getContentSearch';
import { createNoteIndex, type NoteIndex } from '../../domain/search/createNoteIndex';
import { searchAll, type SearchResult, type SearchScope } from '../../domain/search/searchAll';
import type { UserDataStore } from '../../state/createUserDataStore';
import { useAppContext } from '../../state/hooks';

/** An index outlives the screen, so a later visit indexes only the notes that have changed. */
const noteIndexes = new WeakMap<UserDataStore, NoteIndex>();

interface NoteIndexState {
  noteIndex: NoteIndex;
  noteCount: number;
  isIndexing: boolean;
}

export interface Search {
  results: SearchResult[];
  entryCount: number;
  noteCount: number;
  /** True while `results` may lack older notes. */
  isIndexingNotes: boolean;
}

/** Indexes the newest notes at once, and the others in short tasks between the user's keystrokes. */
function useNoteIndex(isEnabled: boolean): NoteIndexState | undefined {
  const { userDataStore } = useAppContext();
  const notesByKey = useFocusedUserData('notes');
  const [state, setState] = useState<NoteIndexState>();

  useLayoutEffect(() => {
    if (!isEnabled) return undefined;
    const noteIndex = noteIndexes.get(userDataStore) ?? createNoteIndex();
    noteIndexes.set(userDataStore, noteIndex);
    const notes = Object.values(notesByKey);
    noteIndex.setNotes(notes);
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function indexBatch(isFirstBatch: boolean): void {
      const isIndexing = noteIndex.indexNextBatch();
      if (isIndexing) timeoutId = setTimeout(() => indexBatch(false));
      if (isFirstBatch || !isIndexing) setState({ noteIndex, noteCount: notes.length, isIndexing });
    }

    indexBatch(true);
    return () => clearTimeout(timeoutId);
  }, [isEnabled, userDataStore, notesByKey]);

  return state;
}

/** Returns undefined until the indexes have loaded, which happens after the screen's first frame. */
export function useSearch(query: string, scope: SearchScope): Search | undefined {
  const noteIndexState = useNoteIndex(useDeferredValue(true, false));
  return useMemo(() => {
    if (!noteIndexState) return undefined;
    const { noteIndex, noteCount, isIndexing } = noteIndexState;
    const contentSearch = getContentSearch();
    return {
      results: searchAll({ contentSearch, noteIndex }, query, scope),
      entryCount: contentSearch.entryCount,
      noteCount,
      isIndexingNotes: isIndexing,
    };
  }, [noteIndexState, query, scope]);
}
