import { getElectricalLosses } from './electricalLosses';
import type { ElectricalToggles } from './electricalToggles';
import { isEmergencyConfiguration, solveElectrics, type BusSources } from './solveElectrics';
import { getEngineProcedureIds, haveBothEnginesFailed } from '../engines';
import { selectApplicable, type Assessment } from '../systemModel';

type Outcome = Pick<Assessment, 'severity' | 'headline' | 'controlLaw'>;

function isNormalConfiguration({ ac1, ac2, acEssential, dcEssential }: BusSources): boolean {
  return ac1 === 'generator1' && ac2 === 'generator2' && acEssential === 'ac1' && dcEssential === 'dcBattery';
}

function getOutcome(sources: BusSources): Outcome {
  if (isEmergencyConfiguration(sources)) {
    const headline = sources.acEssential === 'staticInverter' ? 'Batteries only' : 'Emergency configuration';
    return { severity: 'warning', headline, controlLaw: 'alternate' };
  }
  if (isNormalConfiguration(sources)) {
    return { severity: 'normal', headline: 'Normal supply', controlLaw: 'normal' };
  }
  const lostBusNames = selectApplicable([
    [!sources.ac1, 'AC 1'],
    [!sources.ac2, 'AC 2'],
    [!sources.acEssential, 'AC ESS'],
    [!sources.dcBattery, 'DC 1, DC 2, DC BAT'],
    [!sources.dcEssential, 'DC ESS'],
  ]);
  if (lostBusNames.length === 0) {
    return { severity: 'caution', headline: 'Every bus still powered', controlLaw: 'normal' };
  }
  const isOnlyMainDcLost = lostBusNames.length === 1 && !sources.dcBattery;
  return {
    severity: 'caution',
    headline: `${lostBusNames.join(', ')} lost`,
    controlLaw: isOnlyMainDcLost ? 'normal' : undefined,
  };
}

function describeSupplies(sources: BusSources): string[] {
  if (isNormalConfiguration(sources)) {
    return [
      'Each generator feeds its own AC bus, and through a TR its DC bus. Side 1 also feeds both essential buses.',
    ];
  }
  const { ac1, ac2, acEssential, dc1, dc2, dcEssential } = sources;
  return selectApplicable([
    [ac1 === 'apu', 'The APU generator takes over AC BUS 1.'],
    [ac2 === 'apu', 'The APU generator takes over AC BUS 2.'],
    [ac1 === 'generator2', 'GEN 2 takes over AC BUS 1 through the bus tie.'],
    [ac2 === 'generator1', 'GEN 1 takes over AC BUS 2 through the bus tie.'],
    [acEssential === 'ac2', 'AC BUS 2 takes over the AC essential bus.'],
    [
      acEssential === 'emergencyGenerator',
      'The RAT extends and pressurises blue, which drives the emergency generator for the AC essential bus.',
    ],
    [
      acEssential === 'staticInverter',
      'Battery 1 feeds part of the AC essential bus through the static inverter.',
    ],
    [dc1 === 'dcBattery', 'TR 2 takes over DC BUS 1 through the battery bus.'],
    [dc2 === 'dcBattery', 'TR 1 takes over DC BUS 2 through the battery bus.'],
    [dcEssential === 'essentialTr', 'The essential TR takes over the DC essential bus.'],
    [dcEssential === 'batteries', 'Battery 2 feeds part of the DC essential bus.'],
    [ac1 === 'generator1', 'AC BUS 1 stays on GEN 1.'],
    [ac2 === 'generator2', 'AC BUS 2 stays on GEN 2.'],
  ]);
}

function getAdvice(sources: BusSources, activeIds: ElectricalToggles): string[] {
  const { ac1, ac2, acEssential } = sources;
  const isHealthyBusUnpowered = (!ac1 && !activeIds.has('ac1')) || (!ac2 && !activeIds.has('ac2'));
  const isBusTied = ac1 === 'generator2' || ac2 === 'generator1';
  return selectApplicable([
    [!acEssential && !ac1, 'Select AC ESS FEED to ALTN, so that AC BUS 2 feeds the essential buses.'],
    [!acEssential && !ac2, 'Return AC ESS FEED to normal, so that AC BUS 1 feeds the essential buses.'],
    [
      isHealthyBusUnpowered && activeIds.has('busTieOff'),
      'With BUS TIE off, neither the APU nor the opposite generator can reach a bus.',
    ],
    [
      haveBothEnginesFailed(activeIds),
      'Without engines, green and yellow hydraulics are lost too. That alone brings alternate law.',
    ],
    [isBusTied, 'Start the APU. It replaces the lost generator and brings the galley back.'],
    [
      isEmergencyConfiguration(sources) && isHealthyBusUnpowered && !activeIds.has('apuOn'),
      'The APU can restore the network. It starts on the batteries below {{limit:apu-battery-start-altitude}}.',
    ],
    [acEssential === 'emergencyGenerator', 'Keep at least {{limit:rat-min-speed}}, or the RAT stalls.'],
    [acEssential === 'staticInverter', 'The batteries last about {{limit:battery-endurance}}.'],
    [
      Boolean(acEssential) && !isEmergencyConfiguration(sources) && activeIds.has('emergencyGenerator'),
      'The emergency generator is not needed until both main AC buses are lost.',
    ],
  ]);
}

function getProcedureIds(sources: BusSources, activeIds: ElectricalToggles): string[] {
  const isEmergency = isEmergencyConfiguration(sources);
  return selectApplicable([
    [isEmergency, 'emergency-electrical-configuration'],
    [!isEmergency && !sources.ac1, 'ac-bus-1-fault'],
    [activeIds.has('dcEssential'), 'dc-essential-bus-fault'],
    [!isEmergency && (activeIds.has('generator1') || activeIds.has('generator2')), 'generator-fault'],
  ]);
}

export function assessElectrics(activeIds: ElectricalToggles): Assessment {
  const sources = solveElectrics(activeIds);
  const outcome = getOutcome(sources);
  return {
    ...outcome,
    // Whatever the APU restores, two failed engines leave only blue hydraulics.
    ...(haveBothEnginesFailed(activeIds) && { severity: 'warning', controlLaw: 'alternate' }),
    supplies: describeSupplies(sources),
    losses: getElectricalLosses(sources),
    advice: getAdvice(sources, activeIds),
    procedureIds: [...getEngineProcedureIds(activeIds), ...getProcedureIds(sources, activeIds)],
  };
}
