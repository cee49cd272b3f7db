import { createFlightPlanView } from './flightPlanView';
import { formatTonnes, formatWind } from '../../page/formatValue';
import type { PageContext, PageView } from '../../page/pageView';
import { small } from '../../page/text';

export function createFlightPlanBPage(context: PageContext): PageView {
  return createFlightPlanView(context, {
    otherPageId: 'flightPlanA',
    heading: 'EFOB     T.WIND',
    draw: ({ color, point }) =>
      point
        ? small(color, `${formatTonnes(point.fuelKg).padStart(4)}    ${formatWind(point.speeds.wind)}`)
        : small('white', '--.-    ---°/---'),
  });
}
