import type { Scenario } from '../scenario';

export const SIGHT_SCENARIOS: Record<string, Scenario> = {};
