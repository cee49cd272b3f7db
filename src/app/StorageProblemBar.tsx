import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RecoverButton } from './RecoverButton';
import { MEMORY_ONLY_SECTION, STORAGE_PROBLEM_TEXTS } from './storageProblemTexts';
import { InfoSections } from '../components/InfoSections';
import type { StorageProblem } from '../database/storageProblem';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { TOUCH_TARGET_SIZE } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useAnnouncement } from '../ui/useAnnouncement';

const LABEL = 'Changes are not saved';

/** Stays under every screen for as long as changes are held in memory only. */
export function StorageProblemBar({ problem }: { problem: StorageProblem }): ReactElement {
  const { colors } = useTheme();
  const { bottom, left, right } = useSafeAreaInsets();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title, message, remedy } = STORAGE_PROBLEM_TEXTS[problem];

  useAnnouncement(`${title}. ${LABEL}.`);

  return (
    <View
      style={{
        backgroundColor: colors.warningTint,
        paddingBottom: bottom,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      <Touchable
        aria-label={LABEL}
        onPress={() => setIsSheetOpen(true)}
        style={[layout.column, layout.row, { minHeight: TOUCH_TARGET_SIZE }]}
      >
        <Icon name="save-off" size={18} color="warning" />
        <Text variant="control" color="warning" style={layout.fill}>
          {LABEL}
        </Text>
        <Icon name="chevron-up" size={20} color="warning" />
      </Touchable>
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <Text color="textSecondary">{message}</Text>
          <InfoSections sections={[remedy, MEMORY_ONLY_SECTION]} />
          {problem === 'damaged' && <RecoverButton />}
        </Sheet>
      )}
    </View>
  );
}
