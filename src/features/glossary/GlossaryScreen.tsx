import { useCallback, useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, Keyboard, View } from 'react-native';

import { TermPanel } from './TermPanel';
import { getTermRowHeight, TermRow } from './TermRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { GlossaryTerm } from '../../domain/content/glossaryTerm';
import { createTermFilter, getInitial, sortTerms } from '../../domain/glossary/filterTerms';
import type { ScreenProps } from '../../navigation/routes';
import { useAppContext, useResolvedContent } from '../../state/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { layout } from '../../ui/layout';
import { Screen, useScrollContentStyle } from '../../ui/Screen';
import { SearchInput } from '../../ui/SearchInput';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useChangeAnnouncement } from '../../ui/useChangeAnnouncement';

/** Returns the letter for the first term under it, and an empty string for the others. */
function getMarginInitial(term: GlossaryTerm, previousTerm: GlossaryTerm | undefined): string {
  return previousTerm && getInitial(previousTerm) === getInitial(term) ? '' : getInitial(term);
}

export function GlossaryScreen({ route: { params } }: ScreenProps<'Glossary'>): ReactElement {
  const { content } = useAppContext();
  const theme = useTheme();
  const allTerms = useMemo(() => sortTerms(content.getGlossary()), [content]);
  const filterTerms = useMemo(() => createTermFilter(allTerms), [allTerms]);
  const [initialIndex, setInitialIndex] = useState(() =>
    allTerms.findIndex(({ id }) => id === params?.termId),
  );
  const [selectedTerm, setSelectedTerm] = useState(allTerms[initialIndex]);
  const listRef = useRef<FlatList<GlossaryTerm>>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const terms = useMemo(() => filterTerms(deferredQuery), [filterTerms, deferredQuery]);
  const isFiltered = terms !== allTerms;
  const rowHeight = getTermRowHeight(theme);
  // The definition follows the whole list in a screen reader's order, so it is spoken on selection.
  useChangeAnnouncement(useResolvedContent(selectedTerm?.definition ?? ''));

  const selectTerm = useCallback((term: GlossaryTerm) => {
    Keyboard.dismiss();
    setSelectedTerm(term);
  }, []);

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    setSelectedTerm(undefined);
    setInitialIndex(-1);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen avoidsKeyboard header={<ScreenHeader title="Glossary" breadcrumb={`${allTerms.length} terms`} />}>
      <View style={[layout.fill, theme.isLandscape && { flexDirection: 'row' }]}>
        <View style={layout.fill}>
          <View style={[layout.column, { paddingBottom: SPACING.sm }]}>
            <SearchInput
              label="Filter terms"
              placeholder="PTU, green dot…"
              value={query}
              onChange={changeQuery}
            />
          </View>
          <FlatList
            // A list with an initial index never renders its first rows again after its data shrinks.
            key={initialIndex}
            ref={listRef}
            data={terms}
            extraData={selectedTerm}
            initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
            getItemLayout={(_, index) => ({ length: rowHeight, offset: rowHeight * index, index })}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={useScrollContentStyle()}
            ListEmptyComponent={
              <EmptyState
                icon="search-x"
                title="No term matches"
                message="Try the abbreviation, or one word of its full name."
                action={{ label: 'Show all terms', onPress: () => changeQuery('') }}
              />
            }
            renderItem={({ item, index }) => (
              <TermRow
                term={item}
                initial={isFiltered ? undefined : getMarginInitial(item, terms[index - 1])}
                isSelected={item === selectedTerm}
                onPress={selectTerm}
              />
            )}
          />
        </View>
        {selectedTerm && <TermPanel term={selectedTerm} onClose={() => setSelectedTerm(undefined)} />}
      </View>
    </Screen>
  );
}
