import { isEmergencyConfiguration, isOnSingleGenerator, type BusSources } from './solveElectrics';
import { selectApplicable, type LossGroup } from '../systemModel';

// Each list names the losses that change the flight, and not every consumer of its bus.
const AC_1_LOSSES: LossGroup = {
  title: 'With AC BUS 1',
  items: ['blue electric pump', 'radio altimeter 1', 'CAT III', 'number 1 fuel pumps', 'avionics blower'],
};
const AC_2_LOSSES: LossGroup = {
  title: 'With AC BUS 2',
  items: ["first officer's PFD and ND", 'CAT II and III', 'yellow electric pump', 'number 2 fuel pumps'],
};
const AC_ESSENTIAL_LOSSES: LossGroup = {
  title: 'With the AC essential bus',
  items: ["captain's PFD and ND", 'CAT II and III', 'passenger oxygen masks'],
};
const MAIN_DC_LOSSES: LossGroup = {
  title: 'With DC BUS 1, DC BUS 2 and the battery bus',
  items: [
    'anti-skid',
    'autobrake',
    'reversers',
    'nosewheel steering',
    'three spoilers on each wing',
    'centre tank fuel',
  ],
};
const DC_ESSENTIAL_LOSSES: LossGroup = {
  title: 'With the DC essential bus',
  items: [
    'VHF 1',
    'audio panels 1 and 2',
    'autothrust',
    'blue system',
    'reverser 2',
    'wing anti-ice',
    'GPWS',
  ],
};
const MAIN_AC_LOSSES: LossGroup = {
  title: 'With both main AC buses',
  items: ['autopilot', "first officer's PFD and ND", 'all fuel pumps', 'probe heat for ADR 2 and 3'],
};
const SHED_BUS_LOSSES: LossGroup = {
  title: 'With the shed essential buses',
  items: [
    'the last ND',
    'FMGC 1 and MCDU 1',
    'FAC 1',
    'transponder',
    'wing anti-ice',
    'passenger oxygen masks',
  ],
};

export function getElectricalLosses(sources: BusSources): LossGroup[] {
  const isEmergency = isEmergencyConfiguration(sources);
  const isEveryBusPowered = Object.values(sources).every(Boolean);
  const hasIndependentSides =
    sources.ac1 === 'generator1' && sources.ac2 === 'generator2' && sources.dcEssential === 'dcBattery';
  return selectApplicable([
    [isEmergency, MAIN_AC_LOSSES],
    [!isEmergency && !sources.ac1, AC_1_LOSSES],
    [!isEmergency && !sources.ac2, AC_2_LOSSES],
    [!sources.acEssential, AC_ESSENTIAL_LOSSES],
    [!sources.dcBattery, MAIN_DC_LOSSES],
    [!sources.dcEssential, DC_ESSENTIAL_LOSSES],
    [sources.acEssential === 'staticInverter', SHED_BUS_LOSSES],
    [isOnSingleGenerator(sources), { title: 'Shed to spare the generator', items: ['main galley'] }],
    [isEveryBusPowered && !hasIndependentSides, { title: 'Landing capability', items: ['CAT 3 DUAL'] }],
  ]);
}
