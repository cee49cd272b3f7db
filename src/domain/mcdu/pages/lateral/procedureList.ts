import { findByIdent } from '../../../navigation/databaseQueries';
import type { Runway, TerminalProcedure } from '../../../navigation/navigationDatabase';
import type { ProcedureSelection } from '../../../navigation/route';
import { createRevisionPrompts, createSideArrows, getRouteColor, scrollList } from '../../page/fields';
import { formatBearing } from '../../page/formatValue';
import { placeFields, type Field, type PageContext, type PageView, type Update } from '../../page/pageView';
import { large, type Text } from '../../page/text';
import { updatePage } from '../../page/updates';

export interface Choice {
  ident: string;
  isSelected: boolean;
  select: () => Update;
  /** Drawn after the ident. */
  detail?: string;
}

/** Draws a choice with its arrow in cyan, or without it once selected. */
export function createChoiceField(context: PageContext, side: 'L' | 'R', choice: Choice): Field {
  const { ident, isSelected, select, detail } = choice;
  const name = detail ? ident.padEnd(8) + detail : ident;
  const arrow = { L: '←', R: '→' }[side];
  const mark = isSelected ? ' ' : arrow;
  return {
    value: large(isSelected ? getRouteColor(context) : 'cyan', side === 'L' ? mark + name : name + mark),
    onPress: select,
  };
}

/** Draws what is selected: `ident`, NONE once the choice before it is made, and dashes until then. */
export function drawSelection(context: PageContext, ident: string | undefined, isDecided: boolean): Text {
  const name = ident ?? (isDecided ? 'NONE' : undefined);
  return name ? large(getRouteColor(context), name) : '------';
}

export function describeRunway({ lengthM, courseDeg }: Runway): string {
  return `${lengthM}M  ${formatBearing(courseDeg)}`;
}

/** Keeps the SID or STAR of `selection` if it serves `runwayIdent`. */
export function changeRunway(
  procedures: TerminalProcedure[],
  selection: ProcedureSelection,
  runwayIdent: string,
): ProcedureSelection {
  const { procedureIdent, transitionIdent } = selection;
  const isKept = findByIdent(procedures, procedureIdent)?.runwayIdents.includes(runwayIdent);
  return isKept ? { runwayIdent, procedureIdent, transitionIdent } : { runwayIdent };
}

/** Returns the SIDs or STARs of the selected runway, and the transitions of the selected one. */
export function createProcedureChoices(
  procedures: TerminalProcedure[],
  { runwayIdent = '', procedureIdent, transitionIdent }: ProcedureSelection,
  select: (changes: ProcedureSelection) => Update,
): { procedureChoices: Choice[]; transitionChoices: Choice[] } {
  const transitions = findByIdent(procedures, procedureIdent)?.transitions ?? [];
  const transitionIdents =
    transitions.length > 0 ? [undefined, ...transitions.map(({ ident }) => ident)] : [];
  return {
    procedureChoices: procedures
      .filter(({ runwayIdents }) => runwayIdents.includes(runwayIdent))
      .map(({ ident }) => ({
        ident,
        isSelected: ident === procedureIdent,
        select: () => select({ procedureIdent: ident, transitionIdent: undefined }),
      })),
    transitionChoices: transitionIdents.map((ident) => ({
      ident: ident ?? 'NO TRANS',
      isSelected: ident === transitionIdent,
      select: () => select({ transitionIdent: ident }),
    })),
  };
}

/** Lays out two columns of choices from `firstLine` to line 5. The left one scrolls. */
export function createChoiceList(
  context: PageContext,
  firstLine: number,
  leftChoices: Choice[],
  rightChoices: Choice[],
): Pick<PageView, 'fields' | 'arrows'> {
  const { visibleItems, arrows } = scrollList(context, leftChoices, 6 - firstLine);
  const otherList = updatePage(context, { isProcedureList: !context.page.isProcedureList, scrollIndex: 0 });
  return {
    fields: {
      ...placeFields(
        'L',
        firstLine,
        visibleItems.map((choice) => createChoiceField(context, 'L', choice)),
      ),
      ...placeFields(
        'R',
        firstLine,
        rightChoices.map((choice) => createChoiceField(context, 'R', choice)),
      ),
      ...createRevisionPrompts(context),
    },
    arrows: { ...arrows, ...createSideArrows(otherList) },
  };
}

/** Returns `update` together with the change to the list of SIDs or STARs. */
export function showProcedureList(context: PageContext, update: Update): Update {
  return { ...update, ...updatePage(context, { isProcedureList: true, scrollIndex: 0 }) };
}
