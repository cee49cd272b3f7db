import type { Scenario } from '../scenario';

export const LIMIT_SCENARIOS: Record<string, Scenario> = {};
