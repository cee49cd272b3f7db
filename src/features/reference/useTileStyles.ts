import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

const SCHEMATIC_PICTURE_WIDTH = 114;

export const useTileStyles = createStylesHook(({ colors, isNarrow, isLandscape }) => {
  const gridBasis = isLandscape ? '30%' : '40%';
  const tile = {
    flexGrow: 1,
    flexBasis: isNarrow ? '100%' : gridBasis,
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  } as const;
  const rowTile = { ...tile, flexDirection: 'row', alignItems: 'center' } as const;
  const isSchematicStacked = isNarrow || isLandscape;
  return {
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    topicTile: { ...rowTile, minHeight: 68, paddingRight: SPACING.xs },
    schematicTile: isSchematicStacked ? tile : { ...rowTile, flexBasis: '100%', gap: SPACING.lg },
    schematicPicture: {
      borderRadius: RADIUS.sm,
      width: isSchematicStacked ? '100%' : SCHEMATIC_PICTURE_WIDTH,
    },
    calculatorTile: tile,
    calculatorPicture: { borderRadius: RADIUS.sm },
    title: { letterSpacing: -0.3 },
  };
});
