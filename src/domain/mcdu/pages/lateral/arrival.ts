import { createArrivalSelectionCells, reviseArrival } from './arrivalSelection';
import {
  changeRunway,
  createChoiceList,
  createProcedureChoices,
  describeRunway,
  drawSelection,
  showProcedureList,
  type Choice,
} from './procedureList';
import { findByIdent, getByIdent } from '../../../navigation/databaseQueries';
import type { Approach, Runway } from '../../../navigation/navigationDatabase';
import {
  findApproach,
  type ArrivalSelection,
  type ProcedureSelection,
  type Route,
} from '../../../navigation/route';
import { createPagePrompt, createTitle } from '../../page/fields';
import { placeCells, requireRoute, type PageContext, type PageView, type Update } from '../../page/pageView';

/** Lists the instrument approaches, then each runway on its own. */
function createApproachChoices(context: PageContext, { destination, arrival }: Route): Choice[] {
  function createChoice(runway: Runway, approach?: Approach): Choice {
    const selection: ArrivalSelection = {
      ...changeRunway(destination.stars, arrival, runway.ident),
      approachIdent: approach?.ident,
      viaIdent: findByIdent(approach?.vias ?? [], arrival.viaIdent)?.ident,
    };
    return {
      ident: (approach ?? runway).ident,
      detail: describeRunway(runway),
      isSelected: arrival.approachIdent === approach?.ident && arrival.runwayIdent === runway.ident,
      select: () => showProcedureList(context, reviseArrival(context, selection)),
    };
  }
  return [
    ...destination.approaches.map((approach) =>
      createChoice(getByIdent(destination.runways, approach.runwayIdent), approach),
    ),
    ...destination.runways.map((runway) => createChoice(runway)),
  ];
}

export function createArrivalPage(context: PageContext): PageView {
  const route = requireRoute(context);
  const { destination, arrival } = route;
  const { isProcedureList } = context.page;
  const select = (changes: ProcedureSelection): Update => reviseArrival(context, { ...arrival, ...changes });
  const { procedureChoices, transitionChoices } = createProcedureChoices(destination.stars, arrival, select);
  const noStar: Choice = {
    ident: 'NO STAR',
    isSelected: false,
    select: () => select({ procedureIdent: undefined, transitionIdent: undefined }),
  };
  const { fields, arrows } = isProcedureList
    ? createChoiceList(context, 3, [noStar, ...procedureChoices], transitionChoices)
    : createChoiceList(context, 3, createApproachChoices(context, route), []);
  const hasVias = (findApproach(route)?.vias.length ?? 0) > 0;

  return {
    title: [createTitle(context, 'ARRIVAL', 'TO', destination.ident), '  '],
    fields: {
      ...fields,
      L2:
        isProcedureList && hasVias ? createPagePrompt(context, 'approachVias', '<VIAS', ' APPR') : undefined,
    },
    cells: [
      ...createArrivalSelectionCells(context),
      ...placeCells(
        2,
        'right',
        'TRANS ',
        drawSelection(context, arrival.transitionIdent, arrival.procedureIdent !== undefined),
      ),
      ...placeCells(3, 0, isProcedureList ? 'STARS  AVAILABLE   TRANS' : 'APPR   AVAILABLE'),
    ],
    arrows,
  };
}
