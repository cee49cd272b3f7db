import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecoverButton } from './RecoverButton';
import { MEMORY_ONLY_SECTION, STORAGE_PROBLEM_TEXTS } from './storageProblemTexts';
import { InfoSections } from '../components/InfoSections';
import type { StorageProblem } from '../database/storageProblem';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { layout } from '../ui/layout';
import { Screen, ScreenScrollView } from '../ui/Screen';
import { useTheme } from '../ui/theme';
import { SPACING } from '../ui/tokens';

interface StartupErrorScreenProps {
  problem: StorageProblem;
  onRetry: () => void;
  onContinue: () => void;
}

export function StartupErrorScreen({ problem, onRetry, onContinue }: StartupErrorScreenProps): ReactElement {
  const { title, message, remedy } = STORAGE_PROBLEM_TEXTS[problem];
  const { isLandscape } = useTheme();
  const buttonStyle = isLandscape && layout.fill;
  const footer = (
    <BottomBar>
      <View style={[styles.buttons, isLandscape && styles.buttonRow]}>
        <Button
          label="Continue without saving"
          variant={problem === 'newer' ? 'primary' : 'secondary'}
          onPress={onContinue}
          style={buttonStyle}
        />
        {problem === 'damaged' && (
          <View style={[styles.buttons, buttonStyle]}>
            <RecoverButton />
          </View>
        )}
        {problem === 'unavailable' && (
          <Button label="Try again" icon="rotate-cw" onPress={onRetry} style={buttonStyle} />
        )}
      </View>
    </BottomBar>
  );
  return (
    <Screen footer={footer}>
      <ScreenScrollView>
        <View style={styles.body}>
          <EmptyState icon="database" title={title} message={message} />
          <InfoSections sections={[remedy, MEMORY_ONLY_SECTION]} />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { marginVertical: 'auto', gap: SPACING.md },
  buttons: { gap: SPACING.sm },
  buttonRow: { flexDirection: 'row', alignItems: 'flex-end' },
});
