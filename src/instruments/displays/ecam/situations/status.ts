import type { StatusPageProps } from '../status/StatusPage';

export const STATUS_NORMAL: StatusPageProps = { messages: [], inoperativeSystems: [] };

export const STATUS_GREEN_LOST: StatusPageProps = {
  messages: [
    { heading: 'APPR PROC', text: 'HYD LO PR', color: 'white' },
    { text: '-GREEN ENG 1 PUMP', color: 'cyan', action: 'ON' },
    { text: ' .IF HYD NOT RECOVERED:', color: 'white' },
    { text: '-L/G', color: 'cyan', action: 'GRVTY EXTN' },
    null,
    { text: 'LDG DIST PROC', color: 'cyan', action: 'APPLY' },
    null,
    { text: 'ALTN Y BRK WITH A/SKID', color: 'green' },
    { text: 'SLATS/FLAPS SLOW', color: 'green' },
    { text: 'CAT 3 SINGLE ONLY', color: 'green' },
  ],
  inoperativeSystems: [
    'GREEN HYD',
    'SPLR 1+5',
    'CAT 3 DUAL',
    'AUTO BRK',
    'NORM BRK',
    'L/G RETRACT',
    'REVERSER 1',
    'G ENG 1 PUMP',
    'YAW DAMPER 1',
  ],
};
