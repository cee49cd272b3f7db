import {
  checkRange,
  createNumberFormat,
  matchEntry,
  parseCompletePair,
  parsePair,
  type EntryFormat,
} from './entryFormat';
import { findIntersection, projectPosition, type Coordinates, type Ray } from '../../navigation/coordinates';
import { findByIdent, findFix } from '../../navigation/databaseQueries';
import type { Airport, Fix } from '../../navigation/navigationDatabase';
import type { Hold } from '../../navigation/route';
import type { Receiver } from '../flight';
import { rejectEntry } from '../messages';
import { formatBearing } from '../page/formatValue';
import type { PageContext } from '../page/pageView';

export const BEARING: EntryFormat<number> = {
  ...createNumberFormat({ minimum: 0, maximum: 360 }),
  format: formatBearing,
};
export const REQUIRED_ACCURACY = createNumberFormat({ minimum: 0.01, maximum: 20 }, 2, 'NM');
const DISTANCE = createNumberFormat({ minimum: 0.1, maximum: 999.9 }, 1);
const HOLD_TIME = createNumberFormat({ minimum: 0.1, maximum: 9.9 }, 1);
const HOLD_DISTANCE = createNumberFormat({ minimum: 0.1, maximum: 99.9 }, 1);

const VOR_FREQUENCY = createNumberFormat({ minimum: 108, maximum: 117.95 }, 2);
const ADF_FREQUENCY = createNumberFormat({ minimum: 190, maximum: 1750 }, 1);
export const FREQUENCIES: Record<Receiver, EntryFormat<number>> = {
  vor1: VOR_FREQUENCY,
  vor2: VOR_FREQUENCY,
  landingSystem: createNumberFormat({ minimum: 108, maximum: 111.95 }, 2),
  adf1: ADF_FREQUENCY,
  adf2: ADF_FREQUENCY,
};

export function parseIdent(text: string, maxLength: number): string {
  return /^[A-Z0-9]+$/.test(text) && text.length <= maxLength ? text : rejectEntry('FORMAT ERROR');
}

export const FLIGHT_NUMBER: EntryFormat<string> = { parse: (text) => parseIdent(text, 8), format: String };

export function parseDatabaseItem<Item extends { ident: string }>(
  items: Item[],
  text: string,
  maxLength: number,
): Item {
  return findByIdent(items, parseIdent(text, maxLength)) ?? rejectEntry('NOT IN DATABASE');
}

export function parseAirport({ database }: PageContext, text: string): Airport {
  return text.length === 4 ? parseDatabaseItem(database.airports, text, 4) : rejectEntry('FORMAT ERROR');
}

export function parseTurnDirection(text: string): Hold['turnDirection'] {
  return text === 'L' || text === 'R' ? text : rejectEntry('FORMAT ERROR');
}

/** Parses a time, "1.5", or a distance, "/10". */
export function parseHoldLegLength(text: string): Hold['legLength'] {
  const [timeMin, distanceNm] = parsePair(text, HOLD_TIME, HOLD_DISTANCE);
  if (distanceNm === undefined && timeMin !== undefined) return { unit: 'min', value: timeMin };
  return timeMin === undefined && distanceNm !== undefined
    ? { unit: 'nm', value: distanceNm }
    : rejectEntry('FORMAT ERROR');
}

/** Parses the ident of a fix in the database or on the route. */
export function parseNamedFix({ database, route }: PageContext, text: string): Fix {
  const ident = parseIdent(text, 7);
  const fix =
    findFix(database, ident) ?? findByIdent(route?.legs ?? [], ident) ?? rejectEntry('NOT IN DATABASE');
  return { ident, position: fix.position };
}

function parseAngle(text: string, pattern: RegExp, maximum: number): number {
  const [degrees, minutes, hemisphere] = matchEntry(text, pattern);
  const minuteCount = checkRange(Number(minutes), { minimum: 0, maximum: 59.9 });
  const angleDeg = checkRange(Number(degrees) + minuteCount / 60, { minimum: 0, maximum });
  return hemisphere === 'S' || hemisphere === 'W' ? -angleDeg : angleDeg;
}

function parseCoordinates(text: string): Coordinates {
  const [latitudeDeg, longitudeDeg] = parseCompletePair(
    text,
    { parse: (part) => parseAngle(part, /^(\d{1,2})(\d\d(?:\.\d)?)([NS])$/, 90) },
    { parse: (part) => parseAngle(part, /^(\d{1,3})(\d\d(?:\.\d)?)([EW])$/, 180) },
  );
  return { latitudeDeg, longitudeDeg };
}

function parseBearingIntersection(context: PageContext, text: string): Coordinates {
  const parse = (part: string): Ray => {
    const [ident = '', bearing = ''] = matchEntry(part, /^([^-]+)-([^-]+)$/);
    return { position: parseNamedFix(context, ident).position, bearingDeg: BEARING.parse(bearing) };
  };
  return (
    findIntersection(...parseCompletePair(text, { parse }, { parse })) ?? rejectEntry('ENTRY OUT OF RANGE')
  );
}

function parseBearingAndDistance(context: PageContext, text: string): Coordinates {
  const [ident = '', rest = ''] = matchEntry(text, /^([^/]+)\/(.+)$/);
  const [bearingDeg, distanceNm] = parseCompletePair(rest, BEARING, DISTANCE);
  return projectPosition(parseNamedFix(context, ident).position, bearingDeg, distanceNm);
}

/** Names a crew-defined fix with `prefix` and the lowest number that the route does not use. */
function createCrewFix({ route }: PageContext, prefix: string, position: Coordinates): Fix {
  for (let number = 1; ; number += 1) {
    const ident = prefix + String(number).padStart(2, '0');
    if (!findByIdent(route?.legs ?? [], ident)) return { ident, position };
  }
}

/** Parses an ident, "MDW/090/10", "MDW-090/NRH-150" or "4700.0N/03000.0W". */
export function parseFix(context: PageContext, text: string): Fix {
  if (!text.includes('/')) return parseNamedFix(context, text);
  if (text.includes('-')) return createCrewFix(context, 'PBX', parseBearingIntersection(context, text));
  if (/^\d/.test(text)) return createCrewFix(context, 'LL', parseCoordinates(text));
  return createCrewFix(context, 'PBD', parseBearingAndDistance(context, text));
}
