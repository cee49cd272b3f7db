import { getBearingDeg, getDistanceNm, sortByDistance } from '../../../navigation/coordinates';
import { getForecast } from '../../forecast';
import { formatBearing, formatDistance, formatTime } from '../../page/formatValue';
import { placeCells, placeFields, type Field, type PageContext, type PageView } from '../../page/pageView';
import { large } from '../../page/text';
import { getPresentPosition } from '../../planContext';

const AIRPORT_COUNT = 4;

export function createClosestAirportsPage(context: PageContext): PageView {
  const position = getPresentPosition(context);
  const start = context.aircraft && getForecast(context)?.prediction.start;
  const fields = sortByDistance(context.database.airports, position)
    .slice(0, AIRPORT_COUNT)
    .map((airport): Field => {
      const distanceNm = getDistanceNm(position, airport.position);
      const bearing = formatBearing(getBearingDeg(position, airport.position));
      const time = start
        ? formatTime(start.timeMin + (60 * distanceNm) / start.speeds.groundSpeedKt)
        : '----';
      return {
        value: large(
          'green',
          `${airport.ident}   ${bearing}  ${formatDistance(distanceNm).padStart(4)}   ${time}`,
        ),
      };
    });
  return {
    title: 'CLOSEST AIRPORTS',
    fields: placeFields('L', 1, fields),
    cells: placeCells(1, 7, 'BRG   DIST   UTC'),
  };
}
