import type {components} from './api.generated';

export type Route = components['schemas']['RouteResponse'];
export type Maneuver = components['schemas']['Maneuver'];
export type ManeuverType = components['schemas']['ManeuverType'];

export const MANEUVER_TYPES: readonly ManeuverType[] = [
  'depart',
  'straight',
  'slightLeft',
  'left',
  'sharpLeft',
  'slightRight',
  'right',
  'sharpRight',
  'uTurn',
  'leavePath',
  'arrive',
];
