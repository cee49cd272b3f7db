export const SHORT_DISCLAIMER = 'Study and simulator use only. Not a QRH.';

export const DISCLAIMER_SUMMARY =
  'For study and simulator use only. Independent of Airbus, and not endorsed by it.';

export const DISCLAIMER_SECTIONS = [
  {
    icon: 'graduation-cap',
    title: 'For study and simulator use only',
    text: 'This is not an approved checklist, QRH or FCOM. It does not replace the manufacturer’s documents, operator procedures or type-rating training. Never use it to operate an aircraft.',
  },
  {
    icon: 'unlink',
    title: 'Independent',
    text: 'This app is independent of Airbus and is not endorsed by it. Its content was written by an AI model from public sources, has not been reviewed by a type-rated pilot, and can contain errors.',
  },
  {
    icon: 'shield-check',
    title: 'Private and offline',
    text: 'There is no account and no tracking. Your progress and notes stay on this device.',
  },
] as const;
