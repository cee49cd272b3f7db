import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
  CALCULATOR_PICTURES,
  SCHEMATIC_PICTURES,
  TOOL_PICTURE_SIZE,
  type PictureLayer,
} from './toolPictures';
import { useTileStyles } from './useTileStyles';
import { useOpenContent } from '../../components/useOpenContent';
import { CALCULATORS, SCHEMATICS, type Tool } from '../../domain/content/tool';
import { DISPLAY_COLORS } from '../../instruments/displays/displayDrawing';
import { layout } from '../../ui/layout';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const PICTURE_HEIGHT = 76;

interface ToolTileProps<Color extends string> {
  kind: 'schematic' | 'calculator';
  tool: Tool;
  layers: PictureLayer<Color>[];
  palette: Record<Color | 'background', string>;
}

function ToolTile<Color extends string>({
  kind,
  tool: { id, title, summary },
  layers,
  palette,
}: ToolTileProps<Color>): ReactElement {
  const styles = useTileStyles();
  const openContent = useOpenContent();
  return (
    <Touchable
      aria-label={`${title}, ${summary}`}
      onPress={() => openContent({ kind, id, itemId: null })}
      style={styles[`${kind}Tile`]}
    >
      <View style={[styles[`${kind}Picture`], { backgroundColor: palette.background }]}>
        <Svg
          width="100%"
          height={PICTURE_HEIGHT}
          viewBox={`0 0 ${TOOL_PICTURE_SIZE.width} ${TOOL_PICTURE_SIZE.height}`}
        >
          {layers.map(({ path, stroke, fill }, index) => (
            <Path
              key={index}
              d={path}
              stroke={stroke && palette[stroke]}
              fill={fill ? palette[fill] : 'none'}
              strokeWidth={1.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
      <View style={layout.shrink}>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {summary}
        </Text>
      </View>
    </Touchable>
  );
}

export function ToolTiles(): ReactElement {
  const { grid } = useTileStyles();
  const { colors } = useTheme();
  return (
    <>
      <SectionTitle title="Interactive schematics" />
      <View style={grid}>
        {SCHEMATICS.map((tool) => (
          <ToolTile
            key={tool.id}
            kind="schematic"
            tool={tool}
            layers={SCHEMATIC_PICTURES[tool.id]}
            palette={DISPLAY_COLORS}
          />
        ))}
      </View>
      <SectionTitle title="Calculators · illustrative" />
      <View style={grid}>
        {CALCULATORS.map((tool) => (
          <ToolTile
            key={tool.id}
            kind="calculator"
            tool={tool}
            layers={CALCULATOR_PICTURES[tool.id]}
            palette={colors}
          />
        ))}
      </View>
    </>
  );
}
