/** A failure, or a switch away from its normal position. It is inactive in normal flight. */
export interface Toggle<Id extends string> {
  id: Id;
  kind: 'failure' | 'selection';
  label: string;
}

interface SystemScenario<Id extends string> {
  title: string;
  activeIds: readonly Id[];
}

export interface LossGroup {
  title: string;
  items: string[];
}

/** What a combination of toggles means for the flight. Its texts may contain limit references. */
export interface Assessment {
  severity: 'normal' | 'caution' | 'warning';
  headline: string;
  /** Undefined where the sources do not give it. */
  controlLaw?: 'normal' | 'alternate';
  /** What supplies the system now. */
  supplies: string[];
  losses: LossGroup[];
  advice: string[];
  procedureIds: string[];
}

export interface SystemModel<Id extends string> {
  toggles: readonly Toggle<Id>[];
  scenarios: readonly SystemScenario<Id>[];
  articleId: string;
  assumptions: readonly string[];
  assess: (activeIds: ReadonlySet<Id>) => Assessment;
}

/** Returns the values whose condition is true, in order. */
export function selectApplicable<Value>(entries: [isApplicable: boolean, value: Value][]): Value[] {
  return entries.filter(([isApplicable]) => isApplicable).map(([, value]) => value);
}

export function removeEmptyGroups(groups: LossGroup[]): LossGroup[] {
  return groups.filter(({ items }) => items.length > 0);
}
