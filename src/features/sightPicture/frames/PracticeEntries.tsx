import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFocusedUserData } from '../../../components/useFocusedUserData';
import { getLatestResults } from '../../../domain/practice/practiceResult';
import { DRILL_QUESTION_COUNT, DRILL_REF, formatDrillScore } from '../../../domain/sightPicture/drill';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Icon, type IconName } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { createStylesHook, useTheme } from '../../../ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

interface EntryProps {
  icon: IconName;
  title: string;
  description: string;
  /** Replaces the title and the description in a short window. */
  caption: string;
  route: 'SightLive' | 'SightDrill';
}

function Entry({ icon, title, description, caption, route }: EntryProps): ReactElement {
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { isShort } = useTheme();
  const label = `${title}, ${description}`;
  const openRoute = (): void => navigation.navigate(route);
  if (isShort)
    return <IconButton icon={icon} label={label} caption={caption} color="accent" onPress={openRoute} />;
  return (
    <Touchable aria-label={label} onPress={openRoute} style={styles.entry}>
      <Icon name={icon} color="accent" />
      <View style={layout.shrink}>
        <Text variant="control">{title}</Text>
        <Text variant="footnote" color="textSecondary">
          {description}
        </Text>
      </View>
    </Touchable>
  );
}

/** In a short window the entries are small enough for the header. */
export function PracticeEntries(): ReactElement {
  const lastResult = getLatestResults(Object.values(useFocusedUserData('practiceResults'))).get(DRILL_REF.id);
  const drillDescription = lastResult
    ? `Last: ${formatDrillScore(lastResult)}`
    : `Judge ${DRILL_QUESTION_COUNT} frames`;
  return (
    <View style={layout.row}>
      <Entry
        icon="plane-landing"
        title="Live view"
        description="Any weather"
        caption="Live"
        route="SightLive"
      />
      <Entry icon="target" title="Drill" description={drillDescription} caption="Drill" route="SightDrill" />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isNarrow }) => ({
  entry: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: isNarrow ? SPACING.sm : SPACING.md,
    paddingHorizontal: isNarrow ? SPACING.sm : SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
