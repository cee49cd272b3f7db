import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { SPACING } from './tokens';
import { useAnnouncement } from './useAnnouncement';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, style, children }: FieldProps): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={[{ gap: SPACING.sm }, style]}>
      <Text variant="bodyStrong">{label}</Text>
      {children}
      {error ? (
        <Text variant="caption" color="warning" role="alert">
          {error}
        </Text>
      ) : (
        hint && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
