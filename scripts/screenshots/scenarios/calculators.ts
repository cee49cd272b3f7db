import type { Scenario } from '../scenario';

export const CALCULATOR_SCENARIOS: Record<string, Scenario> = {};
