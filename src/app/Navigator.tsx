import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { AbnormalListScreen } from '../features/abnormalList/AbnormalListScreen';
import { AboutScreen } from '../features/about/AboutScreen';
import { LicencesScreen } from '../features/about/LicencesScreen';
import { SourcesScreen } from '../features/about/SourcesScreen';
import { ApproachListScreen } from '../features/approaches/ApproachListScreen';
import { ApproachScreen } from '../features/approaches/ApproachScreen';
import { ArticleScreen } from '../features/articles/ArticleScreen';
import { BackupScreen } from '../features/backup/BackupScreen';
import { BookmarksScreen } from '../features/bookmarks/BookmarksScreen';
import { CalculatorScreen } from '../features/calculators/CalculatorScreen';
import { DisclaimerGateScreen } from '../features/disclaimer/DisclaimerGateScreen';
import { DisclaimerScreen } from '../features/disclaimer/DisclaimerScreen';
import { FlightDataScreen } from '../features/flightData/FlightDataScreen';
import { FlowPracticeScreen } from '../features/flowPractice/FlowPracticeScreen';
import { PracticeListScreen } from '../features/flowPractice/PracticeListScreen';
import { GlossaryScreen } from '../features/glossary/GlossaryScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { DeckMapScreen } from '../features/instruments/DeckMapScreen';
import { DisplayGuideScreen } from '../features/instruments/DisplayGuideScreen';
import { InstrumentListScreen } from '../features/instruments/InstrumentListScreen';
import { PanelGuideScreen } from '../features/instruments/PanelGuideScreen';
import { FreePracticeScreen } from '../features/mcdu/FreePracticeScreen';
import { TryItScreen } from '../features/mcdu/TryItScreen';
import { WalkthroughListScreen } from '../features/mcdu/WalkthroughListScreen';
import { WalkthroughScreen } from '../features/mcdu/WalkthroughScreen';
import { NormalListScreen } from '../features/normalList/NormalListScreen';
import { NoteEditorScreen } from '../features/noteEditor/NoteEditorScreen';
import { ControllerScreen } from '../features/pro/ControllerScreen';
import { UpgradeScreen } from '../features/pro/UpgradeScreen';
import { ProcedureRunScreen } from '../features/procedureRun/ProcedureRunScreen';
import { QuizHistoryScreen } from '../features/quiz/QuizHistoryScreen';
import { QuizResultScreen } from '../features/quiz/QuizResultScreen';
import { QuizRunScreen } from '../features/quiz/QuizRunScreen';
import { QuizSetupScreen } from '../features/quiz/QuizSetupScreen';
import { LimitTableScreen } from '../features/reference/LimitTableScreen';
import { ReferenceScreen } from '../features/reference/ReferenceScreen';
import { ReadinessScreen } from '../features/review/ReadinessScreen';
import { ReviewRoundScreen } from '../features/review/ReviewRoundScreen';
import { ReviewScreen } from '../features/review/ReviewScreen';
import { SchematicScreen } from '../features/schematics/SchematicScreen';
import { SearchScreen } from '../features/search/SearchScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { VoiceScreen } from '../features/settings/VoiceScreen';
import { SightDrillScreen } from '../features/sightPicture/SightDrillScreen';
import { SightLiveScreen } from '../features/sightPicture/SightLiveScreen';
import { SightPictureScreen } from '../features/sightPicture/SightPictureScreen';
import { StartHereScreen } from '../features/startHere/StartHereScreen';
import { SceneSetupScreen } from '../features/taxi/SceneSetupScreen';
import { TaxiScreen } from '../features/taxi/TaxiScreen';
import type { RouteParams } from '../navigation/routes';
import { useAppContext, useSetting } from '../state/hooks';
import { useReducedMotion, useTheme } from '../ui/theme';

const Stack = createNativeStackNavigator<RouteParams>();

// These screens use horizontal drags themselves, so on iOS only a swipe from the edge goes back.
const DRAWING_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

// The native stack locks the orientation while this screen is on top. The tiller lies on the back gesture's edge.
const TAXI_SCREEN_OPTIONS = {
  orientation: 'landscape',
  gestureEnabled: false,
  autoHideHomeIndicator: true,
} as const;

