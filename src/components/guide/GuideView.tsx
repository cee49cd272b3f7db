import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalloutList, type GuideCallout } from './CalloutList';
import type { ContentRef } from '../../domain/content/contentRef';
import { layOutCallouts } from '../../domain/geometry/calloutLayout';
import { findNearestRectIndex, type Point, type Rect } from '../../domain/geometry/rect';
import { CalloutMarkers } from '../../instruments/viewer/CalloutMarkers';
import type { DrawingRenderer } from '../../instruments/viewer/DrawingFrame';
import { ZoomableDrawing } from '../../instruments/viewer/ZoomableDrawing';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SplitView } from '../../ui/SplitView';
import { StepperButtons } from '../../ui/StepperButtons';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { BookmarkButton } from '../BookmarkButton';
import { GlossaryText } from '../glossary/GlossaryText';
import { ScreenHeader } from '../ScreenHeader';

const TAP_TOLERANCE_PX = 22;

interface GuideViewProps {
  contentRef: ContentRef;
  title: string;
  /** The text alternative of the drawing. */
  drawingLabel: string;
  /** Like `callouts` and `renderOverview`, it must keep its identity between renders. */
  drawingRect: Rect;
  callouts: GuideCallout[];
  maxScale: number;
  render: DrawingRenderer;
  renderOverview: DrawingRenderer;
  /** The part of the drawing to show when Previous or Next selects `target`. By default, all of it. */
  getFocusRect?: (target: Rect) => Rect | undefined;
  toolbar?: ReactNode;
  /** Shown while no callout is selected. */
  intro: ReactNode;
  /** Replaces the selected callout's plain text. */
  renderDetails?: (calloutId: string) => ReactNode;
}

/** A drawing with numbered callouts. `contentRef.itemId` is the callout that is selected at first. */
export function GuideView(props: GuideViewProps): ReactElement {
  const { contentRef, title, drawingRect, callouts, render, getFocusRect, renderDetails } = props;
  const targets = useMemo(() => callouts.map((callout) => callout.target), [callouts]);
  const calloutLayout = useMemo(() => layOutCallouts(drawingRect, targets), [drawingRect, targets]);
  const [selectedId, setSelectedId] = useState(contentRef.itemId);
  const selectedIndex = callouts.findIndex(({ id }) => id === selectedId);
  const selectedCallout = callouts[selectedIndex];
  const [focusRect, setFocusRect] = useState(selectedCallout && getFocusRect?.(selectedCallout.target));
  const [isListView, setIsListView] = useState(false);
  useAnnouncement(selectedCallout && `${selectedCallout.title}. ${selectedCallout.text}`);

  /** An index outside the callouts returns to the introduction. */
  function showCallout(index: number): void {
    const callout = callouts[index];
    setSelectedId(callout?.id ?? null);
    setFocusRect((callout && getFocusRect?.(callout.target)) ?? { ...calloutLayout.bounds });
    setIsListView(false);
  }

  function handleTap(point: Point, scale: number): void {
    const markerRects = calloutLayout.markerCenters.map((center) => ({ ...center, width: 0, height: 0 }));
    const tolerance = Math.max(TAP_TOLERANCE_PX / scale, calloutLayout.markerRadius);
    const index = findNearestRectIndex([...targets, ...markerRects], point, tolerance);
    setSelectedId(callouts[index % callouts.length]?.id ?? null);
  }

  const headerActions = (
    <>
      <IconButton
        icon={isListView ? 'image' : 'list'}
        label={isListView ? 'Picture view' : 'List view'}
        onPress={() => setIsListView(!isListView)}
      />
      <BookmarkButton contentRef={{ ...contentRef, itemId: null }} contentTitle={title} />
    </>
  );
  const drawing = (
    <ZoomableDrawing
      label={props.drawingLabel}
      bounds={calloutLayout.bounds}
      focusRect={focusRect}
      maxScale={props.maxScale}
      renderOverview={props.renderOverview}
      onTap={handleTap}
      render={(visibleRect, scale) => (
        <>
          {render(visibleRect, scale)}
          <CalloutMarkers
            calloutLayout={calloutLayout}
            targets={targets}
            selectedIndex={selectedIndex}
            scale={scale}
          />
        </>
      )}
    />
  );
  const lastLabel = selectedIndex === callouts.length - 1 ? 'Overview' : 'Next';
  const stepper = (
    <StepperButtons
      nextLabel={selectedCallout ? lastLabel : 'Start the tour'}
      onPrevious={selectedCallout && (() => showCallout(selectedIndex - 1))}
      onNext={() => showCallout(selectedIndex + 1)}
    />
  );

  return (
    <Screen header={<ScreenHeader title={title} isCompact actions={headerActions} />}>
      {isListView ? (
        <>
          {props.toolbar}
          <CalloutList callouts={callouts} onSelect={showCallout} />
        </>
      ) : (
        <SplitView
          toolbar={props.toolbar}
          drawing={drawing}
          drawingSize={drawingRect.width > 2 * drawingRect.height ? 'small' : 'medium'}
          textKey={selectedCallout?.id ?? ''}
          actions={stepper}
        >
          {selectedCallout ? (
            <>
              <View style={styles.heading}>
                <Text variant="label" color="accent">{`${selectedIndex + 1} OF ${callouts.length}`}</Text>
                <Text variant="title" role="heading">
                  {selectedCallout.title}
                </Text>
              </View>
              {renderDetails ? (
                renderDetails(selectedCallout.id)
              ) : (
                <GlossaryText>{selectedCallout.text}</GlossaryText>
              )}
            </>
          ) : (
            <>
              {props.intro}
              <Text variant="caption" color="textSecondary">
                Tap a number or the part itself. Pinch to zoom.
              </Text>
            </>
          )}
        </SplitView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: -SPACING.xs } });
