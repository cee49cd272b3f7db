import { getPanelRect } from '../../src/domain/flightDeck/deckGeometry';
import type { Control, Panel } from '../../src/domain/flightDeck/panel';
import { containsRect, doRectsOverlap, type Rect } from '../../src/domain/geometry/rect';

function findDuplicates(values: string[]): string[] {
  return [...new Set(values.filter((value, index) => values.indexOf(value) !== index))];
}

function findOverlapErrors(items: { name: string; rect: Rect }[]): string[] {
  return items.flatMap((item, index) =>
    items
      .slice(index + 1)
      .filter((other) => doRectsOverlap(item.rect, other.rect))
      .map((other) => `${item.name} overlaps ${other.name}`),
  );
}

function findReferenceErrors({ positions, defaultPositionId, lights }: Control): string[] {
  const legends = lights.map(({ legend }) => legend);
  const hasValidDefault =
    defaultPositionId === undefined ||
    positions.some(({ id, isMomentary }) => id === defaultPositionId && !isMomentary);
  return [
    ...findDuplicates(positions.map(({ id }) => id)).map((id) => `duplicate position id "${id}"`),
    ...findDuplicates(legends).map((legend) => `duplicate legend "${legend}"`),
    ...(hasValidDefault ? [] : [`defaultPositionId "${defaultPositionId}" is unknown or momentary`]),
    ...positions
      .flatMap(({ litLegends = [] }) => litLegends)
      .filter((legend) => !legends.includes(legend))
      .map((legend) => `unknown legend "${legend}" in litLegends`),
  ];
}

function findLengthErrors(
  fieldName: string,
  values: unknown[] | undefined,
  { positions }: Control,
): string[] {
  return values === undefined || values.length === positions.length
    ? []
    : [`${fieldName} has ${values.length} entries for ${positions.length} positions`];
}

function findUndrawnLightErrors(drawnLegends: (string | undefined)[], { lights }: Control): string[] {
  return lights
    .filter(({ legend }) => !drawnLegends.includes(legend))
    .map(({ legend }) => `light "${legend}" is not a legend of the appearance`);
}

function findAppearanceErrors(control: Control): string[] {
  const { appearance, positions } = control;
  switch (appearance.type) {
    case 'pushbutton': {
      const { pressedPositionId, upperLegend, lowerLegend } = appearance;
      const isKnown = pressedPositionId === undefined || positions.some(({ id }) => id === pressedPositionId);
      return [
        ...(isKnown ? [] : [`unknown pressedPositionId "${pressedPositionId}"`]),
        ...findUndrawnLightErrors([upperLegend, lowerLegend], control),
      ];
    }
    case 'annunciator':
      return findUndrawnLightErrors([appearance.upperLegend, appearance.lowerLegend], control);
    case 'fireButton':
      return findUndrawnLightErrors([appearance.legend], control);
    case 'toggle':
      return [
        ...([2, 3].includes(positions.length)
          ? []
          : [`a toggle has 2 or 3 positions, not ${positions.length}`]),
        ...findLengthErrors('positionLabels', appearance.positionLabels, control),
      ];
    case 'rotary':
      return [
        ...findLengthErrors('angles', appearance.angles, control),
        ...findLengthErrors('positionLabels', appearance.positionLabels, control),
      ];
    case 'knob':
      return findLengthErrors('angles', appearance.angles ?? [], control);
    default:
      return [];
  }
}

function findControlErrors({ id, width, height, controls }: Panel): string[] {
  const errors = controls.flatMap((control) =>
    [
      ...(containsRect({ x: 0, y: 0, width, height }, control.frame) ? [] : ['frame is outside the panel']),
      ...findReferenceErrors(control),
      ...findAppearanceErrors(control),
    ].map((error) => `control "${control.id}": ${error}`),
  );
  const frames = controls.map((control) => ({ name: `control "${control.id}"`, rect: control.frame }));
  return [...errors, ...findOverlapErrors(frames)].map((error) => `Panel "${id}": ${error}`);
}

/** Returns the errors that `panelSchema` cannot detect: ids, references and geometry. */
export function findPanelErrors(panels: Panel[]): string[] {
  const controlIds = panels.flatMap(({ controls }) => controls.map(({ id }) => id));
  const placements = panels.flatMap((panel) =>
    panel.placements.map((placement, index) => ({
      name: `panel "${panel.id}" (placement ${index})`,
      rect: getPanelRect(panel, placement),
    })),
  );
  return [
    ...findDuplicates(controlIds).map((id) => `Duplicate control id "${id}"`),
    ...panels.flatMap(findControlErrors),
    ...findOverlapErrors(placements).map((error) => `Deck: ${error}`),
  ];
}
