import {formatAnnouncement} from '../../src/assets/strings/formatGuidance';
import {offsetCoordinate} from '../../src/domain/geo/localFrame';
import {computeDistanceM} from '../../src/domain/geo/sphere';
import {transitionGuidance} from '../../src/domain/guidance/guidanceMachine';
import {IDLE_SESSION} from '../../src/domain/guidance/guidanceSession';
import {getTrackCoordinate} from '../../src/domain/guidance/routeTrack';
import {buildPlace} from './builders';

const SPEED_M_PER_S = 1.4;
const NOISE_M = 5;
const JUMP_M = 40;
const JUMP_PROBABILITY = 0.02;
const SPOKEN_CHARACTERS_PER_SECOND = 15;
/** The walker waits this long at the destination for the arrival. */
const ARRIVAL_TIMEOUT_S = 30;

/** Adds Gaussian noise per axis and the occasional jump, neither of which `accuracyM` reveals. */
function buildNoisySample(position, at, random) {
  const noiseM = NOISE_M * Math.sqrt(-2 * Math.log(1 - random()));
  const noisy = offsetCoordinate(position, 360 * random(), noiseM);
  const jumpM = random() < JUMP_PROBABILITY ? JUMP_M : 0;
  return {...offsetCoordinate(noisy, 360 * random(), jumpM), accuracyM: NOISE_M, at};
}

/**
 * Walks `route` exactly, with one noisy sample a second and a voice that takes time to speak.
 * Any reroute is therefore needless; it ends the walk, which then does not count as arrived.
 */
export function replayWalk(route, random) {
  const [from, to] = [route.route[0], route.route.at(-1)].map(([lat, lon]) => ({lat, lon}));
  const place = buildPlace({featurePoint: to});
  let session = [
    {type: 'started', id: 'replay', place, hasLocationPermission: true, at: 0},
    {type: 'positionSampled', sample: {...from, accuracyM: NOISE_M, at: 0}, at: 0},
    {type: 'routeReceived', route},
  ].reduce(transitionGuidance, IDLE_SESSION);
  const sendEvent = event => (session = transitionGuidance(session, event));

  const track = session.progress?.track;
  const promptLeadsM = new Map(track?.turns.map(turn => [turn, []]));
  let walkedM = 0;
  let spokenAnnouncement = null;
  let speechEndS = 0;

  const durationS = (track?.lengthM ?? 0) / SPEED_M_PER_S + ARRIVAL_TIMEOUT_S;
  for (let timeS = 0; session.state === 'active' && timeS < durationS; timeS++) {
    if (session.routeRequest) {
      break;
    }
    if (timeS >= speechEndS && session.announcement === spokenAnnouncement) {
      sendEvent({type: 'announcementEnded'});
    }
    if (session.announcement && session.announcement !== spokenAnnouncement) {
      spokenAnnouncement = session.announcement;
      const text = formatAnnouncement(spokenAnnouncement, place, 'metric');
      speechEndS = timeS + text.length / SPOKEN_CHARACTERS_PER_SECOND;
      for (const {turn} of spokenAnnouncement.filter(({type}) => type === 'turn')) {
        promptLeadsM.get(turn).push(turn.alongM - walkedM);
      }
    }
    walkedM = Math.min(walkedM + SPEED_M_PER_S, track.lengthM);
    const at = 1000 * (timeS + 1);
    const sample = buildNoisySample(getTrackCoordinate(track, walkedM), at, random);
    sendEvent({type: 'positionSampled', sample, at});
  }

  return {
    hasArrived: session.state === 'arrived',
    hasRerouted: Boolean(session.routeRequest),
    finalDistanceM: computeDistanceM(track ? getTrackCoordinate(track, walkedM) : from, to),
    /** For each turn that the walker reached, its distance ahead at each prompt for it. */
    turnLeadsM: [...promptLeadsM]
      .filter(([turn]) => turn.alongM <= walkedM)
      .map(([, leadsM]) => leadsM),
  };
}

export function summarizeWalks(walks) {
  const computePercent = predicate => (100 * walks.filter(predicate).length) / walks.length;
  const turns = walks.flatMap(({turnLeadsM}) => turnLeadsM);
  const findMedian = values => values.sort((a, b) => a - b)[Math.floor(values.length / 2)];
  const arrivalDistancesM = walks.filter(walk => walk.hasArrived).map(walk => walk.finalDistanceM);
  return {
    walkCount: walks.length,
    arrivedPercent: computePercent(walk => walk.hasArrived),
    reroutedPercent: computePercent(walk => walk.hasRerouted),
    turnCount: turns.length,
    misannouncedTurnCount: turns.filter(leadsM => leadsM.length !== 1 || leadsM[0] <= 0).length,
    minTurnLeadM: Math.min(...turns.flat()),
    medianTurnLeadM: findMedian(turns.flat()),
    medianArrivalDistanceM: findMedian(arrivalDistancesM),
    maxArrivalDistanceM: Math.max(...arrivalDistancesM),
  };
}
