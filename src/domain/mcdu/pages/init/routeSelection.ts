import { loadCompanyRoute } from '../../../navigation/routeEdits';
import { createPagePrompt } from '../../page/fields';
import {
  placeFields,
  requireRoute,
  type Field,
  type PageContext,
  type PageView,
  type Update,
} from '../../page/pageView';
import { large, small } from '../../page/text';
import { commitRoute, openPage, updatePage } from '../../page/updates';

export function createRouteSelectionPage(context: PageContext): PageView {
  const { database } = context;
  const { origin, destination } = requireRoute(context);
  const companyRoutes = database.companyRoutes.filter(
    ({ originIdent, destinationIdent }) =>
      originIdent === origin.ident && destinationIdent === destination.ident,
  );
  const { scrollIndex } = context.page;
  const companyRoute = companyRoutes[scrollIndex];
  const title = `${origin.ident}/${destination.ident}`;
  const returnPrompt = createPagePrompt(context, 'initA', '<RETURN');
  if (!companyRoute) return { title, fields: { L1: { value: large('green', ' NONE') }, L6: returnPrompt } };

  const segmentFields = [
    { airwayIdent: 'DIR', toIdent: companyRoute.firstFixIdent },
    ...companyRoute.segments,
  ].map(({ airwayIdent, toIdent }): Field => ({
    value: [small('white', ` ${airwayIdent}`.padEnd(7)), large('green', toIdent)],
  }));
  const showRoute = (indexChange: number): Update =>
    updatePage(context, {
      scrollIndex: (scrollIndex + indexChange + companyRoutes.length) % companyRoutes.length,
    });
  return {
    title,
    fields: {
      L1: { value: large('green', ` ${companyRoute.ident}`) },
      ...placeFields('L', 2, segmentFields),
      L6: returnPrompt,
      R6: {
        value: large('amber', 'INSERT*'),
        onPress: () => ({
          ...commitRoute(context, loadCompanyRoute(database, companyRoute)),
          ...openPage(context, 'initA'),
        }),
      },
    },
    cells: [{ row: 0, column: 18, text: small('white', `${scrollIndex + 1}/${companyRoutes.length}`) }],
    arrows: { LEFT: showRoute(-1), RIGHT: showRoute(1) },
  };
}
