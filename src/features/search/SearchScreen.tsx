import { memo, useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SearchBody } from './SearchBody';
import { useSearch } from './useSearch';
import type { SearchScope } from '../../domain/search/searchAll';
import type { ScreenProps } from '../../navigation/routes';
import { ChipRow } from '../../ui/ChipRow';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { Screen, useScrollContentStyle } from '../../ui/Screen';
import { SearchInput } from '../../ui/SearchInput';
import { SPACING } from '../../ui/tokens';

const SCOPE_OPTIONS: { value: SearchScope; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'procedures', label: 'Procedures' },
  { value: 'limits', label: 'Limits' },
  { value: 'systems', label: 'Systems' },
  { value: 'flightDeck', label: 'Flight deck' },
  { value: 'glossary', label: 'Glossary' },
  { value: 'notes', label: 'Notes' },
];

interface ScopeChipsProps {
  scope: SearchScope;
  onChange: (scope: SearchScope) => void;
}

const ScopeChips = memo(function ScopeChips({ scope, onChange }: ScopeChipsProps): ReactElement {
  return (
    <View style={[layout.column, styles.scopes]}>
      <ChipRow label="Category" options={SCOPE_OPTIONS} value={scope} onChange={onChange} />
    </View>
  );
});

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactElement {
  const [typedText, setTypedText] = useState('');
  const [scope, setScope] = useState<SearchScope>('all');
  const [scopeResetCount, setScopeResetCount] = useState(0);
  const query = typedText.trim();
  const search = useSearch(query, scope);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  useEffect(() => scrollViewRef.current?.scrollTo({ y: 0, animated: false }), [query, scope]);

  function resetScope(): void {
    setScope('all');
    // A new row of chips is scrolled to its start, where "All" is.
    setScopeResetCount(scopeResetCount + 1);
  }

  return (
    <Screen avoidsKeyboard>
      <View style={[layout.column, styles.inputRow]}>
        <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
        <View style={layout.fill}>
          <SearchInput
            label="Search the guide"
            placeholder="Search the guide"
            autoFocus
            value={typedText}
            onChange={setTypedText}
          />
        </View>
      </View>
      <ScopeChips key={scopeResetCount} scope={scope} onChange={setScope} />
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={useScrollContentStyle()}
      >
        <SearchBody
          search={search}
          query={query}
          scope={scope}
          onQueryChange={setTypedText}
          onScopeReset={resetScope}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inputRow: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACING.sm, paddingLeft: SPACING.xs },
  scopes: { paddingHorizontal: 0, paddingTop: SPACING.xs },
});
