import type { Scenario } from '../scenario';

export const ARTICLE_SCENARIOS: Record<string, Scenario> = {};
