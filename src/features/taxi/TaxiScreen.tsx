import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { createTaxiSession } from './createTaxiSession';
import { TaxiDebrief } from './TaxiDebrief';
import { TaxiView } from './TaxiView';
import { SceneUnsupportedScreen } from '../../components/scene/SceneUnsupportedScreen';
import { useWakeLock } from '../../components/useWakeLock';
import { getTaxiClearance } from '../../domain/taxi/clearances';
import { getDebrief } from '../../domain/taxi/debrief';
import type { TaxiStart } from '../../domain/taxi/taxiState';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSetting } from '../../state/hooks';
import { layout } from '../../ui/layout';
import { MeasuredView } from '../../ui/MeasuredView';
import { ThemeProvider } from '../../ui/ThemeProvider';
import { COLORS } from '../../ui/tokens';

function UnsupportedScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <SceneUnsupportedScreen
      title="3D Cockpit"
      message="The flight deck map shows every panel without it."
      action={{ label: 'Open the flight deck map', onPress: () => navigation.replace('DeckMap') }}
    />
  );
}

function Taxi({ start, onRestart }: { start: TaxiStart; onRestart: () => void }): ReactElement {
  const [session] = useState(() => createTaxiSession(start));
  const [hasFailed, setHasFailed] = useState(false);
  const isFinished = useStore(
    session.hudStore,
    ({ status, isAbandoned }) => status.isFinished || isAbandoned,
  );
  const textScale = useSetting('textScale');
  const clearance = 'clearanceId' in start ? getTaxiClearance(start.clearanceId) : undefined;
  const debrief = isFinished ? getDebrief(session.hudStore.getState().taxi) : undefined;
  useWakeLock();

  if (hasFailed) return <UnsupportedScreen />;
  if (clearance && debrief)
    return <TaxiDebrief title={clearance.title} debrief={debrief} onRestart={onRestart} />;
  // The controls lie over the scene, so they are dark in both themes.
  return (
    <ThemeProvider preference="dark" textScale={textScale}>
      <StatusBar hidden />
      <GestureHandlerRootView style={layout.fill}>
        <MeasuredView
          style={styles.scene}
          renderContent={(size) => (
            <TaxiView
              session={session}
              size={size}
              phrase={clearance?.phrase}
              onError={() => setHasFailed(true)}
            />
          )}
        />
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}

export function TaxiScreen({ route: { params } }: ScreenProps<'Taxi'>): ReactElement {
  const [attemptIndex, setAttemptIndex] = useState(0);
  return <Taxi key={attemptIndex} start={params} onRestart={() => setAttemptIndex(attemptIndex + 1)} />;
}

const styles = StyleSheet.create({
  scene: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.dark.background },
});
