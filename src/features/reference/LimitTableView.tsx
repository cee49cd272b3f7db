import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LimitSection } from './LimitSection';
import { SourceList } from './SourceList';
import { VariantSummary } from './VariantSummary';
import type { AircraftVariant } from '../../domain/content/aircraftVariant';
import type { LimitTopic } from '../../domain/content/limit';
import { createLimitPicture } from '../../domain/limits/limitPicture';
import { createLimitTable } from '../../domain/limits/limitTable';
import { useAppContext, useSetting } from '../../state/hooks';
import { createListScroller } from '../../ui/createListScroller';
import { useScrollContentStyle } from '../../ui/Screen';
import { SPACING } from '../../ui/tokens';

interface LimitTableViewProps {
  topic: LimitTopic;
  variant: AircraftVariant;
  highlightedLimitId?: string;
}

export function LimitTableView({ topic, variant, highlightedLimitId }: LimitTableViewProps): ReactElement {
  const { content } = useAppContext();
  const weightUnit = useSetting('weightUnit');
  const table = createLimitTable(topic, content.loadSources(), variant, weightUnit);
  const [scroller] = useState(createListScroller);

  // The first render has one section, so the transition starts at once. React mounts the others in a
  // background render, and a table that opens at a row is hidden until then.
  const isFullyMounted = useDeferredValue(true, false);
  const mountedSections = isFullyMounted ? table.sections : table.sections.slice(0, 1);
  const isHidden = !isFullyMounted && highlightedLimitId !== undefined;
  useEffect(() => {
    if (isFullyMounted && highlightedLimitId) scroller.revealRow(highlightedLimitId, false);
  }, [isFullyMounted, highlightedLimitId, scroller]);

  return (
    <ScrollView
      {...scroller.scrollViewProps}
      scrollEventThrottle={64}
      contentContainerStyle={useScrollContentStyle()}
    >
      <View
        ref={(view) => scroller.registerContent(view)}
        collapsable={false}
        style={[styles.content, isHidden && styles.hidden]}
      >
        <VariantSummary variant={variant} table={table} />
        {mountedSections.map(({ group, rows }) => (
          <LimitSection
            key={group.id}
            group={group}
            rows={rows}
            picture={createLimitPicture(group, content.getLimit, variant, weightUnit)}
            highlightedLimitId={highlightedLimitId}
            scroller={scroller}
          />
        ))}
        {isFullyMounted && <SourceList sources={table.sources} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md }, hidden: { opacity: 0 } });
