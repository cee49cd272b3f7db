import type { ReactElement } from 'react';

import { LimitTableView } from './LimitTableView';
import { BookmarkButton } from '../../components/BookmarkButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { AIRCRAFT_VARIANTS, VARIANT_LABELS } from '../../domain/content/aircraftVariant';
import type { ScreenProps } from '../../navigation/routes';
import { useAppContext, useSetting } from '../../state/hooks';
import { BottomBar } from '../../ui/BottomBar';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useTheme } from '../../ui/theme';

const VARIANT_OPTIONS = AIRCRAFT_VARIANTS.map((value) => ({ value, label: VARIANT_LABELS[value].name }));
/** "A320neo" is as wide as a segment of the narrowest phone. */
const NARROW_VARIANT_OPTIONS = VARIANT_OPTIONS.map((option) =>
  option.value === 'a320neo' ? { ...option, label: 'neo', accessibilityLabel: option.label } : option,
);

export function LimitTableScreen({ route: { params } }: ScreenProps<'LimitTable'>): ReactElement {
  const { content, actions } = useAppContext();
  const variant = useSetting('limitVariant');
  const { isNarrow } = useTheme();
  const topic = content.getLimitTopics().find(({ id }) => id === params.topicId);
  if (!topic) throw new Error(`Unknown topicId "${params.topicId}"`);

  const bookmarkButton = (
    <BookmarkButton contentRef={{ kind: 'limit', id: topic.id, itemId: null }} contentTitle={topic.title} />
  );
  const footer = (
    <BottomBar>
      <SegmentedControl
        label="Aircraft"
        options={isNarrow ? NARROW_VARIANT_OPTIONS : VARIANT_OPTIONS}
        value={variant}
        onChange={(limitVariant) => actions.updateSettings({ limitVariant })}
      />
    </BottomBar>
  );
  return (
    <Screen
      header={<ScreenHeader title={topic.title} breadcrumb="Limits" actions={bookmarkButton} />}
      footer={footer}
    >
      <LimitTableView topic={topic} variant={variant} highlightedLimitId={params.limitId} />
    </Screen>
  );
}
