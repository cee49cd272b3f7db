import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import appConfig from '../../../app.json';
import appIcon from '../../../assets/icons/icon.png';
import { InfoSections, type InfoSection } from '../../components/InfoSections';
import { ScreenHeader } from '../../components/ScreenHeader';
import { formatCount } from '../../domain/units/formatNumber';
import type { ScreenProps } from '../../navigation/routes';
import { useAppContext } from '../../state/hooks';
import { Card, ListCard } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/tokens';

const PROVENANCE_SECTIONS: InfoSection[] = [
  {
    icon: 'bot',
    title: 'Written and checked by an AI model',
    text: 'A model wrote the text and drawings from public sources, then checked the figures against those sources.',
  },
  {
    icon: 'user-x',
    title: 'Not reviewed by a type-rated pilot',
    text: 'It can contain errors. Where it differs from your operator’s manuals, the manuals are right.',
  },
];

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { content } = useAppContext();
  const { name, version } = appConfig.expo;
  return (
    <Screen header={<ScreenHeader title="About" breadcrumb="Settings" />}>
      <ScreenScrollView>
        <Card accessible style={styles.identity}>
          <Image aria-hidden source={appIcon} style={styles.icon} />
          <View style={layout.fill}>
            <Text variant="heading">{name}</Text>
            <Text variant="caption" color="textSecondary">{`Version ${version}`}</Text>
            <Text variant="caption" color="textSecondary">{`Content version ${content.contentVersion}`}</Text>
          </View>
        </Card>
        <SectionTitle title="The content" />
        <InfoSections sections={PROVENANCE_SECTIONS} />
        <SectionTitle title="Credits" />
        <ListCard>
          <ListRow
            icon="library"
            title="Sources"
            description={formatCount(content.loadSources().length, 'public source')}
            onPress={() => navigation.navigate('Sources')}
          />
          <ListRow
            icon="scale"
            title="Licences"
            description="Open-source software and fonts"
            onPress={() => navigation.navigate('Licences')}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  icon: { width: 64, height: 64, borderRadius: RADIUS.lg },
});
