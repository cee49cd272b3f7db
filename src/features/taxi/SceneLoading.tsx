import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { COLORS, SPACING } from '../../ui/tokens';

interface SceneLoadingProps {
  fraction: number;
  /** The clearance, to read while waiting. */
  phrase: string | undefined;
}

export function SceneLoading({ fraction, phrase }: SceneLoadingProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <View style={styles.content}>
        <Text variant="title" role="heading" style={layout.centeredText}>
          Preparing the airport
        </Text>
        <ProgressBar doneCount={Math.round(fraction * 100)} totalCount={100} />
        <Text color="textSecondary" style={layout.centeredText}>
          {phrase ? `“${phrase}”` : 'Drag to look around, pinch to zoom, and tap a control to read about it.'}
        </Text>
        <Button label="Cancel" variant="secondary" onPress={() => navigation.goBack()} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: COLORS.dark.background,
  },
  content: { width: '100%', maxWidth: 420, gap: SPACING.lg },
});
