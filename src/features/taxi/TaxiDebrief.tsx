import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RouteMap } from './RouteMap';
import { DebriefButtons } from '../../components/DebriefButtons';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { Debrief } from '../../domain/taxi/debrief';
import { formatDuration } from '../../domain/units/formatNumber';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { SplitView } from '../../ui/SplitView';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface TaxiDebriefProps {
  title: string;
  debrief: Debrief;
  onRestart: () => void;
}

export function TaxiDebrief({
  title,
  debrief: { items, isPassed, durationS, routePoints, trackPoints },
  onRestart,
}: TaxiDebriefProps): ReactElement {
  const heading = `${isPassed ? 'A clean taxi' : 'Debrief'} · ${formatDuration(durationS)}`;
  useAnnouncement(heading);
  return (
    <Screen header={<ScreenHeader title={title} isCompact />}>
      <SplitView
        drawingSize="small"
        drawing={
          <RouteMap
            label="The cleared route and your track"
            routePoints={routePoints}
            trackPoints={trackPoints}
            style={layout.fill}
          />
        }
        textKey=""
        actions={<DebriefButtons onRestart={onRestart} />}
      >
        <Text variant="title" color={isPassed ? 'success' : 'text'} role="heading">
          {heading}
        </Text>
        {items.map((item) => (
          <View
            key={item.id}
            accessible
            aria-label={`${item.label}, ${item.isPassed ? 'passed' : 'failed'}. ${item.summary}`}
            style={{ flexDirection: 'row', gap: SPACING.md }}
          >
            <Icon
              name={item.isPassed ? 'circle-check' : 'circle-x'}
              color={item.isPassed ? 'success' : 'warning'}
            />
            <View style={layout.fill}>
              <Text variant="bodyStrong">{item.label}</Text>
              <Text variant="caption" color="textSecondary">
                {item.summary}
              </Text>
            </View>
          </View>
        ))}
      </SplitView>
    </Screen>
  );
}
