import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Verdict } from './calculator';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';

const STATUS_STYLES = {
  neutral: { icon: undefined, color: 'accent' },
  within: { icon: 'circle-check', color: 'success' },
  exceeded: { icon: 'triangle-alert', color: 'warning' },
  invalid: { icon: 'pencil', color: 'textSecondary' },
} as const;

interface VerdictSummaryProps {
  verdict: Verdict;
  /** Limits the height, to leave room for a field above the keyboard. */
  isCompact?: boolean;
  /** Shown after the title. */
  accessory?: ReactNode;
}

export function VerdictSummary({ verdict, isCompact, accessory }: VerdictSummaryProps): ReactElement {
  const { icon, color } = STATUS_STYLES[verdict.status];
  return (
    <View accessible style={{ gap: 2 }}>
      <View style={layout.row}>
        {icon && <Icon name={icon} size={20} color={color} />}
        <Text variant={isCompact ? 'button' : 'heading'} color={color} style={layout.fill}>
          {verdict.title}
        </Text>
        {accessory}
      </View>
      <Text variant="caption" color="textSecondary" numberOfLines={isCompact ? 2 : undefined}>
        {verdict.detail}
      </Text>
    </View>
  );
}
