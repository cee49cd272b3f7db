import { askForChoice, type FieldDefinition, type FieldResult } from './calculatorForm';
import { parseRunway } from '../../flightData/fieldParsers';

export interface ReportedWind {
  /** The direction that the wind blows from, or null for a variable wind. */
  directionDeg: number | null;
  speedKt: number;
  /** Equal to `speedKt` in a steady wind. */
  gustKt: number;
}

export interface Runway {
  designator: string;
  headingDeg: number;
}

const MAX_WIND_KT = 99;
const KT_PER_M_PER_S = 1.94384;
const UNIT_PATTERN = /KNOTS?|KTS?|MPS|M\/S/g;
const GUST_PATTERN = /(?:GUST(?:S|ING)?|G)[ /]*(?:TO *)?/;
/** Direction, speed and gust, with separators ("270/15 G25") or as in a METAR ("27015G25"). */
const SEPARATED_PATTERN = /^(\d{1,3}|VRB) *(?:[/ @-]|AT) *(\d{1,3})(?:[ /]*[G/ ](\d{1,3}))?$/;
const METAR_PATTERN = /^(\d{3}|VRB)(\d{2})(?: *G(\d{2,3}))?$/;

function formatDirection(directionDeg: number): string {
  return String(directionDeg).padStart(3, '0');
}

function formatWind({ directionDeg, speedKt, gustKt }: ReportedWind): string {
  if (gustKt === 0) return 'calm';
  const direction = directionDeg === null ? 'variable' : `${formatDirection(directionDeg)}°`;
  return `${direction} at ${speedKt} kt${gustKt > speedKt ? `, gusting ${gustKt}` : ''}`;
}

function parseWind(text: string): FieldResult<ReportedWind> {
  const upperCaseText = text.toUpperCase();
  const bareText = upperCaseText
    .replace(UNIT_PATTERN, '')
    .replace(GUST_PATTERN, 'G')
    .replace(/[°º,\s]+/g, ' ')
    .trim();
  if (bareText === 'CALM') return { value: { directionDeg: 0, speedKt: 0, gustKt: 0 } };
  const [, direction, speed = '', gust] =
    SEPARATED_PATTERN.exec(bareText) ?? METAR_PATTERN.exec(bareText) ?? [];
  if (!direction) return { error: 'Enter direction and speed, such as 270/15 or 27015G25KT.' };

  const ktPerUnit = /MPS|M\/S/.test(upperCaseText) ? KT_PER_M_PER_S : 1;
  const speedKt = Math.round(Number(speed) * ktPerUnit);
  const gustKt = Math.round(Number(gust ?? speed) * ktPerUnit);
  const directionDeg = direction === 'VRB' ? null : Number(direction);
  if (directionDeg !== null && directionDeg > 360) return { error: 'Enter a direction of 000 to 360°.' };
  if (Math.max(speedKt, gustKt) > MAX_WIND_KT) return { error: `Enter a speed of 0 to ${MAX_WIND_KT} kt.` };
  if (gustKt < speedKt) return { error: `The gust must be at least the steady wind, ${speedKt} kt.` };
  // "27/15" may be a direction without its leading zero, or one in tens of degrees like a runway's.
  if (directionDeg && direction.length < 3 && directionDeg <= 36) {
    const speeds = `${speedKt}${gust ? `G${gustKt}` : ''}`;
    return askForChoice(
      [directionDeg, directionDeg * 10].map((choice) => `${formatDirection(choice)}/${speeds}`),
    );
  }
  const value = { directionDeg, speedKt, gustKt };
  return { value, reading: formatWind(value) };
}

function parseRunwayHeading(text: string): FieldResult<Runway> {
  const headingDeg = Number(/^\s*(\d{3})\s*°?\s*$/.exec(text)?.[1]);
  if (headingDeg >= 1 && headingDeg <= 360) {
    const designator = String(Math.round(headingDeg / 10) || 36).padStart(2, '0');
    return { value: { designator, headingDeg }, reading: `${formatDirection(headingDeg)}°` };
  }
  const result = parseRunway(text);
  if ('error' in result) return { error: 'Enter 01 to 36, or a heading of 001 to 360.' };
  const value = { designator: result.value, headingDeg: parseInt(result.value, 10) * 10 };
  return { value, reading: `${formatDirection(value.headingDeg)}°` };
}

export const RUNWAY_FIELD: FieldDefinition<Runway> = {
  label: 'Runway',
  example: '27',
  entry: 'text',
  parse: parseRunwayHeading,
};

export const WIND_FIELD: FieldDefinition<ReportedWind> = {
  label: 'Wind',
  example: '310/18G26',
  entry: 'text',
  parse: parseWind,
};
