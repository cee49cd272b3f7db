import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

import { CorrectionCard } from './CorrectionCard';
import { AidToggles } from './frames/AidToggles';
import { FrameFacts } from './frames/FrameFacts';
import { PathSummary } from './frames/PathSummary';
import { PositionTabs } from './frames/PositionTabs';
import { PracticeEntries } from './frames/PracticeEntries';
import { SightLayout } from './SightLayout';
import { BookmarkButton } from '../../components/BookmarkButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SightFramePicture } from '../../components/sight/SightFramePicture';
import { SIGHT_VARIANT_LABELS, SIGHT_VARIANTS } from '../../domain/content/sightPosition';
import type { Size } from '../../domain/geometry/rect';
import { SIGHT_AIDS, type SightAid } from '../../instruments/sight/sightAids';
import type { ScreenProps } from '../../navigation/routes';
import { useAppContext, useResolvedContent } from '../../state/hooks';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useChangeAnnouncement } from '../../ui/useChangeAnnouncement';

const VARIANT_OPTIONS = SIGHT_VARIANTS.map((value) => ({ value, label: SIGHT_VARIANT_LABELS[value] }));
const PAGE_GAP = SPACING.sm;

export function SightPictureScreen({ route: { params } }: ScreenProps<'SightPicture'>): ReactElement {
  const positions = useResolvedContent(useAppContext().content.getSightPositions());
  const { isShort } = useTheme();
  const carousel = useRef<CarouselRef>(null);
  const [positionIndex, setPositionIndex] = useState(
    Math.max(
      0,
      positions.findIndex(({ id }) => id === params?.positionId),
    ),
  );
  const [variant, setVariant] = useState(SIGHT_VARIANTS.find((id) => id === params?.variant) ?? 'on-profile');
  const [aids, setAids] = useState<readonly SightAid[]>(SIGHT_AIDS);
  const position = positions[positionIndex];
  const frame = position?.frames.find(({ id }) => id === variant);
  if (!position || !frame) throw new Error(`No "${variant}" frame at positionIndex ${positionIndex}`);
  useChangeAnnouncement(`${position.title}: ${frame.title}`);

  function showPosition(index: number): void {
    setPositionIndex(index);
    carousel.current?.scrollTo({ index, animated: false });
  }

  const renderCarousel = ({ width, height }: Size): ReactElement => (
    <Carousel
      key={width}
      ref={carousel}
      testID="sight-carousel"
      data={positions}
      defaultIndex={positionIndex}
      loop={false}
      itemSize={width + PAGE_GAP}
      renderWindowSize={3}
      style={{ width: width + PAGE_GAP, height, marginLeft: -PAGE_GAP / 2 }}
      onSnapToItem={setPositionIndex}
      renderItem={({ item, index }) => (
        <View aria-hidden={index !== positionIndex} style={{ paddingHorizontal: PAGE_GAP / 2 }}>
          <SightFramePicture positionId={item.id} variant={variant} aids={aids} />
        </View>
      )}
    />
  );
  const headerActions = (
    <>
      {isShort && <PracticeEntries />}
      <BookmarkButton
        contentRef={{ kind: 'sight', id: position.id, itemId: null }}
        contentTitle={position.title}
      />
    </>
  );

  const aidToggles = <AidToggles aids={aids} onChange={setAids} />;
  const pathSummary = <PathSummary positionId={position.id} variant={variant} />;

  // A short window has room for little but the correction, so everything else follows it.
  return (
    <SightLayout
      header={<ScreenHeader title="Sight picture" isCompact actions={headerActions} />}
      renderPicture={renderCarousel}
      toolbar={<PositionTabs positions={positions} selectedIndex={positionIndex} onSelect={showPosition} />}
      actions={
        <>
          {!isShort && <PracticeEntries />}
          <SegmentedControl label="Path" options={VARIANT_OPTIONS} value={variant} onChange={setVariant} />
        </>
      }
    >
      {!isShort && aidToggles}
      <CorrectionCard frame={frame}>{!isShort && pathSummary}</CorrectionCard>
      {isShort && aidToggles}
      <FrameFacts position={position} variant={variant}>
        {isShort && pathSummary}
      </FrameFacts>
    </SightLayout>
  );
}
