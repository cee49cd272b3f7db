import type { Toggle } from './systemModel';

export const ENGINE_TOGGLES = [
  { id: 'engine1', kind: 'failure', label: 'Engine 1' },
  { id: 'engine2', kind: 'failure', label: 'Engine 2' },
] as const satisfies Toggle<string>[];

type EngineToggles = Pick<ReadonlySet<(typeof ENGINE_TOGGLES)[number]['id']>, 'has'>;

export function haveBothEnginesFailed(activeIds: EngineToggles): boolean {
  return activeIds.has('engine1') && activeIds.has('engine2');
}

function hasEngineFailed(activeIds: EngineToggles): boolean {
  return activeIds.has('engine1') || activeIds.has('engine2');
}

export function getEngineProcedureIds(activeIds: EngineToggles): string[] {
  if (haveBothEnginesFailed(activeIds)) return ['dual-engine-failure'];
  return hasEngineFailed(activeIds) ? ['engine-failure-in-cruise'] : [];
}
