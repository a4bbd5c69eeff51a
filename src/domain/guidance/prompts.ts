import type {Departure, Prompt, RouteProgress, RouteTrack, Turn} from '../../models/guidance';
import {computeBearingDeg} from '../geo/sphere';
import {getRemainingM} from './routeProgress';
import {getTrackCoordinate} from './routeTrack';

/** About 18 s of walking: enough for GPS error and a prompt that is still being spoken. */
const TURN_PROMPT_DISTANCE_M = 25;
export const APPROACH_PROMPT_DISTANCE_M = 50;
/** The stretch whose direction the first prompt names. */
const DEPARTURE_LENGTH_M = 15;
/** A user who misses a turn is matched to its corner, give or take rounding. */
const CORNER_TOLERANCE_M = 0.1;

export function getDeparture(track: RouteTrack): Departure {
  const isOffPath = track.pathStartM > 0;
  // Without a gap the first segment is only the GPS error, so the direction starts after it.
  const startM = isOffPath ? 0 : track.vertices[1].alongM;
  const firstTurnM = track.turns.find(({alongM}) => alongM > startM)?.alongM ?? Infinity;
  const [from, to] = [startM, Math.min(startM + DEPARTURE_LENGTH_M, firstTurnM)].map(alongM =>
    getTrackCoordinate(track, alongM),
  );
  return {bearingDeg: computeBearingDeg(from, to), streetName: track.firstStreetName, isOffPath};
}

function isTurnAhead(turn: Turn | undefined, {alongM}: RouteProgress): boolean {
  return turn !== undefined && turn.alongM > alongM + CORNER_TOLERANCE_M;
}

/** Returns a prompt for each turn that has come within range, and the progress that records them. */
export function takeTurnPrompts(progress: RouteProgress): {
  prompts: Prompt[];
  progress: RouteProgress;
} {
  const {track, alongM, nextPromptIndex} = progress;
  const dueTurns = track.turns
    .slice(nextPromptIndex)
    .filter(turn => turn.alongM - alongM <= TURN_PROMPT_DISTANCE_M);
  return {
    prompts: dueTurns.map((turn, index) => ({
      type: 'turn',
      turn,
      distanceM: turn.alongM - alongM,
      followsTurn: isTurnAhead(track.turns[nextPromptIndex + index - 1], progress),
    })),
    progress: {...progress, nextPromptIndex: nextPromptIndex + dueTurns.length},
  };
}

export function isApproaching(progress: RouteProgress): boolean {
  return getRemainingM(progress) <= APPROACH_PROMPT_DISTANCE_M;
}

/** The end of the path is worth saying even after it has been passed. */
export function isPromptObsolete(prompt: Prompt, progress: RouteProgress): boolean {
  return (
    prompt.type === 'turn' &&
    prompt.turn.type !== 'leavePath' &&
    !isTurnAhead(prompt.turn, progress)
  );
}
