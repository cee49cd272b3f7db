import { getByIdent } from '../../../navigation/databaseQueries';
import { getLeg } from '../../../navigation/route';
import { insertAirway } from '../../../navigation/routeEdits';
import { parseDatabaseItem, parseNamedFix } from '../../entries/navigationFormats';
import { rejectEntry } from '../../messages';
import { createRevisionPrompts, createTitle } from '../../page/fields';
import {
  placeFields,
  requireRoute,
  type Field,
  type PageContext,
  type PageView,
  type Update,
} from '../../page/pageView';
import { drawBrackets, large } from '../../page/text';
import { reviseRoute, updatePage } from '../../page/updates';
import type { PageState } from '../../state';

type AirwayEntry = NonNullable<PageState['airwayEntries']>[number];

const MAX_ENTRY_COUNT = 5;

function getEndIndex({ page }: PageContext): number {
  return page.airwayEntries?.at(-1)?.endIndex ?? page.legIndex;
}

/** Ends the last entry at `toIdent`, and adds an open entry for `nextAirwayIdent`. */
function completeEntry(
  context: PageContext,
  entry: AirwayEntry,
  toIdent: string,
  nextAirwayIdent?: string,
): Update {
  const { database, page } = context;
  const airway = getByIdent(database.airways, entry.airwayIdent);
  const { route, endIndex } =
    insertAirway(database, requireRoute(context), { legIndex: entry.endIndex, airway, toIdent }) ??
    rejectEntry('AWY/WPT MISMATCH');
  const airwayEntries = [
    ...(page.airwayEntries ?? []).slice(0, -1),
    { ...entry, toIdent, endIndex },
    ...(nextAirwayIdent ? [{ airwayIdent: nextAirwayIdent, endIndex }] : []),
  ];
  return { ...reviseRoute(context, route), ...updatePage(context, { airwayEntries }) };
}

/** Adds an airway after `entries`. If the last of them is still open, it ends where the two airways cross. */
function enterAirway(context: PageContext, entries: AirwayEntry[], text: string): Update {
  const { airways } = context.database;
  const airway = parseDatabaseItem(airways, text, 5);
  const endIndex = getEndIndex(context);
  const lastEntry = entries.at(-1);
  if (lastEntry && !lastEntry.toIdent) {
    const junctionIdent = getByIdent(airways, lastEntry.airwayIdent).fixIdents.find(
      (ident) => airway.ident !== lastEntry.airwayIdent && airway.fixIdents.includes(ident),
    );
    return completeEntry(context, lastEntry, junctionIdent ?? rejectEntry('AWY/WPT MISMATCH'), airway.ident);
  }
  if (!airway.fixIdents.includes(getLeg(requireRoute(context), endIndex).ident))
    rejectEntry('AWY/WPT MISMATCH');
  return updatePage(context, { airwayEntries: [...entries, { airwayIdent: airway.ident, endIndex }] });
}

export function createAirwaysPage(context: PageContext): PageView {
  const entries = context.page.airwayEntries ?? [];
  const viaFields = entries.map(({ airwayIdent, toIdent }, index): Field => ({
    label: ' VIA',
    value: large('cyan', airwayIdent),
    onEnter: toIdent ? undefined : (text) => enterAirway(context, entries.slice(0, index), text),
  }));
  const toFields = entries.map((entry): Field => ({
    label: 'TO ',
    value: entry.toIdent ? large('cyan', entry.toIdent) : drawBrackets(7),
    onEnter: entry.toIdent
      ? undefined
      : (text) => completeEntry(context, entry, parseNamedFix(context, text).ident),
  }));
  const nextField: Field = {
    label: ' VIA',
    value: drawBrackets(5),
    onEnter: (text) => enterAirway(context, entries, text),
  };
  return {
    title: createTitle(
      context,
      'AIRWAYS',
      'FROM',
      getLeg(requireRoute(context), context.page.legIndex).ident,
    ),
    fields: {
      ...placeFields('L', 1, [...viaFields, nextField].slice(0, MAX_ENTRY_COUNT)),
      ...placeFields('R', 1, toFields),
      ...createRevisionPrompts(context),
    },
  };
}
