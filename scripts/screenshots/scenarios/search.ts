import type { Scenario } from '../scenario';

export const SEARCH_SCENARIOS: Record<string, Scenario> = {};
