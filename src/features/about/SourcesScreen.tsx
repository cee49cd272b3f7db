import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CreditList } from './CreditList';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppContext } from '../../state/hooks';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

export function SourcesScreen(): ReactElement {
  const { content } = useAppContext();
  return (
    <Screen header={<ScreenHeader title="Sources" breadcrumb="About" />}>
      <CreditList
        introduction="Facts and figures come from these sources. Their authors have not reviewed or endorsed this app."
        items={content.loadSources()}
        getKey={(source) => source.id}
        renderRow={({ title, location }) => (
          <View accessible style={styles.row}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textSecondary" selectable>
              {location}
            </Text>
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
