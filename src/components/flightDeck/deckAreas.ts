import { DECK_AREAS, type DeckArea } from '../../domain/flightDeck/panel';

export const AREA_TITLES: Record<DeckArea, string> = {
  overhead: 'Overhead',
  glareshield: 'Glareshield',
  main: 'Main panel',
  pedestal: 'Pedestal',
  console: 'Side console',
};

export const AREA_OPTIONS = DECK_AREAS.map((area) => ({ value: area, label: AREA_TITLES[area] }));

/** The closest zoom, at which a pushbutton is about 130 pixels wide. */
export const MAX_PIXELS_PER_MM = 7;
/** The width and height of the surroundings that are shown with a single control. */
export const CONTROL_CONTEXT_MM = 150;
