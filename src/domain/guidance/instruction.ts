import type {Departure, RouteProgress, Turn} from '../../models/guidance';
import {getDeparture} from './prompts';
import {getRemainingM} from './routeProgress';

/** An instruction stays this far beyond its point, which covers the error of the progress. */
const OVERRUN_M = 3;

/** What the user should do next, and how far ahead. */
export type Instruction = {distanceM: number} & (
  | {type: 'joinPath'; departure: Departure}
  | {type: 'turn'; turn: Turn}
  | {type: 'offPath' | 'destination'}
);

export function getInstruction(progress: RouteProgress): Instruction {
  const {track, alongM} = progress;
  if (alongM + OVERRUN_M < track.pathStartM) {
    return {type: 'joinPath', departure: getDeparture(track), distanceM: track.pathStartM - alongM};
  }
  // Beyond the path's end the user may find no way on, so nothing may depend on further progress.
  if (track.pathEndM < track.lengthM && alongM + OVERRUN_M >= track.pathEndM) {
    return {type: 'offPath', distanceM: getRemainingM(progress)};
  }
  const turn = track.turns.find(candidate => candidate.alongM + OVERRUN_M > alongM);
  return turn
    ? {type: 'turn', turn, distanceM: Math.max(0, turn.alongM - alongM)}
    : {type: 'destination', distanceM: getRemainingM(progress)};
}
