import type { ReactElement } from 'react';

import { RecoverButton } from './RecoverButton';
import { MEMORY_ONLY_SECTION, STORAGE_PROBLEM_TEXTS } from './storageProblemTexts';
import { InfoSections } from '../components/InfoSections';
import type { StorageProblem } from '../database/storageProblem';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenScrollView } from '../ui/Screen';

interface StartupErrorScreenProps {
  problem: StorageProblem;
  onRetry: () => void;
  onContinue: () => void;
}

export function StartupErrorScreen({ problem, onRetry, onContinue }: StartupErrorScreenProps): ReactElement {
  const { title, message, remedy } = STORAGE_PROBLEM_TEXTS[problem];
  const footer = (
    <BottomBar>
      <Button
        label="Continue without saving"
        variant={problem === 'newer' ? 'primary' : 'secondary'}
        onPress={onContinue}
      />
      {problem === 'damaged' && <RecoverButton />}
      {problem === 'unavailable' && <Button label="Try again" icon="rotate-cw" onPress={onRetry} />}
    </BottomBar>
  );
  return (
    <Screen footer={footer}>
      <ScreenScrollView>
        <EmptyState icon="database" title={title} message={message} />
        <InfoSections sections={[remedy, MEMORY_ONLY_SECTION]} />
      </ScreenScrollView>
    </Screen>
  );
}
