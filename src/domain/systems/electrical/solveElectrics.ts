import type { ElectricalToggles } from './electricalToggles';

export type AcSource = 'generator1' | 'generator2' | 'apu' | 'external';
export type ChannelNumber = 1 | 2;

/** What supplies each busbar. Null is an unpowered busbar. */
export interface BusSources {
  ac1: AcSource | null;
  ac2: AcSource | null;
  acEssential: 'ac1' | 'ac2' | 'emergencyGenerator' | 'staticInverter' | null;
  dc1: 'tr1' | 'dcBattery' | null;
  dc2: 'tr2' | 'dcBattery' | null;
  dcBattery: 'dc1' | 'dc2' | 'batteries' | null;
  dcEssential: 'dcBattery' | 'essentialTr' | 'batteries' | null;
}

export function isGeneratorRunning(activeIds: ElectricalToggles, channel: ChannelNumber): boolean {
  return !activeIds.has(`engine${channel}`) && !activeIds.has(`generator${channel}`);
}

export function isEmergencyConfiguration({ ac1, ac2 }: Pick<BusSources, 'ac1' | 'ac2'>): boolean {
  return ac1 === null && ac2 === null;
}

/** True when one generator carries every main bus that has power, which sheds the galleys. */
export function isOnSingleGenerator({ ac1, ac2 }: BusSources): boolean {
  return new Set([ac1, ac2].filter(Boolean)).size === 1;
}

/** The priority is the bus's own generator, then the APU, then the opposite generator. */
function getAcSource(activeIds: ElectricalToggles, channel: ChannelNumber): AcSource | null {
  if (activeIds.has(`ac${channel}`)) return null;
  if (isGeneratorRunning(activeIds, channel)) return `generator${channel}`;
  if (activeIds.has('busTieOff')) return null;
  if (activeIds.has('apuOn')) return 'apu';
  const opposite = channel === 1 ? 2 : 1;
  const isOppositeOnLine = isGeneratorRunning(activeIds, opposite) && !activeIds.has(`ac${opposite}`);
  return isOppositeOnLine ? `generator${opposite}` : null;
}

function getAcEssentialSource(
  activeIds: ElectricalToggles,
  mainBuses: Pick<BusSources, 'ac1' | 'ac2'>,
): BusSources['acEssential'] {
  if (isEmergencyConfiguration(mainBuses)) {
    return activeIds.has('emergencyGenerator') ? 'staticInverter' : 'emergencyGenerator';
  }
  const selectedBus = activeIds.has('essentialFeedAlternate') ? 'ac2' : 'ac1';
  return mainBuses[selectedBus] && selectedBus;
}

function getDcEssentialSource(
  acEssential: BusSources['acEssential'],
  hasBothRectifiers: boolean,
): BusSources['dcEssential'] {
  if (hasBothRectifiers) return 'dcBattery';
  if (acEssential === 'staticInverter') return 'batteries';
  return acEssential && 'essentialTr';
}

function getMainDcSources(hasTr1: boolean, hasTr2: boolean): Pick<BusSources, 'dc1' | 'dc2' | 'dcBattery'> {
  if (!hasTr1 && !hasTr2) return { dc1: null, dc2: null, dcBattery: null };
  return {
    dc1: hasTr1 ? 'tr1' : 'dcBattery',
    dc2: hasTr2 ? 'tr2' : 'dcBattery',
    dcBattery: hasTr1 ? 'dc1' : 'dc2',
  };
}

export function solveElectrics(activeIds: ElectricalToggles): BusSources {
  const ac1 = getAcSource(activeIds, 1);
  const ac2 = getAcSource(activeIds, 2);
  const acEssential = getAcEssentialSource(activeIds, { ac1, ac2 });
  const hasTr1 = ac1 !== null && !activeIds.has('tr1');
  const hasTr2 = ac2 !== null && !activeIds.has('tr2');
  const dcEssential = activeIds.has('dcEssential')
    ? null
    : getDcEssentialSource(acEssential, hasTr1 && hasTr2);
  return { ac1, ac2, acEssential, ...getMainDcSources(hasTr1, hasTr2), dcEssential };
}
