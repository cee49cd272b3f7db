import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ResultList } from './ResultList';
import { Suggestions } from './Suggestions';
import type { Search } from './useSearch';
import { MAX_RESULT_COUNT, type SearchScope } from '../../domain/search/searchAll';
import { formatCount } from '../../domain/units/formatNumber';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useChangeAnnouncement } from '../../ui/useChangeAnnouncement';

interface SearchBodyProps {
  search: Search | undefined;
  query: string;
  scope: SearchScope;
  onQueryChange: (query: string) => void;
  onScopeReset: () => void;
}

function getCoverageText({ entryCount, noteCount }: Search): string {
  const noteText = noteCount > 0 ? ` and your ${formatCount(noteCount, 'note')}` : '';
  return `Searches ${formatCount(entryCount, 'topic')}${noteText}, all on this device.`;
}

function getCountText({ results, isIndexingNotes }: Search, query: string): string {
  const countText =
    results.length === MAX_RESULT_COUNT
      ? `The best ${MAX_RESULT_COUNT} results`
      : formatCount(results.length, 'result');
  return `${countText} for “${query}”${isIndexingNotes ? '. Still reading your older notes…' : ''}`;
}

function Footnote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" style={styles.footnote}>
      {text}
    </Text>
  );
}

/** The suggestions for an empty query, the results, or what to try when there are none. */
export function SearchBody({
  search,
  query,
  scope,
  onQueryChange,
  onScopeReset,
}: SearchBodyProps): ReactElement {
  useChangeAnnouncement(query === '' || !search ? '' : getCountText(search, query));
  if (query === '' || !search) {
    return (
      <>
        <Suggestions onSelect={onQueryChange} />
        {search && <Footnote text={getCoverageText(search)} />}
      </>
    );
  }
  if (search.results.length > 0 || search.isIndexingNotes) {
    return (
      <>
        <ResultList results={search.results} query={query} />
        <Footnote text={getCountText(search, query)} />
      </>
    );
  }
  return scope === 'all' ? (
    <EmptyState
      icon="search-x"
      title="Nothing found"
      message={`Nothing matches “${query}”. Try fewer words, or the name on the switch or the ECAM.`}
      action={{ label: 'Show suggestions', onPress: () => onQueryChange('') }}
    />
  ) : (
    <EmptyState
      icon="search-x"
      title="Nothing in this category"
      message={`Another part of the guide may have “${query}”.`}
      action={{ label: 'Search everything', onPress: onScopeReset }}
    />
  );
}

const styles = StyleSheet.create({ footnote: { marginTop: SPACING.sm, textAlign: 'center' } });
