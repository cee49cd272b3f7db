import { useEffect, useState, type ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { BillingControls } from './BillingControls';
import { ControllerControls } from './ControllerControls';
import { Text } from '../../src/ui/Text';
import { ThemeProvider } from '../../src/ui/ThemeProvider';
import { COLORS, RADIUS, SPACING } from '../../src/ui/tokens';
import { Touchable } from '../../src/ui/Touchable';
import type { FakeBillingService } from '../createFakeBillingService';
import type { FakeControllerService } from '../createFakeControllerService';

const IS_BROWSER = Platform.OS === 'web';
/** Screenshots and end-to-end tests must show the app alone. They open the panel with F2. */
const IS_HANDLE_SHOWN = !(IS_BROWSER && navigator.webdriver);

interface DevPanelProps {
  billing: FakeBillingService;
  controller: FakeControllerService;
}

/** Sets the state of the fake store and drives the fake controller. The app stays usable beside it. */
export function DevPanel({ billing, controller }: DevPanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [hasOpened, setHasOpened] = useState(false);
  if (isOpen && !hasOpened) setHasOpened(true);

  useEffect(() => {
    if (!IS_BROWSER) return;
    function handleKey({ key }: KeyboardEvent): void {
      if (key === 'F2') setIsOpen((wasOpen) => !wasOpen);
    }
    window.addEventListener('keyup', handleKey, true);
    return () => window.removeEventListener('keyup', handleKey, true);
  }, []);

  // A closed panel stays mounted, so that it keeps the controller's state.
  return (
    <ThemeProvider preference="dark" textScale={1}>
      {hasOpened && (
        <View style={[styles.panel, !isOpen && styles.hidden]}>
          <ScrollView contentContainerStyle={styles.rows}>
            <BillingControls billing={billing} />
            <ControllerControls controller={controller} />
          </ScrollView>
        </View>
      )}
      {IS_HANDLE_SHOWN && (
        <Touchable
          aria-label="Dev panel"
          hitSlop={12}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.handle}
        >
          <Text variant="footnote" color="onFill">
            {isOpen ? '›' : '‹'}
          </Text>
        </Touchable>
      )}
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: '12%',
    right: SPACING.lg,
    width: 300,
    maxHeight: '60%',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: COLORS.dark.caution,
    backgroundColor: COLORS.dark.background,
  },
  hidden: { display: 'none' },
  rows: { gap: SPACING.sm, padding: SPACING.sm },
  handle: {
    position: 'absolute',
    top: '30%',
    right: 0,
    width: 14,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADIUS.sm,
    borderBottomLeftRadius: RADIUS.sm,
    backgroundColor: COLORS.dark.caution,
  },
});
