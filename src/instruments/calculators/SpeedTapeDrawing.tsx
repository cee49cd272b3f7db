import { Fragment, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { createAxis, getAxisFraction } from './axis';
import type { ApproachSpeeds } from '../../domain/calculators/approachSpeeds';
import type { Size } from '../../domain/geometry/rect';
import { ChartLabel, ChartPath } from '../charts/marks';
import { DISPLAY_COLORS, type DisplayColor } from '../displays/displayDrawing';
import { DisplayText } from '../displays/DisplayText';
import { Stroke } from '../displays/ecam/indicators/Stroke';
import { createCirclePath, createLinePath, createRectPath } from '../paths';

const SPEED_AXIS = createAxis(100, 250, 15);
const PANEL_WIDTH = 96;
const TAPE_RIGHT = 62;
const TAPE_MARGIN = 10;
const LABEL_X = PANEL_WIDTH + 34;
const MAX_WIDTH = 340;

function TapeLetter({ text, y }: { text: string; y: number }): ReactElement {
  return (
    <>
      <Stroke path={`M${TAPE_RIGHT} ${y}h9`} color="green" width={2} />
      <DisplayText text={text} x={TAPE_RIGHT + 20} y={y + 4.5} size={12} color="green" />
    </>
  );
}

/** The symbols of the PFD's speed scale, all at once, each led to its name and figure. */
export function SpeedTapeDrawing({ speeds, size }: { speeds: ApproachSpeeds; size: Size }): ReactElement {
  const { height } = size;
  const width = Math.min(size.width, MAX_WIDTH);
  const getY = (speedKt: number): number =>
    height - TAPE_MARGIN - (height - 2 * TAPE_MARGIN) * getAxisFraction(SPEED_AXIS, speedKt);
  const marks = [
    { name: 'Green dot', speedKt: speeds.greenDotKt },
    { name: 'S', speedKt: speeds.slatRetractionKt },
    { name: `VFE ${speeds.configuration === 'FULL' ? 'FULL' : 'CONF 3'}`, speedKt: speeds.vfeKt },
    { name: 'F', speedKt: speeds.flapRetractionKt },
    { name: 'VAPP', speedKt: speeds.vappKt },
    { name: 'VLS', speedKt: speeds.vlsKt },
  ].sort((first, second) => second.speedKt - first.speedKt);
  const symbols: [DisplayColor, string][] = [
    ['white', SPEED_AXIS.ticks.map((tick) => `M${TAPE_RIGHT - 7} ${getY(tick)}h7`).join('')],
    ['amber', `M${TAPE_RIGHT} ${getY(speeds.vlsKt)}h6V${getY(SPEED_AXIS.min)}`],
    ['red', `M${TAPE_RIGHT} ${getY(speeds.vfeKt)}h12`],
    ['green', createCirclePath({ x: TAPE_RIGHT + 5, y: getY(speeds.greenDotKt) }, 4)],
    ['magenta', `M${TAPE_RIGHT} ${getY(speeds.vappKt)}l15 -5.5v11z`],
  ];

  return (
    <G transform={`translate(${(size.width - width) / 2} 0)`}>
      <Path
        d={createRectPath({ x: 0, y: 0, width: PANEL_WIDTH, height }, 10)}
        fill={DISPLAY_COLORS.background}
      />
      <Path
        d={createRectPath({
          x: 10,
          y: TAPE_MARGIN,
          width: TAPE_RIGHT - 10,
          height: height - 2 * TAPE_MARGIN,
        })}
        fill={DISPLAY_COLORS.grey}
      />
      {SPEED_AXIS.ticks
        .filter((tick) => tick % 20 === 0 && tick > SPEED_AXIS.min)
        .map((tick) => (
          <DisplayText
            key={tick}
            text={String(tick)}
            x={TAPE_RIGHT - 12}
            y={getY(tick) + 5}
            size={14}
            color="white"
            anchor="end"
          />
        ))}
      {symbols.map(([color, path]) => (
        <Stroke key={color} path={path} color={color} width={2} />
      ))}
      <TapeLetter text="S" y={getY(speeds.slatRetractionKt)} />
      <TapeLetter text="F" y={getY(speeds.flapRetractionKt)} />
      {marks.map(({ name, speedKt }, index) => {
        const y = (height * (index + 0.5)) / marks.length;
        const color = name === 'VAPP' ? 'accent' : 'text';
        const leader = [
          { x: PANEL_WIDTH, y: getY(speedKt) },
          { x: PANEL_WIDTH + 4, y: getY(speedKt) },
          { x: LABEL_X - 12, y },
          { x: LABEL_X - 6, y },
        ];
        return (
          <Fragment key={name}>
            <ChartPath path={createLinePath(leader)} stroke={name === 'VAPP' ? 'accent' : 'outline'} />
            <ChartLabel x={LABEL_X} y={y} text={name} anchor="start" color={color} size={14} />
            <ChartLabel
              x={width}
              y={y}
              text={`${speedKt} kt`}
              anchor="end"
              color={color}
              size={16}
              isStrong
            />
          </Fragment>
        );
      })}
    </G>
  );
}
