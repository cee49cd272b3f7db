import type { Page } from 'playwright-core';

/** Starts on Home with an empty database, and calls `capture` once for each state that it reaches. */
export type Scenario = (page: Page, capture: (stateName: string) => Promise<void>) => Promise<void>;
