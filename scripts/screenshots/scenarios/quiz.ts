import type { Scenario } from '../scenario';

export const QUIZ_SCENARIOS: Record<string, Scenario> = {};
