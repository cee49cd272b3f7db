import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProgressBar } from '../../ui/ProgressBar';
import { SPACING, type ColorToken } from '../../ui/tokens';
import { ScreenHeader } from '../ScreenHeader';

interface PromptHeaderProps {
  title: string;
  actions?: ReactNode;
  /** The colour of each prompt that has been answered. */
  resultColors: ColorToken[];
  totalCount: number;
}

export function PromptHeader({ title, actions, resultColors, totalCount }: PromptHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <>
      <ScreenHeader title={title} isCompact actions={actions} />
      <View
        style={{
          paddingBottom: SPACING.sm,
          paddingLeft: insets.left + SPACING.lg,
          paddingRight: insets.right + SPACING.lg,
        }}
      >
        <ProgressBar
          doneCount={resultColors.length}
          totalCount={totalCount}
          getDoneColor={(index) => resultColors[index] ?? 'border'}
        />
      </View>
    </>
  );
}
