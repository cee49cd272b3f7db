import type { Scenario } from '../scenario';

export const SCHEMATIC_SCENARIOS: Record<string, Scenario> = {};
