import {
  changeRunway,
  createChoiceList,
  createProcedureChoices,
  describeRunway,
  drawSelection,
  showProcedureList,
  type Choice,
} from './procedureList';
import type { ProcedureSelection } from '../../../navigation/route';
import { selectDeparture } from '../../../navigation/routeProcedures';
import { createTitle } from '../../page/fields';
import { placeCells, requireRoute, type PageContext, type PageView, type Update } from '../../page/pageView';
import { reviseRoute } from '../../page/updates';

export function createDeparturePage(context: PageContext): PageView {
  const route = requireRoute(context);
  const { origin, departure } = route;
  const { isProcedureList } = context.page;
  const select = (selection: ProcedureSelection): Update =>
    reviseRoute(context, selectDeparture(context.database, route, selection));

  const runwayChoices = origin.runways.map((runway): Choice => ({
    ident: runway.ident + (runway.localizer ? '-ILS' : ''),
    detail: describeRunway(runway),
    isSelected: runway.ident === departure.runwayIdent,
    select: () => showProcedureList(context, select(changeRunway(origin.sids, departure, runway.ident))),
  }));
  const { procedureChoices, transitionChoices } = createProcedureChoices(origin.sids, departure, (changes) =>
    select({ ...departure, ...changes }),
  );
  const noSid: Choice = {
    ident: 'NO SID',
    isSelected: false,
    select: () => select({ runwayIdent: departure.runwayIdent }),
  };

  return {
    title: [
      createTitle(context, context.planId === 'active' ? 'DEPARTURE' : 'DEP', 'FROM', origin.ident),
      '  ',
    ],
    ...(isProcedureList
      ? createChoiceList(context, 2, [...procedureChoices, noSid], transitionChoices)
      : createChoiceList(context, 2, runwayChoices, [])),
    cells: [
      ...placeCells(1, 0, ' RWY', drawSelection(context, departure.runwayIdent, false)),
      ...placeCells(1, 8, '  SID', drawSelection(context, departure.procedureIdent, false)),
      ...placeCells(
        1,
        'right',
        'TRANS ',
        drawSelection(context, departure.transitionIdent, departure.procedureIdent !== undefined),
      ),
      ...placeCells(2, 'center', isProcedureList ? 'SIDS   AVAILABLE   TRANS' : 'AVAILABLE RUNWAYS'),
    ],
  };
}
