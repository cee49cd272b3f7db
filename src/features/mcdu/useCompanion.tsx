import { useState, type ReactElement } from 'react';

import type { McduCompanion } from '../../components/mcdu/McduPanel';
import { useAppContext, useSetting } from '../../state/hooks';
import { IconButton } from '../../ui/IconButton';
import { useTheme } from '../../ui/theme';

interface CompanionChoice {
  companion: McduCompanion;
  /** Header buttons that change it. */
  companionButtons: ReactElement;
}

/** A short window has no room for the real keypad: it gets the large one, or none if keys are not pressed. */
export function useCompanion(isInteractive: boolean): CompanionChoice {
  const { actions } = useAppContext();
  const { isShort } = useTheme();
  const isLargePreferred = useSetting('largeKeypad');
  const [isNdShown, setIsNdShown] = useState(false);
  const isLarge = isInteractive && (isShort || isLargePreferred);
  const fallbackCompanion = isShort ? 'none' : 'realKeypad';

  const companionButtons = (
    <>
      <IconButton
        icon={isNdShown ? 'keyboard' : 'radar'}
        label={isNdShown ? 'Hide the navigation display' : 'Show the navigation display'}
        color={isNdShown ? 'accent' : 'text'}
        onPress={() => setIsNdShown(!isNdShown)}
      />
      {isInteractive && !isShort && (
        <IconButton
          icon={isLarge ? 'grid-3x3' : 'grid-2x2'}
          label={isLarge ? 'Real keypad' : 'Large keypad'}
          disabled={isNdShown}
          onPress={() => actions.updateSettings({ largeKeypad: !isLarge })}
        />
      )}
    </>
  );
  if (isNdShown) return { companion: isShort && !isInteractive ? 'ndOnly' : 'nd', companionButtons };
  return { companion: isLarge ? 'largeKeypad' : fallbackCompanion, companionButtons };
}
