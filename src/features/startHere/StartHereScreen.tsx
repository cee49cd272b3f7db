import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FLIGHT_LEGS, type LegLink } from './flightLegs';
import { FlightScene } from './FlightScene';
import { CONTENT_KIND_LABELS } from '../../components/contentKindLabels';
import { GlossaryText } from '../../components/glossary/GlossaryText';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useOpenContent } from '../../components/useOpenContent';
import { parseContentLink } from '../../domain/content/contentRef';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ListCard } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { SplitView } from '../../ui/SplitView';
import { StepperButtons } from '../../ui/StepperButtons';
import { Text } from '../../ui/Text';
import { useChangeAnnouncement } from '../../ui/useChangeAnnouncement';

const MIN_TABLET_HEIGHT = 1000;

function LegLinkRow({ legLink }: { legLink: LegLink }): ReactElement {
  const navigation = useAppNavigation();
  const openContent = useOpenContent();
  const rowProps = { title: legLink.title, description: legLink.description, color: 'accent' } as const;
  if ('route' in legLink) {
    return <ListRow {...rowProps} icon={legLink.icon} onPress={() => navigation.navigate(legLink.route)} />;
  }
  const contentRef = parseContentLink(legLink.link);
  if (!contentRef) throw new Error(`Malformed link "${legLink.link}"`);
  const { icon } = CONTENT_KIND_LABELS[contentRef.kind];
  return <ListRow {...rowProps} icon={icon} onPress={() => openContent(contentRef)} />;
}

export function StartHereScreen({ navigation }: ScreenProps<'StartHere'>): ReactElement {
  const [legIndex, setLegIndex] = useState(0);
  const { title, scene, pictureLabel, text, links } = FLIGHT_LEGS[legIndex] ?? FLIGHT_LEGS[0];
  const { height } = useWindowDimensions();
  const isLastLeg = legIndex === FLIGHT_LEGS.length - 1;
  useChangeAnnouncement(`${title}. ${text}`);
  const stepper = (
    <StepperButtons
      nextLabel={isLastLeg ? 'Finish' : 'Next'}
      onPrevious={legIndex > 0 ? () => setLegIndex(legIndex - 1) : undefined}
      onNext={() => (isLastLeg ? navigation.goBack() : setLegIndex(legIndex + 1))}
    />
  );

  return (
    <Screen header={<ScreenHeader title="Start here" isCompact />}>
      <SplitView
        drawing={<FlightScene scene={scene} label={pictureLabel} />}
        drawingSize={height < MIN_TABLET_HEIGHT ? 'small' : 'medium'}
        textKey={title}
        actions={stepper}
      >
        <View style={layout.row}>
          <Text variant="label" color="textSecondary">{`${legIndex + 1} OF ${FLIGHT_LEGS.length}`}</Text>
          <View style={layout.fill}>
            <ProgressBar doneCount={legIndex + 1} totalCount={FLIGHT_LEGS.length} />
          </View>
        </View>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <GlossaryText>{text}</GlossaryText>
        <ListCard>
          {links.map((legLink) => (
            <LegLinkRow key={legLink.title} legLink={legLink} />
          ))}
        </ListCard>
      </SplitView>
    </Screen>
  );
}
