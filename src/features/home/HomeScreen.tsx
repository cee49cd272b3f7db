import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FlightDataTile } from './FlightDataTile';
import { CompactTile, Tile, type TileContent } from './HomeTiles';
import { ResumeCard } from './ResumeCard';
import { ReviewTile } from './ReviewTile';
import { SceneTile } from './SceneTile';
import { AppTitle } from '../../components/AppTitle';
import type { ScreenProps } from '../../navigation/routes';
import { IconButton } from '../../ui/IconButton';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { RADIUS, SPACING } from '../../ui/tokens';

const TILES = [
  { route: 'NormalList', title: 'Normal', icon: 'list-checks', color: 'success' },
  { route: 'AbnormalList', title: 'Abnormal', icon: 'triangle-alert', color: 'caution' },
  { route: 'ApproachList', title: 'Approaches', icon: 'plane-landing', color: 'accent' },
  { route: 'WalkthroughList', title: 'FMGC/MCDU', icon: 'keyboard', color: 'accent' },
  { route: 'InstrumentList', title: 'Instruments', icon: 'gauge', color: 'accent' },
  { route: 'SightPicture', title: 'Sight Picture', icon: 'eye', color: 'accent' },
  { route: 'Reference', title: 'Limits & Performance', icon: 'weight', color: 'accent' },
  { route: 'PracticeList', title: 'Flow practice', icon: 'pointer', color: 'accent' },
  { route: 'QuizSetup', title: 'Quiz', icon: 'graduation-cap', color: 'accent' },
] as const satisfies (TileContent & { route: string })[];

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  return (
    <Screen>
      <ScreenScrollView>
        <View style={styles.header}>
          <AppTitle />
          <IconButton
            icon="search"
            label="Search"
            fill="surfaceRaised"
            onPress={() => navigation.navigate('Search')}
            style={styles.search}
          />
        </View>
        <ResumeCard />
        <View style={styles.tiles}>
          {TILES.map(({ route, ...tile }) => (
            <Tile key={route} {...tile} onPress={() => navigation.navigate(route)} />
          ))}
          <ReviewTile />
          <CompactTile
            icon="compass"
            title="Start here"
            detail="A guided flight"
            onPress={() => navigation.navigate('StartHere')}
          />
          <SceneTile onPress={() => navigation.navigate('SceneSetup')} />
          <FlightDataTile />
          <CompactTile icon="bookmark" title="Bookmarks" onPress={() => navigation.navigate('Bookmarks')} />
          <CompactTile icon="settings" title="Settings" onPress={() => navigation.navigate('Settings')} />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  search: { marginBottom: SPACING.xs, borderRadius: RADIUS.full },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
