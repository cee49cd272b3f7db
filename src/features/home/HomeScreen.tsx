import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FlightDataCard } from './FlightDataCard';
import { CompactTile, Tile } from './HomeTiles';
import { ResumeCard } from './ResumeCard';
import { AppTitle } from '../../components/AppTitle';
import type { ScreenProps } from '../../navigation/routes';
import { useAppContext } from '../../state/hooks';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { createStylesHook } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const styles = useStyles();
  const { phases, abnormalSummaries } = useAppContext().content;
  return (
    <Screen>
      <ScreenScrollView>
        <AppTitle />
        <ResumeCard />
        <View style={styles.tiles}>
          <Tile
            icon="list-checks"
            color="success"
            title="Normal"
            description={`${phases.length} phases, each with a flow and a checklist`}
            onPress={() => navigation.navigate('NormalList')}
          />
          <Tile
            icon="triangle-alert"
            color="caution"
            title="Abnormal"
            description={`${abnormalSummaries.length} emergency and failure procedures`}
            onPress={() => navigation.navigate('AbnormalList')}
          />
        </View>
        <View style={styles.tiles}>
          <Tile
            icon="gauge"
            color="accent"
            title="Instruments"
            description="Every panel and display, explained"
            onPress={() => navigation.navigate('InstrumentList')}
          />
          <Tile
            icon="pointer"
            color="accent"
            title="Flow practice"
            description="Find each switch and set it, in order"
            onPress={() => navigation.navigate('PracticeList')}
          />
        </View>
        <FlightDataCard />
        <View style={styles.tiles}>
          <CompactTile icon="bookmark" title="Bookmarks" onPress={() => navigation.navigate('Bookmarks')} />
          <CompactTile icon="settings" title="Settings" onPress={() => navigation.navigate('Settings')} />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(({ isNarrow }) => ({
  tiles: { flexDirection: isNarrow ? 'column' : 'row', gap: SPACING.md },
}));
