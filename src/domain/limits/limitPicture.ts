import { createLimitBars, type LimitBar } from './limitBars';
import { getLimitFigure, isKnownFigure, type KnownFigure, type LimitFigure } from './limitFigure';
import type { AircraftVariant } from '../content/aircraftVariant';
import type { LimitGroup, LimitLookup } from '../content/limit';
import type { WeightUnit } from '../units/weight';

export type LimitPicture =
  | { type: 'bars'; bars: LimitBar[] }
  | { type: 'wind'; headwind?: LimitFigure; tailwind: LimitFigure; crosswind: KnownFigure }
  | { type: 'bank'; neutralStick: KnownFigure; alphaProtection: KnownFigure; fullStick: KnownFigure }
  | { type: 'plan'; length: KnownFigure; span: KnownFigure };

function createDrawing(
  drawing: NonNullable<LimitGroup['drawing']>,
  getFigure: (limitId: string) => LimitFigure,
): LimitPicture | undefined {
  const findKnownFigure = (limitId: string): KnownFigure | undefined => {
    const figure = getFigure(limitId);
    return isKnownFigure(figure) ? figure : undefined;
  };

  switch (drawing) {
    case 'wind-envelope': {
      const crosswind = findKnownFigure('max-crosswind');
      return crosswind && { type: 'wind', tailwind: getFigure('max-tailwind'), crosswind };
    }
    case 'autoland-wind-envelope': {
      const crosswind = findKnownFigure('autoland-max-crosswind');
      const headwind = getFigure('autoland-max-headwind');
      return crosswind && { type: 'wind', headwind, tailwind: getFigure('autoland-max-tailwind'), crosswind };
    }
    case 'bank-angles': {
      const neutralStick = findKnownFigure('neutral-stick-bank-angle');
      const alphaProtection = findKnownFigure('max-bank-angle-alpha-protection');
      const fullStick = findKnownFigure('max-bank-angle');
      return (
        neutralStick &&
        alphaProtection &&
        fullStick && { type: 'bank', neutralStick, alphaProtection, fullStick }
      );
    }
    case 'plan-view': {
      const length = findKnownFigure('aircraft-length');
      const span = findKnownFigure('wingspan-sharklets');
      return length && span && { type: 'plan', length, span };
    }
  }
}

/** Returns undefined if `group` has no picture, or `variant` lacks the figures to draw it. */
export function createLimitPicture(
  group: LimitGroup,
  getLimit: LimitLookup,
  variant: AircraftVariant,
  weightUnit: WeightUnit,
): LimitPicture | undefined {
  if (group.drawing) {
    return createDrawing(group.drawing, (limitId) => getLimitFigure(getLimit(limitId), variant, weightUnit));
  }
  const bars = createLimitBars(group.bars ?? [], getLimit, variant, weightUnit);
  return bars.some((bar) => bar.fraction !== null) ? { type: 'bars', bars } : undefined;
}

/** True if the picture marks a baseline figure beside a variant's. */
export function hasBaselineMark(picture: LimitPicture): boolean {
  switch (picture.type) {
    case 'bars':
      return picture.bars.some((bar) => bar.baselineFraction !== null);
    case 'wind':
      return [picture.headwind, picture.tailwind, picture.crosswind].some(
        (figure) => figure?.status === 'different',
      );
    case 'plan':
      return picture.length.status === 'different';
    case 'bank':
      return false;
  }
}
