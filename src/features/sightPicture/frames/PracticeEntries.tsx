import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFocusedUserData } from '../../../components/useFocusedUserData';
import { getLatestResults } from '../../../domain/practice/practiceResult';
import { DRILL_QUESTION_COUNT, DRILL_REF, formatDrillScore } from '../../../domain/sightPicture/drill';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Icon, type IconName } from '../../../ui/Icon';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

interface EntryProps {
  icon: IconName;
  title: string;
  description: string;
  route: 'SightLive' | 'SightDrill';
}

function Entry({ icon, title, description, route }: EntryProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={`${title}, ${description}`}
      onPress={() => navigation.navigate(route)}
      style={useStyles().entry}
    >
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

export function PracticeEntries(): ReactElement {
  const lastResult = getLatestResults(Object.values(useFocusedUserData('practiceResults'))).get(DRILL_REF.id);
  const drillDescription = lastResult
    ? `Last: ${formatDrillScore(lastResult)}`
    : `Judge ${DRILL_QUESTION_COUNT} frames`;
  return (
    <View style={layout.row}>
      <Entry icon="plane-landing" title="Live view" description="Any weather" route="SightLive" />
      <Entry icon="target" title="Drill" description={drillDescription} route="SightDrill" />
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
