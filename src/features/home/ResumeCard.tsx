import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FlightProfile } from './FlightProfile';
import { getResumeTarget } from './getResumeTarget';
import { useFocusedUserData } from '../../components/useFocusedUserData';
import { useNewFlight } from '../../components/useNewFlight';
import { useOpenProcedure } from '../../components/useOpenProcedure';
import { findPhaseIndex } from '../../domain/content/manifest';
import { useAppContext } from '../../state/hooks';
import { useCardStyles } from '../../ui/Card';
import { IconBadge } from '../../ui/IconBadge';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export function ResumeCard(): ReactElement {
  const cardStyles = useCardStyles();
  const { content } = useAppContext();
  const runs = useFocusedUserData('runs');
  const settings = useFocusedUserData('settings');
  const openProcedure = useOpenProcedure();
  const { requestNewFlight, newFlightDialog } = useNewFlight();

  const { eyebrow, title, detail, procedureId } = getResumeTarget(content, { runs, settings });
  // The stored status, which loads no checklist at launch.
  const completionFlags = content.phases.map(({ checklistId }) => runs[checklistId]?.status === 'complete');
  const color = procedureId ? 'accent' : 'success';

  return (
    <>
      <Touchable
        aria-label={`${eyebrow}: ${title}, ${detail}`}
        accessibilityHint={`${completionFlags.filter(Boolean).length} of ${completionFlags.length} phases complete`}
        onPress={() => (procedureId ? openProcedure(procedureId) : requestNewFlight())}
        style={cardStyles.card}
      >
        <View style={styles.summary}>
          <View style={styles.texts}>
            <Text variant="label" color={color}>
              {eyebrow}
            </Text>
            <Text variant="title">{title}</Text>
            <Text variant="caption" color="textSecondary" numberOfLines={3}>
              {detail}
            </Text>
          </View>
          <IconBadge
            icon={procedureId ? 'arrow-right' : 'plane-takeoff'}
            color="onFill"
            fill={color}
            size={48}
            isRound
          />
        </View>
        <FlightProfile
          completionFlags={completionFlags}
          currentIndex={procedureId ? findPhaseIndex(content.phases, procedureId) : -1}
        />
      </Touchable>
      {newFlightDialog}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
