import { drawSelection } from './procedureList';
import type { ArrivalSelection } from '../../../navigation/route';
import { selectArrival } from '../../../navigation/routeProcedures';
import { placeCells, requireRoute, type Cell, type PageContext, type Update } from '../../page/pageView';
import { reviseRoute } from '../../page/updates';

export function reviseArrival(context: PageContext, arrival: ArrivalSelection): Update {
  return reviseRoute(
    context,
    selectArrival(context.database, requireRoute(context), arrival, context.aircraft !== undefined),
  );
}

/** Returns line 1 of the ARRIVAL and APPROACH VIAS pages. */
export function createArrivalSelectionCells(context: PageContext): Cell[] {
  const { approachIdent, runwayIdent, viaIdent, procedureIdent } = requireRoute(context).arrival;
  return [
    ...placeCells(1, 0, ' APPR', drawSelection(context, approachIdent ?? runwayIdent, false)),
    ...placeCells(1, 9, ' VIA', drawSelection(context, viaIdent, runwayIdent !== undefined)),
    ...placeCells(1, 'right', 'STAR ', drawSelection(context, procedureIdent, runwayIdent !== undefined)),
  ];
}