export function Navigator(): ReactElement {
  const { content, services, disclaimerStore } = useAppContext();
  const { colors, colorScheme } = useTheme();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const isAcceptanceStored = useSetting('disclaimerAcceptedVersion') === content.contentVersion;
  const isDisclaimerAccepted = useStore(disclaimerStore).isAccepted || isAcceptanceStored;
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme],
  );

  useEffect(() => services.display.setWindowColor(colors.background), [services, colors]);

  // With Metro's inline requires, getComponent defers a screen's module until the screen is opened.
  return (
    <NavigationContainer theme={navigationTheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <Stack.Navigator screenOptions={{ headerShown: false, orientation: 'default', animation }}>
        {isDisclaimerAccepted ? (
          <>
            <Stack.Screen name="Home" getComponent={() => HomeScreen} />
            <Stack.Screen name="NormalList" getComponent={() => NormalListScreen} />
            <Stack.Screen name="AbnormalList" getComponent={() => AbnormalListScreen} />
            <Stack.Screen name="ProcedureRun" getComponent={() => ProcedureRunScreen} />
            <Stack.Screen name="FlightData" getComponent={() => FlightDataScreen} />
            <Stack.Screen name="InstrumentList" getComponent={() => InstrumentListScreen} />
            <Stack.Screen name="PracticeList" getComponent={() => PracticeListScreen} />
            <Stack.Screen name="ApproachList" getComponent={() => ApproachListScreen} />
            <Stack.Screen name="Approach" getComponent={() => ApproachScreen} />
            <Stack.Screen name="WalkthroughList" getComponent={() => WalkthroughListScreen} />
            <Stack.Group screenOptions={DRAWING_SCREEN_OPTIONS}>
              <Stack.Screen name="Walkthrough" getComponent={() => WalkthroughScreen} />
              <Stack.Screen name="McduTryIt" getComponent={() => TryItScreen} />
              <Stack.Screen name="McduFreePractice" getComponent={() => FreePracticeScreen} />
              <Stack.Screen name="PanelGuide" getComponent={() => PanelGuideScreen} />
              <Stack.Screen name="DisplayGuide" getComponent={() => DisplayGuideScreen} />
              <Stack.Screen name="DeckMap" getComponent={() => DeckMapScreen} />
              <Stack.Screen name="FlowPractice" getComponent={() => FlowPracticeScreen} />
              <Stack.Screen name="SightPicture" getComponent={() => SightPictureScreen} />
              <Stack.Screen name="SightLive" getComponent={() => SightLiveScreen} />
              <Stack.Screen name="Schematic" getComponent={() => SchematicScreen} />
              <Stack.Screen name="ReviewRound" getComponent={() => ReviewRoundScreen} />
            </Stack.Group>
            <Stack.Screen name="SceneSetup" getComponent={() => SceneSetupScreen} />
            <Stack.Screen name="Taxi" getComponent={() => TaxiScreen} options={TAXI_SCREEN_OPTIONS} />
            <Stack.Screen name="SightDrill" getComponent={() => SightDrillScreen} />
            <Stack.Screen name="Reference" getComponent={() => ReferenceScreen} />
            <Stack.Screen name="LimitTable" getComponent={() => LimitTableScreen} />
            <Stack.Screen name="Article" getComponent={() => ArticleScreen} />
            <Stack.Screen name="Glossary" getComponent={() => GlossaryScreen} />
            <Stack.Screen name="Calculator" getComponent={() => CalculatorScreen} />
            <Stack.Screen name="Search" getComponent={() => SearchScreen} />
            <Stack.Screen name="StartHere" getComponent={() => StartHereScreen} />
            <Stack.Screen name="QuizSetup" getComponent={() => QuizSetupScreen} />
            <Stack.Screen name="QuizRun" getComponent={() => QuizRunScreen} />
            <Stack.Screen name="QuizResult" getComponent={() => QuizResultScreen} />
            <Stack.Screen name="QuizHistory" getComponent={() => QuizHistoryScreen} />
            <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
            <Stack.Screen name="Readiness" getComponent={() => ReadinessScreen} />
            <Stack.Screen name="Upgrade" getComponent={() => UpgradeScreen} />
            <Stack.Screen name="Controller" getComponent={() => ControllerScreen} />
            <Stack.Screen name="NoteEditor" getComponent={() => NoteEditorScreen} />
            <Stack.Screen name="Bookmarks" getComponent={() => BookmarksScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen name="Voice" getComponent={() => VoiceScreen} />
            <Stack.Screen name="Disclaimer" getComponent={() => DisclaimerScreen} />
            <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
            <Stack.Screen name="About" getComponent={() => AboutScreen} />
            <Stack.Screen name="Sources" getComponent={() => SourcesScreen} />
            <Stack.Screen name="Licences" getComponent={() => LicencesScreen} />
          </>
        ) : (
          <Stack.Screen name="DisclaimerGate" getComponent={() => DisclaimerGateScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
