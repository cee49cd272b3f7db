/** A screen of Limits & Performance that is computed, not read from a content file. */
export interface Tool {
  id: string;
  title: string;
  summary: string;
  /** Other names that search should find. */
  aliases: readonly string[];
}

export const SCHEMATICS = [
  {
    id: 'hydraulic',
    title: 'Hydraulics',
    summary: 'Fail a pump or lose a system',
    aliases: ['hydraulic schematic', 'hydraulic failure simulator'],
  },
  {
    id: 'electrical',
    title: 'Electrics',
    summary: 'Fail a generator and follow the power',
    aliases: ['electrical schematic', 'electrical failure simulator'],
  },
  {
    id: 'fuel',
    title: 'Fuel',
    summary: 'Fail a pump and follow the feed',
    aliases: ['fuel schematic', 'fuel pump failure simulator'],
  },
] as const satisfies Tool[];

export const CALCULATORS = [
  {
    id: 'weight-and-balance',
    title: 'Weight and balance',
    summary: 'Load the aircraft on the CG envelope',
    aliases: ['loadsheet', 'centre of gravity', 'CG calculator', 'mass and balance'],
  },
  {
    id: 'speeds',
    title: 'Speeds and VAPP',
    summary: 'Green dot, S, F, VLS and the approach speed',
    aliases: ['characteristic speeds', 'approach speed calculator', 'VREF calculator'],
  },
  {
    id: 'wind',
    title: 'Wind components',
    summary: 'Headwind and crosswind against the limits',
    aliases: ['crosswind calculator', 'tailwind component'],
  },
  {
    id: 'top-of-descent',
    title: 'Top of descent',
    summary: 'Where to start down, and at what rate',
    aliases: ['TOD', 'descent calculator', 'T/D'],
  },
  {
    id: 'takeoff-table',
    title: 'Takeoff table',
    summary: 'Speeds by weight and flap setting',
    aliases: ['takeoff performance', 'V speeds'],
  },
  {
    id: 'cruise-table',
    title: 'Cruise table',
    summary: 'Speed and fuel flow by weight and level',
    aliases: ['cruise performance', 'fuel burn', 'optimum flight level'],
  },
] as const satisfies Tool[];
