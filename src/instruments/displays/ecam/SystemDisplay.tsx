import type { ReactElement, ReactNode } from 'react';

import { Background } from './indicators/Background';
import { PermanentData, type PermanentDataProps } from './indicators/PermanentData';

interface SystemDisplayProps {
  permanentData: PermanentDataProps;
  /** One system page. */
  children: ReactNode;
}

/** The lower ECAM screen. */
export function SystemDisplay({ permanentData, children }: SystemDisplayProps): ReactElement {
  return (
    <>
      <Background />
      {children}
      <PermanentData {...permanentData} />
    </>
  );
}
