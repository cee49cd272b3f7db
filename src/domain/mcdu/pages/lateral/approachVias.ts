import { createArrivalSelectionCells, reviseArrival } from './arrivalSelection';
import { createChoiceField } from './procedureList';
import { findApproach } from '../../../navigation/route';
import { createTitle } from '../../page/fields';
import {
  placeCells,
  placeFields,
  requireRoute,
  type PageContext,
  type PageView,
  type Update,
} from '../../page/pageView';
import { openPage } from '../../page/updates';

export function createApproachViasPage(context: PageContext): PageView {
  const route = requireRoute(context);
  const { arrival } = route;
  const showStars = (): Update => openPage(context, 'arrival', { isProcedureList: true });
  const viaIdents = [undefined, ...(findApproach(route)?.vias ?? []).map(({ ident }) => ident)];
  const fields = viaIdents.map((viaIdent) =>
    createChoiceField(context, 'L', {
      ident: viaIdent ?? 'NO VIA',
      isSelected: viaIdent !== undefined && viaIdent === arrival.viaIdent,
      select: () => ({ ...reviseArrival(context, { ...arrival, viaIdent }), ...showStars() }),
    }),
  );
  return {
    title: createTitle(context, 'APPROACH VIAS'),
    fields: { ...placeFields('L', 2, fields), L6: { value: '<RETURN', onPress: showStars } },
    cells: [...createArrivalSelectionCells(context), ...placeCells(2, 0, 'APPR VIAS AVAILABLE')],
  };
}
