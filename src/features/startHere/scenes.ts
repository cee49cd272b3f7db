import type { AircraftPose } from './AircraftSideView';
import {
  APPROACH_LIGHTS,
  BAGGAGE_CARTS,
  BOARDING_BRIDGE,
  CONTROL_TOWER,
  drawCloud,
  drawCloudDeck,
  drawLand,
  drawRunway,
  drawSun,
  drawTerminal,
  GROUND_Y,
  LIGHTNING,
  STARS,
  TAXIWAY,
  type Layer,
} from './sceneLayers';

export interface Scene {
  skyColors: [top: string, bottom: string];
  background: Layer[];
  aircraft: AircraftPose;
}

const DAY_SKY: Scene['skyColors'] = ['#2F7FD0', '#BFE1F7'];
const PARKED: AircraftPose = { x: 147, y: GROUND_Y, pitchDeg: 0, isGearDown: true };
const CRUISING: AircraftPose = { x: 186, y: 138, pitchDeg: 2, isGearDown: false };
const FAIR_CLOUDS = [drawCloud(60, 72, 9, '#FFFFFFCC'), drawCloud(226, 52, 6, '#FFFFFF99')];
const GRASS = drawLand('#7FAE9B', '#4E8663');

/** The pictures keep their own colours in both themes. */
export const SCENES = {
  morningGate: {
    skyColors: ['#2A3F78', '#F9B37F'],
    background: [
      drawSun(190, 138, '#FFE3A3'),
      ...drawLand('#6B5F86', '#3B465E'),
      ...drawTerminal('#2A3650', '#F5CE8B'),
      ...BOARDING_BRIDGE,
    ],
    aircraft: PARKED,
  },
  loading: {
    skyColors: DAY_SKY,
    background: [
      ...FAIR_CLOUDS,
      ...drawLand('#7FAE9B', '#5B697F'),
      ...drawTerminal('#D5DEEA', '#4B86B8'),
      ...BOARDING_BRIDGE,
      ...BAGGAGE_CARTS,
    ],
    aircraft: PARKED,
  },
  taxi: {
    skyColors: DAY_SKY,
    background: [...FAIR_CLOUDS, ...GRASS, ...CONTROL_TOWER, ...TAXIWAY],
    aircraft: { ...PARKED, x: 165, y: GROUND_Y + 2 },
  },
  takeoff: {
    skyColors: DAY_SKY,
    background: [...FAIR_CLOUDS, ...GRASS, ...drawRunway(-400)],
    aircraft: { x: 195, y: 146, pitchDeg: 14, isGearDown: true },
  },
  cruise: {
    skyColors: ['#0C2F6B', '#6FB4EC'],
    background: [
      drawSun(306, 54, '#FFF7DC'),
      { path: 'M-400 143L196 127v3L-400 155z', fill: '#FFFFFF55' },
      drawCloudDeck(204, '#CFE3F6'),
      drawCloudDeck(232, '#F7FAFD'),
    ],
    aircraft: CRUISING,
  },
  weather: {
    skyColors: ['#1B2A45', '#6C7F9C'],
    background: [drawCloudDeck(226, '#55657F'), LIGHTNING, drawCloud(304, 166, 19, '#33415A')],
    aircraft: { ...CRUISING, x: 150, y: 118 },
  },
  approach: {
    skyColors: ['#3B3470', '#F58B5C'],
    background: [
      drawSun(300, 140, '#FFD98A'),
      ...drawLand('#5B4468', '#252B3F'),
      ...drawRunway(244),
      APPROACH_LIGHTS,
    ],
    aircraft: { x: 150, y: 138, pitchDeg: 3, isGearDown: true },
  },
  nightGate: {
    skyColors: ['#070D1F', '#27396A'],
    background: [
      STARS,
      ...drawLand('#16213D', '#2A3449'),
      ...drawTerminal('#141D29', '#F5CE8B'),
      ...BOARDING_BRIDGE,
    ],
    aircraft: PARKED,
  },
} satisfies Record<string, Scene>;
