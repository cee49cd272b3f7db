import {
  requireRoute,
  type Field,
  type Fields,
  type PageContext,
  type PageView,
  type Update,
} from './pageView';
import { large, small, type Text } from './text';
import { commitRoute, openPage, returnToFlightPlan, updateFlight, updatePage, updatePlan } from './updates';
import type { EntryFormat } from '../entries/entryFormat';
import type { Plan } from '../flight';
import type { McduColor } from '../screen';
import type { McduPageId } from '../state';

interface EntryFieldOptions {
  label?: Text;
  /** Drawn while there is no entry. */
  fallback: Text;
  /** A mandatory entry can be replaced but not deleted. */
  isMandatory?: boolean;
}

export function createEntryField<Value>(
  format: EntryFormat<Value>,
  value: Value | undefined,
  update: (value: Value | undefined) => Update,
  { label, fallback, isMandatory }: EntryFieldOptions,
): Field {
  return {
    label,
    value: value === undefined ? fallback : large('cyan', format.format(value)),
    onEnter: (text) => update(format.parse(text)),
    onClear: value === undefined || isMandatory ? undefined : () => update(undefined),
  };
}

export function createPlanField<Key extends keyof Plan>(
  context: PageContext,
  key: Key,
  format: EntryFormat<NonNullable<Plan[Key]>>,
  options: EntryFieldOptions,
): Field {
  const value = context.plan[key] ?? undefined;
  return createEntryField(format, value, (entry) => updatePlan(context, { [key]: entry }), options);
}

export function createPagePrompt(context: PageContext, id: McduPageId, value: string, label?: string): Field {
  return { label, value, onPress: () => openPage(context, id) };
}

/** Opens a page whose RETURN prompt leads back to the current one. */
export function createSubpagePrompt(context: PageContext, id: McduPageId, value: string): Field {
  return { value, onPress: () => openPage(context, id, { returnPageId: context.page.id }) };
}

export function createReturnPrompt(context: PageContext): Field {
  const { returnPageId } = context.page;
  return {
    value: '<RETURN',
    onPress: () =>
      returnPageId
        ? openPage(context, returnPageId, { returnPageId: undefined })
        : returnToFlightPlan(context),
  };
}

/** Returns ERASE and INSERT while a temporary plan exists, and RETURN otherwise. `exit` opens the next page. */
export function createRevisionPrompts(context: PageContext, exit = returnToFlightPlan(context)): Fields {
  if (!context.isTemporary) return { L6: createReturnPrompt(context) };
  return {
    L6: {
      value: large('amber', '←ERASE'),
      onPress: () => ({ ...updateFlight(context, { temporaryRoute: undefined }), ...exit }),
    },
    R6: {
      value: large('amber', 'INSERT*'),
      onPress: () => ({ ...commitRoute(context, requireRoute(context)), ...exit }),
    },
  };
}

export function getRouteColor({ planId, isTemporary }: PageContext): McduColor {
  if (planId === 'secondary') return 'white';
  return isTemporary ? 'yellow' : 'green';
}

/** Returns a title such as "LAT REV FROM MDW", with the prefix SEC on the secondary plan. */
export function createTitle(
  { planId }: PageContext,
  name: string,
  preposition?: string,
  ident?: string,
): Text {
  return [
    planId === 'secondary' ? `SEC ${name}` : name,
    preposition && small('white', ` ${preposition}`),
    ident && large(planId === 'secondary' ? 'white' : 'green', ` ${ident}`),
  ];
}

/** Returns the items that fit on the page, and the arrows that page through the others. */
export function scrollList<Item>(
  context: PageContext,
  items: Item[],
  visibleCount: number,
): { visibleItems: Item[]; arrows: PageView['arrows'] } {
  const { scrollIndex } = context.page;
  const endIndex = scrollIndex + visibleCount;
  return {
    visibleItems: items.slice(scrollIndex, endIndex),
    arrows: {
      UP: endIndex < items.length ? updatePage(context, { scrollIndex: endIndex }) : undefined,
      DOWN: scrollIndex > 0 ? updatePage(context, { scrollIndex: scrollIndex - visibleCount }) : undefined,
    },
  };
}

/** Makes both horizontal arrows apply `update`, for a page with two sides. */
export function createSideArrows(update: Update): PageView['arrows'] {
  return { LEFT: update, RIGHT: update };
}

/** Times count from takeoff on the ground, and are UTC in flight. */
export function getTimeLabel({ aircraft }: PageContext): string {
  return aircraft ? ' UTC' : 'TIME';
}
