import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from './theme';
import { RADIUS, SPACING } from './tokens';

export const useCardStyles = createStylesHook(({ colors }) => ({
  card: { backgroundColor: colors.surface, borderRadius: RADIUS.lg, padding: SPACING.lg, gap: SPACING.md },
  list: { backgroundColor: colors.surface, borderRadius: RADIUS.lg },
  separator: { height: 1, marginLeft: SPACING.lg, backgroundColor: colors.border },
}));

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useCardStyles().card, style]} {...props} />;
}

/** A card of full-width rows with a separator between them. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useCardStyles();
  return (
    <View style={styles.list}>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <View style={styles.separator} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
