export const MESSAGE_COLORS = {
  'FORMAT ERROR': 'white',
  'ENTRY OUT OF RANGE': 'white',
  'NOT ALLOWED': 'white',
  'NOT IN DATABASE': 'white',
  'AWY/WPT MISMATCH': 'white',
  'F-PLN FULL': 'white',
  'TEMPORARY F-PLN EXISTS': 'white',
  'CRZ FL ABOVE MAX FL': 'white',
  'STEP ABOVE MAX FL': 'white',
  'STEP AHEAD': 'white',
  'CHECK MIN DEST FOB': 'white',
  'CHECK TAKE OFF DATA': 'amber',
  'V1/VR/V2 DISAGREE': 'amber',
  'TO SPEED TOO LOW': 'amber',
  'DEST EFOB BELOW MIN': 'amber',
  'ENTER DEST DATA': 'amber',
  'RWY/LS MISMATCH': 'amber',
  'NO NAV INTERCEPT': 'amber',
} as const;

export type McduMessage = keyof typeof MESSAGE_COLORS;

/** Thrown while a key is handled. The reducer shows `scratchpadMessage` and changes nothing else. */
export class RejectedEntryError extends Error {
  readonly scratchpadMessage: McduMessage;

  constructor(scratchpadMessage: McduMessage) {
    super(`MCDU entry rejected with "${scratchpadMessage}"`);
    this.scratchpadMessage = scratchpadMessage;
  }
}

export function rejectEntry(message: McduMessage): never {
  throw new RejectedEntryError(message);
}
