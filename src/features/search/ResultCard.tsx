import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { Icon, type IconName } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Readout } from '../../ui/Readout';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface ResultCardProps {
  kindLabel: { icon: IconName; label: string };
  title: string;
  /** Like `figure` and `summary`, it is left out when empty. */
  parentTitle: string;
  figure?: string;
  summary: string;
  onPress: () => void;
  /** A second control, at the right edge. */
  action?: ReactNode;
}

export function ResultCard(props: ResultCardProps): ReactElement {
  const { kindLabel, title, parentTitle, figure, summary, onPress, action } = props;
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Touchable
        aria-label={[title, figure, kindLabel.label, parentTitle].filter(Boolean).join(', ')}
        accessibilityHint={summary || undefined}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={styles.target}
      >
        <View style={layout.row}>
          <Icon name={kindLabel.icon} size={16} color="accent" />
          <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.origin}>
            {parentTitle ? `${kindLabel.label} · ${parentTitle}` : kindLabel.label}
          </Text>
        </View>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          {figure ? <Readout text={figure} color="accent" style={styles.figure} /> : null}
        </View>
        {summary ? (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {summary}
          </Text>
        ) : null}
      </Touchable>
      {action}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isNarrow }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  target: { flex: 1, gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  origin: { flexShrink: 1, letterSpacing: 0.3 },
  titleLine: isNarrow ? {} : { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  title: { flexShrink: 1 },
  figure: isNarrow ? {} : { maxWidth: '55%', flexShrink: 0, textAlign: 'right' },
}));
