import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Toggle } from '../../domain/systems/systemModel';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const ROWS = [
  { kind: 'failure', title: 'FAIL' },
  { kind: 'selection', title: 'SET' },
] as const;

export interface ToggleProps<Id extends string> {
  toggles: readonly Toggle<Id>[];
  activeIds: ReadonlySet<Id>;
  onToggle: (id: Id) => void;
}

interface ToggleChipProps<Id extends string> {
  toggle: Toggle<Id>;
  isActive: boolean;
  onToggle: (id: Id) => void;
}

function ToggleChipView<Id extends string>({
  toggle: { id, kind, label },
  isActive,
  onToggle,
}: ToggleChipProps<Id>): ReactElement {
  const styles = useStyles();
  const isFailure = kind === 'failure';
  const activeIcon = isFailure ? 'circle-x' : 'circle-check';
  return (
    <Touchable
      role="switch"
      aria-label={isFailure ? `Fail ${label}` : label}
      aria-checked={isActive}
      onPress={() => onToggle(id)}
      style={styles.target}
    >
      <View style={[styles.chip, isActive && styles[kind]]}>
        <Icon name={isActive ? activeIcon : 'circle'} size={16} color={isActive ? 'onFill' : 'outline'} />
        <Text variant="control" color={isActive ? 'onFill' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const ToggleChip = memo(ToggleChipView) as typeof ToggleChipView;

function ToggleTrayView<Id extends string>({ toggles, activeIds, onToggle }: ToggleProps<Id>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.tray, { paddingBottom: insets.bottom + SPACING.xs }]}>
      {ROWS.map(({ kind, title }) => (
        <View key={kind} style={styles.row}>
          <Text variant="label" color="textSecondary" style={styles.title}>
            {title}
          </Text>
          <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
            {toggles
              .filter((toggle) => toggle.kind === kind)
              .map((toggle) => (
                <ToggleChip
                  key={toggle.id}
                  toggle={toggle}
                  isActive={activeIds.has(toggle.id)}
                  onToggle={onToggle}
                />
              ))}
          </ScrollView>
        </View>
      ))}
    </View>
  );
}

export const ToggleTray = memo(ToggleTrayView) as typeof ToggleTrayView;

const useStyles = createStylesHook(({ colors, typography, isLandscape }) => ({
  tray: {
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderLeftWidth: isLandscape ? 1 : 0,
    borderTopLeftRadius: isLandscape ? RADIUS.lg : 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg },
  title: { minWidth: typography.label.fontSize * 3.2 },
  chips: { gap: SPACING.sm, paddingRight: SPACING.lg },
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceRaised,
  },
  failure: { backgroundColor: colors.warning },
  selection: { backgroundColor: colors.accent },
}));
