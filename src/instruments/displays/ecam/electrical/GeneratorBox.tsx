import type { ReactElement } from 'react';

import { getGeneratorParameters, type GeneratorState } from './parameters';
import type { Point } from '../../../../domain/geometry/rect';
import { ParameterBox } from '../indicators/ParameterBox';

interface GeneratorBoxProps extends Point {
  title: string;
  width: number;
  generator: GeneratorState;
}

export function GeneratorBox({ generator, ...boxProps }: GeneratorBoxProps): ReactElement {
  return (
    <ParameterBox
      {...boxProps}
      parameters={getGeneratorParameters(generator)}
      isOff={!generator.isOn}
      hasFault={!generator.isOn}
    />
  );
}
