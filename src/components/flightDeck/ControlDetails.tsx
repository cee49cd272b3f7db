import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findControlUses } from '../../content/procedureControls';
import { getPositionId } from '../../domain/flightDeck/controlPositions';
import type { Control, ControlLight, ControlPositions } from '../../domain/flightDeck/panel';
import { LIT_COLORS, PANEL_COLORS } from '../../instruments/panels/panelColors';
import { useAppContext, useResolvedContent } from '../../state/hooks';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/tokens';
import { GlossaryText } from '../glossary/GlossaryText';
import { useOpenContent } from '../useOpenContent';

interface ControlDetailsProps {
  control: Control;
  /** The positions in which the drawing shows the controls. */
  deckPositions: ControlPositions;
  onPositionsChange: (positions: ControlPositions) => void;
}

function LightRow({ light: { legend, color, meaning } }: { light: ControlLight }): ReactElement {
  return (
    <View accessible style={styles.light}>
      <View style={layout.wrappingRow}>
        <Text variant="label" style={[styles.legend, { color: LIT_COLORS[color] }]}>
          {legend}
        </Text>
        <Text variant="caption" color="textSecondary">
          {color}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {meaning}
      </Text>
    </View>
  );
}

function ControlUses({ controlId }: { controlId: string }): ReactElement | null {
  const { content } = useAppContext();
  const openContent = useOpenContent();
  // The search loads every procedure, so it runs in a background render.
  const isReady = useDeferredValue(true, false);
  const uses = useResolvedContent(
    useMemo(() => (isReady ? findControlUses(content, controlId) : []), [content, controlId, isReady]),
  );
  if (uses.length === 0) return null;
  return (
    <>
      <SectionTitle title="Used in" />
      <ListCard>
        {uses.map(({ contentRef, title, response }) => (
          <ListRow
            key={contentRef.id}
            title={title}
            description={response}
            onPress={() => openContent(contentRef)}
          />
        ))}
      </ListCard>
    </>
  );
}

export function ControlDetails({
  control,
  deckPositions,
  onPositionsChange,
}: ControlDetailsProps): ReactElement {
  const { description, usage, positions, lights, displayId } = useResolvedContent(control);
  const positionId = getPositionId(control, deckPositions);
  const openContent = useOpenContent();
  return (
    <>
      <GlossaryText>{description}</GlossaryText>
      <GlossaryText color="textSecondary">{usage}</GlossaryText>
      {displayId && (
        <ListCard>
          <ListRow
            icon="gauge"
            color="accent"
            title="Read this display"
            onPress={() => openContent({ kind: 'display', id: displayId, itemId: null })}
          />
        </ListCard>
      )}
      {positions.length > 0 && (
        <>
          <SectionTitle title="Positions · tap to try" />
          <ListCard>
            {positions.map(({ id, label, meaning }) => (
              <ListRow
                key={id}
                role="radio"
                aria-checked={id === positionId}
                title={label}
                description={meaning}
                accessory={
                  <Icon
                    name={id === positionId ? 'circle-dot' : 'circle'}
                    color={id === positionId ? 'accent' : 'outline'}
                  />
                }
                onPress={() => onPositionsChange({ ...deckPositions, [control.id]: id })}
              />
            ))}
          </ListCard>
        </>
      )}
      {lights.length > 0 && (
        <>
          <SectionTitle title="Lights" />
          <ListCard>
            {lights.map((light) => (
              <LightRow key={light.legend} light={light} />
            ))}
          </ListCard>
        </>
      )}
      <ControlUses controlId={control.id} />
    </>
  );
}

const styles = StyleSheet.create({
  light: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  legend: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm / 2,
    backgroundColor: PANEL_COLORS.black,
  },
});
