import { useId, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { MARKER_RADIUS, type LabelElement, type MarkerElement, type ShapeElement } from './elements';
import { layOutDrawing } from './layOutDrawing';
import type { PlacedLabel } from './placeLabels';
import type { Approach } from '../../domain/content/approach';
import { useTheme } from '../../ui/theme';
import { FONTS, type ColorToken } from '../../ui/tokens';
import { CAP_HEIGHT } from '../panels/text';

const MARKER_FONT_SIZE = 11;
const BEAM_ALPHA_HEX = '2B';
const TEXT_ANCHORS = { [-1]: 'end', 0: 'middle', 1: 'start' } as const;
const LABEL_STYLES: Record<LabelElement['role'], { fontFamily: string; color: ColorToken }> = {
  point: { fontFamily: FONTS.semibold, color: 'text' },
  minimum: { fontFamily: FONTS.bold, color: 'text' },
  note: { fontFamily: FONTS.regular, color: 'textSecondary' },
  mode: { fontFamily: FONTS.semibold, color: 'success' },
};

interface ApproachDrawingProps {
  approach: Approach;
  /** At least 256. The height follows from it. */
  width: number;
}

function Shape({ path, fill, stroke, fadeId }: ShapeElement & { fadeId: string }): ReactElement {
  const { colors } = useTheme();
  const paints = { ...colors, beam: colors.accent + BEAM_ALPHA_HEX, fade: `url(#${fadeId})` };
  return (
    <Path
      d={path}
      fill={fill ? paints[fill] : 'none'}
      stroke={stroke && colors[stroke.color]}
      strokeWidth={stroke?.width}
      strokeDasharray={stroke?.dashes}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function Marker({ center, number }: MarkerElement): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Circle
        cx={center.x}
        cy={center.y}
        r={MARKER_RADIUS}
        fill={colors.accent}
        stroke={colors.surface}
        strokeWidth={1.5}
      />
      <Text
        x={center.x}
        y={center.y + (CAP_HEIGHT * MARKER_FONT_SIZE) / 2}
        textAnchor="middle"
        fontFamily={FONTS.bold}
        fontSize={MARKER_FONT_SIZE}
        fill={colors.onFill}
      >
        {String(number)}
      </Text>
    </>
  );
}

function Label({ text, role, rect, side, fontSize }: PlacedLabel & { fontSize: number }): ReactElement {
  const { colors } = useTheme();
  const { fontFamily, color } = LABEL_STYLES[role];
  return (
    <Text
      x={rect.x + ((1 - side) * rect.width) / 2}
      y={rect.y + (rect.height + CAP_HEIGHT * fontSize) / 2}
      textAnchor={TEXT_ANCHORS[side]}
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={colors[color]}
    >
      {text}
    </Text>
  );
}

/** Its colours assume a `surface` background. */
export function ApproachDrawing({ approach: { drawing }, width }: ApproachDrawingProps): ReactElement {
  const { colors } = useTheme();
  const fadeId = useId();
  const { height, elements, labels, fontSize } = useMemo(
    () => layOutDrawing(drawing, width),
    [drawing, width],
  );
  const shapes = elements.filter((element) => element.type === 'shape');
  const markers = elements.filter((element) => element.type === 'marker');

  return (
    <View accessible role="img" aria-label={drawing.alternativeText}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={fadeId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.16} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        {shapes.map((shape, index) => (
          <Shape key={index} {...shape} fadeId={fadeId} />
        ))}
        {markers.map((marker) => (
          <Marker key={marker.number} {...marker} />
        ))}
        {labels.map((label, index) => (
          <Label key={index} {...label} fontSize={fontSize} />
        ))}
      </Svg>
    </View>
  );
}
