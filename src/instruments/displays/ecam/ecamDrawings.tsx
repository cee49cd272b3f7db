import type { ReactElement } from 'react';

import type { DisplayDrawings, SituationRenderer } from '../displayDrawing';
import { ApuPage } from './apu/ApuPage';
import { BleedPage } from './bleed/BleedPage';
import { ConditioningPage } from './conditioning/ConditioningPage';
import { CruisePage } from './cruise/CruisePage';
import { DoorsPage } from './doors/DoorsPage';
import { ElectricalPage } from './electrical/ElectricalPage';
import { EnginePage } from './engine/EnginePage';
import { EngineWarningDisplay } from './engineWarning/EngineWarningDisplay';
import { FlightControlsPage } from './flightControls/FlightControlsPage';
import { FuelPage } from './fuel/FuelPage';
import { HydraulicPage } from './hydraulic/HydraulicPage';
import type { PermanentDataProps } from './indicators/PermanentData';
import { PressurePage } from './pressure/PressurePage';
import {
  BLEED_APU_SUPPLY,
  BLEED_CRUISE,
  CONDITIONING_DUCT_OVERHEAT,
  CONDITIONING_NORMAL,
  PRESSURE_CRUISE,
  PRESSURE_LEAK,
} from './situations/air';
import { APU_RUNNING, APU_STARTING } from './situations/apu';
import { CRUISE_NORMAL } from './situations/cruise';
import { DOORS_BOARDING, DOORS_CLOSED } from './situations/doors';
import { ELECTRICAL_EMERGENCY, ELECTRICAL_GENERATOR_FAULT, ELECTRICAL_NORMAL } from './situations/electrical';
import { ENGINE_CRUISE, ENGINE_START } from './situations/engine';
import { EWD_CRUISE, EWD_ENGINE_FIRE, EWD_TAKEOFF_MEMO } from './situations/engineWarning';
import { FLIGHT_CONTROLS_CHECK, FLIGHT_CONTROLS_GREEN_LOST } from './situations/flightControls';
import { FUEL_BALANCING, FUEL_NORMAL } from './situations/fuel';
import { HYDRAULIC_GREEN_LEAK, HYDRAULIC_NORMAL, HYDRAULIC_PUMP_FAULT } from './situations/hydraulic';
import {
  APPROACH_DATA,
  CRUISE_DATA,
  GATE_DATA,
  LANDING_DATA,
  PUSHBACK_DATA,
  TAXI_DATA,
} from './situations/permanentData';
import { STATUS_GREEN_LOST, STATUS_NORMAL } from './situations/status';
import { WHEEL_BRAKES_HOT, WHEEL_GEAR_IN_TRANSIT, WHEEL_ROLLOUT } from './situations/wheel';
import { StatusPage } from './status/StatusPage';
import { SystemDisplay } from './SystemDisplay';
import { WheelPage } from './wheel/WheelPage';

function createPageRenderer(permanentData: PermanentDataProps, page: ReactElement): SituationRenderer {
  return function renderPage() {
    return <SystemDisplay permanentData={permanentData}>{page}</SystemDisplay>;
  };
}

export const ECAM_DRAWINGS: DisplayDrawings = {
  ewd: {
    'takeoff-memo': () => <EngineWarningDisplay {...EWD_TAKEOFF_MEMO} />,
    cruise: () => <EngineWarningDisplay {...EWD_CRUISE} />,
    'engine-fire': () => <EngineWarningDisplay {...EWD_ENGINE_FIRE} />,
  },
  'sd-engine': {
    cruise: createPageRenderer(CRUISE_DATA, <EnginePage {...ENGINE_CRUISE} />),
    start: createPageRenderer(PUSHBACK_DATA, <EnginePage {...ENGINE_START} />),
  },
  'sd-bleed': {
    cruise: createPageRenderer(CRUISE_DATA, <BleedPage {...BLEED_CRUISE} />),
    'apu-bleed': createPageRenderer(GATE_DATA, <BleedPage {...BLEED_APU_SUPPLY} />),
  },
  'sd-pressure': {
    cruise: createPageRenderer(CRUISE_DATA, <PressurePage {...PRESSURE_CRUISE} />),
    leak: createPageRenderer(CRUISE_DATA, <PressurePage {...PRESSURE_LEAK} />),
  },
  'sd-electrical': {
    normal: createPageRenderer(CRUISE_DATA, <ElectricalPage {...ELECTRICAL_NORMAL} />),
    'generator-fault': createPageRenderer(CRUISE_DATA, <ElectricalPage {...ELECTRICAL_GENERATOR_FAULT} />),
    emergency: createPageRenderer(CRUISE_DATA, <ElectricalPage {...ELECTRICAL_EMERGENCY} />),
  },
  'sd-hydraulic': {
    normal: createPageRenderer(CRUISE_DATA, <HydraulicPage {...HYDRAULIC_NORMAL} />),
    'pump-fault': createPageRenderer(CRUISE_DATA, <HydraulicPage {...HYDRAULIC_PUMP_FAULT} />),
    'green-leak': createPageRenderer(CRUISE_DATA, <HydraulicPage {...HYDRAULIC_GREEN_LEAK} />),
  },
  'sd-fuel': {
    normal: createPageRenderer(CRUISE_DATA, <FuelPage {...FUEL_NORMAL} />),
    balancing: createPageRenderer(CRUISE_DATA, <FuelPage {...FUEL_BALANCING} />),
  },
  'sd-apu': {
    running: createPageRenderer(GATE_DATA, <ApuPage {...APU_RUNNING} />),
    starting: createPageRenderer(GATE_DATA, <ApuPage {...APU_STARTING} />),
  },
  'sd-conditioning': {
    normal: createPageRenderer(CRUISE_DATA, <ConditioningPage {...CONDITIONING_NORMAL} />),
    'duct-overheat': createPageRenderer(CRUISE_DATA, <ConditioningPage {...CONDITIONING_DUCT_OVERHEAT} />),
  },
  'sd-doors': {
    closed: createPageRenderer(GATE_DATA, <DoorsPage {...DOORS_CLOSED} />),
    boarding: createPageRenderer(GATE_DATA, <DoorsPage {...DOORS_BOARDING} />),
  },
  'sd-wheel': {
    rollout: createPageRenderer(LANDING_DATA, <WheelPage {...WHEEL_ROLLOUT} />),
    'in-transit': createPageRenderer(APPROACH_DATA, <WheelPage {...WHEEL_GEAR_IN_TRANSIT} />),
    'brakes-hot': createPageRenderer(LANDING_DATA, <WheelPage {...WHEEL_BRAKES_HOT} />),
  },
  'sd-flight-controls': {
    'control-check': createPageRenderer(TAXI_DATA, <FlightControlsPage {...FLIGHT_CONTROLS_CHECK} />),
    'green-lost': createPageRenderer(CRUISE_DATA, <FlightControlsPage {...FLIGHT_CONTROLS_GREEN_LOST} />),
  },
  'sd-cruise': {
    normal: createPageRenderer(CRUISE_DATA, <CruisePage {...CRUISE_NORMAL} />),
  },
  'sd-status': {
    normal: createPageRenderer(CRUISE_DATA, <StatusPage {...STATUS_NORMAL} />),
    'green-lost': createPageRenderer(CRUISE_DATA, <StatusPage {...STATUS_GREEN_LOST} />),
  },
};
