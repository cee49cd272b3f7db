import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';

import { ArticleList } from './ArticleList';
import { LimitTopics } from './LimitTopics';
import { ToolTiles } from './ToolTiles';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ARTICLE_GROUPS } from '../../domain/content/article';
import type { ScreenProps } from '../../navigation/routes';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Screen, ScreenScrollView } from '../../ui/Screen';

/** These are below the first screen, so they mount in a background render. */
function LowerSections(): ReactElement | null {
  if (!useDeferredValue(true, false)) return null;
  return (
    <>
      <ToolTiles />
      {ARTICLE_GROUPS.map((group) => (
        <ArticleList key={group} group={group} />
      ))}
    </>
  );
}

export function ReferenceScreen({ navigation }: ScreenProps<'Reference'>): ReactElement {
  const footer = (
    <BottomBar>
      <View style={layout.row}>
        <Button
          label="Glossary"
          icon="book-a"
          variant="secondary"
          onPress={() => navigation.navigate('Glossary')}
          style={layout.fill}
        />
        <Button
          label="Search"
          icon="search"
          onPress={() => navigation.navigate('Search')}
          style={layout.fill}
        />
      </View>
    </BottomBar>
  );
  return (
    <Screen header={<ScreenHeader title="Limits & Performance" breadcrumb="Home" />} footer={footer}>
      <ScreenScrollView>
        <LimitTopics />
        <LowerSections />
      </ScreenScrollView>
    </Screen>
  );
}
