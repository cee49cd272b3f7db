import type { Scenario } from '../scenario';

export const PRO_SCENARIOS: Record<string, Scenario> = {};
