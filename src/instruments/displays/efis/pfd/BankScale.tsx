import type { ReactElement } from 'react';

import { PFD_CENTER, SPHERE_RADIUS } from './pfdLayout';
import type { PfdProps } from './pfdProps';
import { ProtectionMarks } from './ProtectionMarks';
import { getPolarPoint } from '../../../../domain/geometry/polar';
import { createArcPath, createLinePath, createRadialPath } from '../../../paths';
import { createTransform } from '../drawing/angles';
import { Shape } from '../drawing/Shape';

const BANK_LIMIT_DEG = 67;

function createBoxMarkPath(bankDeg: number): string {
  const outerRadius = SPHERE_RADIUS + (Math.abs(bankDeg) === 30 ? 14 : 9);
  return createLinePath([
    getPolarPoint(PFD_CENTER, SPHERE_RADIUS, bankDeg - 1.5),
    getPolarPoint(PFD_CENTER, outerRadius, bankDeg - 1.4),
    getPolarPoint(PFD_CENTER, outerRadius, bankDeg + 1.4),
    getPolarPoint(PFD_CENTER, SPHERE_RADIUS, bankDeg + 1.5),
  ]);
}

const SCALE = [
  createArcPath(PFD_CENTER, SPHERE_RADIUS, -31.5, 31.5),
  ...[-30, -20, -10, 10, 20, 30].map(createBoxMarkPath),
  ...[-45, 45].map((bankDeg) => createRadialPath(PFD_CENTER, bankDeg, SPHERE_RADIUS, SPHERE_RADIUS + 16)),
];
const ZERO_MARK = `M${PFD_CENTER.x} ${PFD_CENTER.y - SPHERE_RADIUS}l-10 -14h20Z`;

export function BankScale({ law }: Pick<PfdProps, 'law'>): ReactElement {
  return (
    <>
      <Shape path={SCALE} stroke="white" strokeWidth={2} />
      <Shape path={ZERO_MARK} stroke="yellow" />
      {[-BANK_LIMIT_DEG, BANK_LIMIT_DEG].map((bankDeg) => (
        <ProtectionMarks
          key={bankDeg}
          points={[{ x: SPHERE_RADIUS, y: 0 }]}
          law={law}
          transform={createTransform(PFD_CENTER, bankDeg - 90)}
        />
      ))}
    </>
  );
}
