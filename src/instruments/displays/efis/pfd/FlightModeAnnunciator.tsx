import type { ReactElement } from 'react';

import type { FlightModes, Minimum, ThrustMode } from './pfdProps';
import { createRectPath } from '../../../paths';
import type { DisplayColor } from '../../displayDrawing';
import { Shape } from '../drawing/Shape';
import { TextRun, type TextSpan } from '../drawing/TextRun';

interface FlightModeAnnunciatorProps {
  modes: FlightModes;
  minimum?: Minimum;
  isFlightDirectorOn: boolean;
}

const COLUMNS = {
  thrust: { left: 0, right: 125 },
  vertical: { left: 125, right: 250 },
  lateral: { left: 250, right: 380 },
  approach: { left: 380, right: 506 },
  engagement: { left: 506, right: 600 },
};
const DIVIDERS = Object.values(COLUMNS)
  .slice(1)
  .map(({ left }) => `M${left} 6V88`);
const TEXT_SIZE = 20;
const LINE_HEIGHT = 27;

type Column = keyof typeof COLUMNS;
/** A column's lines from the top. An empty line has no spans. */
type Lines = TextSpan[][];

function createLine(text: string | undefined, color: DisplayColor, size = TEXT_SIZE): TextSpan[] {
  return text ? [{ text, color, size }] : [];
}

function getThrustLines(thrustMode: ThrustMode | undefined): Lines {
  if (typeof thrustMode === 'object') {
    const temperature = createLine(`+${thrustMode.flexTemperatureCelsius}`, 'cyan');
    return [createLine('MAN', 'white'), [...createLine('FLX ', 'white'), ...temperature]];
  }
  if (thrustMode?.startsWith('MAN')) return thrustMode.split(' ').map((word) => createLine(word, 'white'));
  return [createLine(thrustMode, 'green')];
}

function getApproachLines({ approachCapability }: FlightModes, minimum: Minimum | undefined): Lines {
  const [category, redundancy] = approachCapability?.split(' ') ?? [];
  const minimumLine = minimum
    ? [...createLine(`${minimum.reference} `, 'white', 17), ...createLine(String(minimum.valueFt), 'cyan')]
    : [];
  return [createLine(category, 'white'), createLine(redundancy, 'white'), minimumLine];
}

function createBoxPath(column: Column, lineCount: number): string {
  const { left, right } = COLUMNS[column];
  return createRectPath({ x: left + 6, y: 9, width: right - left - 12, height: lineCount * LINE_HEIGHT });
}

function ColumnText({ column, lines }: { column: Column; lines: Lines }): ReactElement {
  const { left, right } = COLUMNS[column];
  return (
    <>
      {lines.map((spans, index) => (
        <TextRun
          key={index}
          spans={spans}
          x={(left + right) / 2}
          y={30 + index * LINE_HEIGHT}
          anchor="middle"
        />
      ))}
    </>
  );
}

export function FlightModeAnnunciator({
  modes,
  minimum,
  isFlightDirectorOn,
}: FlightModeAnnunciatorProps): ReactElement {
  const thrustLines = getThrustLines(modes.thrustMode);
  const isManualThrust = thrustLines.length === 2;
  const changeBoxes = (modes.changedColumns ?? [])
    .filter((column) => column !== 'thrust' || !isManualThrust)
    .map((column) => createBoxPath(column, 1));
  const engagementLines = [
    createLine(modes.autopilot, 'white'),
    createLine(isFlightDirectorOn ? '1 FD 2' : undefined, 'white'),
    createLine(modes.autothrust && 'A/THR', modes.autothrust === 'armed' ? 'cyan' : 'white'),
  ];

  return (
    <>
      <Shape path={DIVIDERS} stroke="grey" />
      <Shape
        path={[...changeBoxes, isManualThrust ? createBoxPath('thrust', 2) : '']}
        stroke="white"
        strokeWidth={2}
      />
      <ColumnText column="thrust" lines={thrustLines} />
      <ColumnText
        column="vertical"
        lines={[createLine(modes.verticalMode, 'green'), createLine(modes.armedVerticalMode, 'cyan')]}
      />
      <ColumnText
        column="lateral"
        lines={[createLine(modes.lateralMode, 'green'), createLine(modes.armedLateralMode, 'cyan')]}
      />
      <ColumnText column="approach" lines={getApproachLines(modes, minimum)} />
      <ColumnText column="engagement" lines={engagementLines} />
    </>
  );
}
