import { findTextErrors, type TextField } from './findTextErrors';
import { findDuplicateErrors, findUnknownErrors } from './idErrors';
import { DISPLAY_RECT, type DisplayGuide } from '../../src/domain/content/displayGuide';
import type { LimitLookup } from '../../src/domain/content/limit';
import type { Panel } from '../../src/domain/flightDeck/panel';
import { containsRect } from '../../src/domain/geometry/rect';

export function findDisplayGuideErrors(
  { summary, situations, callouts }: DisplayGuide,
  getLimit: LimitLookup,
): string[] {
  const situationIds = situations.map(({ id }) => id);
  const calloutIds = callouts.map(({ id }) => id);
  const targetSituationIds = callouts.flatMap(({ targets }) => Object.keys(targets));
  const outsideCallouts = callouts.filter(({ targets }) =>
    Object.values(targets).some((target) => !containsRect(DISPLAY_RECT, target)),
  );
  const textFields: TextField[] = [
    [summary, 200],
    ...situations.flatMap(({ label, description }): TextField[] => [
      [label, 14],
      [description, 200],
    ]),
    ...callouts.flatMap(({ title, text }): TextField[] => [
      [title, 32],
      [text, 360],
    ]),
  ];
  return [
    ...findDuplicateErrors('situationId', situationIds),
    ...findDuplicateErrors('calloutId', calloutIds),
    ...findUnknownErrors('target situationId', targetSituationIds, situationIds),
    ...outsideCallouts.map(({ id }) => `A target of calloutId "${id}" lies outside the display`),
    ...findTextErrors(textFields, getLimit),
  ];
}

export function findPanelReferenceErrors(
  { controls }: Panel,
  displayIds: string[],
  getLimit: LimitLookup,
): string[] {
  const linkedDisplayIds = controls.flatMap(({ displayId }) => displayId ?? []);
  const textFields = controls
    .flatMap(({ description, usage, positions, lights }) => [
      description,
      usage,
      ...[...positions, ...lights].map(({ meaning }) => meaning),
    ])
    .map((text): TextField => [text, 260]);
  return [
    ...findUnknownErrors('displayId', linkedDisplayIds, displayIds),
    ...findTextErrors(textFields, getLimit),
  ];
}
