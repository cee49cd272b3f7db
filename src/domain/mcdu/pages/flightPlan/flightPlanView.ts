import { openRevision } from './lineActions';
import { createFlightPlanLines, getDisplayedPrediction } from './lines';
import { createLineView, type LineData, type LineView } from './lineViews';
import { getPathLengthNm, measurePath } from '../../../navigation/path';
import { getDestinationIndex, getLeg } from '../../../navigation/route';
import { isDestinationFuelBelowMinimum } from '../../alerts';
import { createRevisionPrompts, createSideArrows, getTimeLabel } from '../../page/fields';
import { formatBearing, formatDistance, formatTime, formatTonnes } from '../../page/formatValue';
import {
  placeCells,
  placeFields,
  type Cell,
  type Field,
  type Fields,
  type PageContext,
  type PageView,
  type Update,
} from '../../page/pageView';
import { large, small, type Text } from '../../page/text';
import { updatePage } from '../../page/updates';
import type { McduPageId } from '../../state';

/** The 16 columns in which the two F-PLN pages differ. */
export interface PredictionColumns {
  otherPageId: McduPageId;
  heading: string;
  draw: (data: LineData) => Text;
}

const VISIBLE_LINE_COUNT = 5;
const PREDICTION_COLUMN = 8;

/** Returns the track and distance above a line: the bearing on line 2 and the track on line 3. */
function createLegCells({ data, trackDeg, distanceNm }: LineView, line: number): Cell[] {
  if (!data || distanceNm === undefined || line === 1) return [];
  const prefix = { 2: 'BRG', 3: 'TRK' }[line];
  const track = prefix && trackDeg !== undefined ? prefix + formatBearing(trackDeg) : '';
  return placeCells(
    line,
    9,
    small(data.color, track.padEnd(7) + formatDistance(distanceNm).padStart(4) + (line === 2 ? 'NM' : '')),
  );
}

function createDestinationFields(context: PageContext): Fields {
  const { route } = context;
  const label = ` DEST   ${getTimeLabel(context)}  DIST  EFOB`;
  if (!route) return { L6: { label, value: '------- ----  ----  --.-' } };

  const destinationIndex = getDestinationIndex(route);
  const destination = getDisplayedPrediction(context)?.destination;
  const distance = formatDistance(getPathLengthNm(measurePath(route, context.aircraft?.position))).padStart(
    6,
  );
  const time = destination ? formatTime(destination.timeMin) : '----';
  const fuel = (destination ? formatTonnes(destination.fuelKg) : '--.-').padStart(6);
  const value = [
    getLeg(route, destinationIndex).ident.padEnd(PREDICTION_COLUMN),
    small('white', time + distance),
    small(isDestinationFuelBelowMinimum(context) ? 'amber' : 'white', fuel),
  ];
  return {
    L6: { label, value, onPress: () => openRevision(context, 'lateralRevision', destinationIndex) },
    R6: { onPress: () => openRevision(context, 'verticalRevision', destinationIndex) },
  };
}

function createTitleCells({ plan, planId, isTemporary, route }: PageContext, scrollIndex: number): Cell[] {
  const planName = planId === 'secondary' ? 'SEC' : undefined;
  return [
    { row: 0, column: 1, text: route && scrollIndex === 0 ? small('white', 'FROM') : undefined },
    { row: 0, column: PREDICTION_COLUMN, text: isTemporary ? large('yellow', 'TMPY') : planName },
    { row: 0, column: 13, text: small('white', (plan.flightNumber ?? '').padStart(8)) },
  ];
}

export function createFlightPlanView(context: PageContext, columns: PredictionColumns): PageView {
  const lines = createFlightPlanLines(context);
  const isScrollable = lines.length > VISIBLE_LINE_COUNT;
  const scrollIndex = isScrollable && context.page.scrollIndex < lines.length ? context.page.scrollIndex : 0;
  const views = [...lines.slice(scrollIndex), ...lines.slice(0, scrollIndex)]
    .slice(0, VISIBLE_LINE_COUNT)
    .map((line) => createLineView(context, line));
  const scrollBy = (lineCount: number): Update | undefined =>
    isScrollable
      ? updatePage(context, { scrollIndex: (scrollIndex + lineCount + lines.length) % lines.length })
      : undefined;

  const lineCells = views.flatMap((view, index) => [
    ...createLegCells(view, index + 1),
    ...placeCells(
      index + 1,
      PREDICTION_COLUMN,
      undefined,
      view.data && columns.draw({ ...view.data, previousPoint: views[index - 1]?.data?.point }),
    ),
  ]);
  // The column headings take the label row of line 1.
  const fitFirstLine = (field: Field | undefined, index: number): Field | undefined =>
    index === 0 ? { ...field, label: undefined } : field;
  return {
    title: undefined,
    fields: {
      ...placeFields(
        'L',
        1,
        views.map(({ left }, index) => fitFirstLine(left, index)),
      ),
      ...placeFields(
        'R',
        1,
        views.map(({ right }, index) => fitFirstLine(right, index)),
      ),
      ...(context.isTemporary ? createRevisionPrompts(context, {}) : createDestinationFields(context)),
    },
    cells: [
      ...createTitleCells(context, scrollIndex),
      ...placeCells(1, PREDICTION_COLUMN, columns.heading),
      ...lineCells,
    ],
    arrows: {
      ...createSideArrows(updatePage(context, { id: columns.otherPageId })),
      UP: scrollBy(1),
      DOWN: scrollBy(-1),
    },
  };
}
