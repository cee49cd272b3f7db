import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { PFD_CENTER } from './pfdLayout';
import { createTransform } from '../drawing/angles';
import { Shape } from '../drawing/Shape';

const WINGS = 'M-132 -4.5h58v24h-10v-15h-48ZM132 -4.5h-58v24h10v-15h48Z';
const NOSE = 'M-5 -5h10v10h-10Z';

export function AircraftSymbol(): ReactElement {
  return (
    <G transform={createTransform(PFD_CENTER)}>
      <Shape path={WINGS} fill="background" stroke="yellow" />
      <Shape path={NOSE} stroke="yellow" />
    </G>
  );
}
