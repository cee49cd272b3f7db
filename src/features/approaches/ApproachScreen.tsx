import { useDeferredValue, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CATEGORY_TITLES } from './approachCategories';
import { FlyingSections } from './FlyingSections';
import { LiveViewLink } from './LiveViewLink';
import { MinimumsTable } from './MinimumsTable';
import { NumberBadge, TextList } from './TextList';
import { BookmarkButton } from '../../components/BookmarkButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useOpenContent } from '../../components/useOpenContent';
import type { Approach } from '../../domain/content/approach';
import { ApproachDrawing } from '../../instruments/approach/ApproachDrawing';
import type { ScreenProps } from '../../navigation/routes';
import { useAppContext, useResolvedContent } from '../../state/hooks';
import { Card, ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { MAX_CONTENT_WIDTH, SPACING } from '../../ui/tokens';

const TAB_OPTIONS = [
  { value: 'prepare', label: 'Prepare' },
  { value: 'fly', label: 'Fly' },
] as const;

function DrawingCard({ approach }: { approach: Approach }): ReactElement {
  const insets = useSafeAreaInsets();
  const columnWidth = Math.min(MAX_CONTENT_WIDTH, useWindowDimensions().width - insets.left - insets.right);
  // The column's margins and the card's padding, on both sides.
  const width = columnWidth - 4 * SPACING.lg;
  return (
    <Card>
      <ApproachDrawing approach={approach} width={width} />
    </Card>
  );
}

function SetupSteps({ walkthroughId }: { walkthroughId: string }): ReactElement {
  const steps = useAppContext()
    .content.getWalkthroughs()
    .find(({ id }) => id === walkthroughId)?.steps;
  const openContent = useOpenContent();
  if (!steps) throw new Error(`Unknown setupWalkthroughId "${walkthroughId}"`);
  return (
    <>
      <SectionTitle title="Flight-management setup" />
      <ListCard>
        {steps.map(({ id, title, task }, index) => (
          <ListRow
            key={id}
            title={title}
            description={task}
            thumbnail={<NumberBadge number={index + 1} />}
            onPress={() => openContent({ kind: 'walkthrough', id: walkthroughId, itemId: id })}
          />
        ))}
      </ListCard>
    </>
  );
}

function PreparationSections({ approach }: { approach: Approach }): ReactElement {
  // The sections below the first screen mount in a background render.
  const isFullyMounted = useDeferredValue(true, false);
  return (
    <>
      <MinimumsTable approach={approach} />
      {approach.category === 'precision' && <LiveViewLink approachId={approach.id} />}
      {isFullyMounted && (
        <>
          <SectionTitle title="How it works" />
          <View style={{ gap: SPACING.md }}>
            {approach.description.map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </View>
          {approach.setupWalkthroughId && <SetupSteps walkthroughId={approach.setupWalkthroughId} />}
          <TextList
            title="Required equipment"
            icon="check"
            items={approach.equipment.map((text) => ({ text }))}
          />
        </>
      )}
    </>
  );
}

export function ApproachScreen({ route: { params } }: ScreenProps<'Approach'>): ReactElement {
  const rawApproach = useAppContext()
    .content.getApproaches()
    .find(({ id }) => id === params.approachId);
  if (!rawApproach) throw new Error(`Unknown approachId "${params.approachId}"`);
  const approach = useResolvedContent(rawApproach);
  const [tab, setTab] = useState<(typeof TAB_OPTIONS)[number]['value']>('prepare');
  const bookmarkButton = (
    <BookmarkButton
      contentRef={{ kind: 'approach', id: approach.id, itemId: null }}
      contentTitle={approach.title}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={approach.title}
          breadcrumb={CATEGORY_TITLES[approach.category]}
          actions={bookmarkButton}
        />
      }
    >
      <ScreenScrollView>
        <DrawingCard approach={approach} />
        <SegmentedControl label="Section" options={TAB_OPTIONS} value={tab} onChange={setTab} />
        {tab === 'prepare' ? (
          <PreparationSections approach={approach} />
        ) : (
          <FlyingSections approach={approach} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
