import type { PageContext, PageView } from '../../page/pageView';
import { large, small } from '../../page/text';

export function createAircraftStatusPage({ database }: PageContext): PageView {
  return {
    title: 'A320-200',
    fields: {
      L1: { label: ' ENG', value: large('green', 'CFM56-5B4') },
      L2: { label: ' ACTIVE NAV DATA BASE', value: large('cyan', ` ${database.validity}`) },
      R2: { value: small('green', database.ident) },
      L6: { label: 'IDLE/PERF', value: large('green', '+0.0/+0.0') },
    },
  };
}
