import { Fragment, type ReactElement } from 'react';

import { getSpeedY, isOnTape, TAPE_TOP } from './pfdLayout';
import type { SpeedMarks, SpeedProps } from './pfdProps';
import { createCirclePath } from '../../../paths';
import type { DisplayColor } from '../../displayDrawing';
import { DisplayText } from '../../DisplayText';
import { getCenteredBaseline } from '../drawing/readouts';
import { Shape } from '../drawing/Shape';

interface Bug {
  mark: keyof SpeedMarks;
  color: DisplayColor;
  createPath: (y: number) => string;
  letter?: string;
}

const LETTER_SIZE = 21;
const BUGS: Bug[] = [
  { mark: 'v1Kt', color: 'cyan', createPath: (y) => `M62 ${y}h17`, letter: '1' },
  { mark: 'vrKt', color: 'cyan', createPath: (y) => createCirclePath({ x: 78, y }, 5) },
  { mark: 'flapRetractionKt', color: 'green', createPath: (y) => `M62 ${y}h17`, letter: 'F' },
  { mark: 'slatRetractionKt', color: 'green', createPath: (y) => `M62 ${y}h17`, letter: 'S' },
  { mark: 'greenDotKt', color: 'green', createPath: (y) => createCirclePath({ x: 71, y }, 5.5) },
  { mark: 'vfeNextKt', color: 'amber', createPath: (y) => `M59 ${y - 3.5}h14m-14 7h14` },
  { mark: 'overspeedProtectionKt', color: 'green', createPath: (y) => `M53 ${y - 3}h14m-14 6h14` },
];

export function SpeedBugs({ airspeedKt, marks }: Pick<SpeedProps, 'airspeedKt' | 'marks'>): ReactElement {
  const { v1Kt } = marks;

  return (
    <>
      {BUGS.map(({ mark, color, createPath, letter }) => {
        const y = getSpeedY(marks[mark] ?? Infinity, airspeedKt);
        if (!isOnTape(y)) return null;
        return (
          <Fragment key={mark}>
            <Shape path={createPath(y)} stroke={color} strokeWidth={3} />
            {letter && (
              <DisplayText
                text={letter}
                x={82}
                y={getCenteredBaseline(y, LETTER_SIZE)}
                size={LETTER_SIZE}
                color={color}
              />
            )}
          </Fragment>
        );
      })}
      {v1Kt !== undefined && getSpeedY(v1Kt, airspeedKt) < TAPE_TOP && (
        <DisplayText text={v1Kt.toFixed(0)} x={78} y={TAPE_TOP + 22} size={17} color="cyan" />
      )}
    </>
  );
}
