import { TANK_ARMS_FT, type Load } from './stations';
import type { LimitLookup } from '../../content/limit';

/** Refuelling fills the outer tanks first, then the inner tanks, then the centre tank. */
export function getRefuelledLoads(fuelKg: number, getLimit: LimitLookup): Load[] {
  const outerKg = Math.min(fuelKg, 2 * getLimit('outer-tank-capacity').value);
  const innerKg = Math.min(fuelKg - outerKg, 2 * getLimit('inner-tank-capacity').value);
  return [
    { weightKg: outerKg, armFt: TANK_ARMS_FT.outer },
    { weightKg: innerKg, armFt: TANK_ARMS_FT.inner },
    { weightKg: fuelKg - outerKg - innerKg, armFt: TANK_ARMS_FT.center },
  ];
}

/** Fuel burns in the reverse order, until the low inner tanks make the outer tanks drain into them. */
export function getRemainingLoads(fuelKg: number, getLimit: LimitLookup): Load[] {
  const transferKg =
    2 * (getLimit('outer-tank-capacity').value + getLimit('outer-tank-transfer-quantity').value);
  return fuelKg < transferKg
    ? [{ weightKg: fuelKg, armFt: TANK_ARMS_FT.inner }]
    : getRefuelledLoads(fuelKg, getLimit);
}
