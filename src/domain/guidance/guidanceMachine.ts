import type {
  ActiveSession,
  ArrivedSession,
  FailedSession,
  GuidanceFailure,
  GuidanceSession,
  Prompt,
  RoutingSession,
} from '../../models/guidance';
import type {PositionSample} from '../../models/pose';
import type {Route} from '../../models/route';
import {type GuidanceEvent, isTracking} from './guidanceSession';
import {updatePositionEstimate} from './positionFilter';
import {getDeparture, isApproaching, isPromptObsolete, takeTurnPrompts} from './prompts';
import {advanceProgress, hasArrived, isOffRoute} from './routeProgress';
import {createRouteTrack} from './routeTrack';

const LOCATION_TIMEOUT_MS = 30_000;
const MIN_REROUTE_INTERVAL_MS = 15_000;
/** A less accurate position can neither leave the route nor arrive. */
export const MAX_USABLE_ACCURACY_M = 25;
const OFF_ROUTE_SAMPLE_COUNT = 3;

type TrackingSession = RoutingSession | ActiveSession;
type StartEvent = Extract<GuidanceEvent, {type: 'started'}>;

function endInArrival({id, place, startedAt}: TrackingSession): ArrivedSession {
  return {state: 'arrived', id, place, startedAt, announcement: [{type: 'arrival'}]};
}

function endInFailure(
  {id, place, startedAt}: TrackingSession,
  failure: GuidanceFailure,
): FailedSession {
  const announcement: Prompt[] = [{type: 'failure', failure}];
  return {state: 'failed', id, place, startedAt, failure, announcement};
}

function startSession({id, place, hasLocationPermission, at}: StartEvent): GuidanceSession {
  const session: RoutingSession = {
    state: 'routing',
    id,
    place,
    startedAt: at,
    lastSampleAt: at,
    position: null,
    routeRequest: null,
    announcement: null,
  };
  return hasLocationPermission
    ? session
    : {...endInFailure(session, 'locationUnavailable'), announcement: null};
}

function isAtDestination({position, progress}: ActiveSession): boolean {
  return position.accuracyM <= MAX_USABLE_ACCURACY_M && hasArrived(progress, position);
}

/** Drops the queued prompts that are obsolete, and announces the rest if the voice is free. */
function flushPrompts(session: ActiveSession): ActiveSession {
  const prompts = session.queuedPrompts.filter(
    prompt => !isPromptObsolete(prompt, session.progress),
  );
  return session.announcement || prompts.length === 0
    ? {...session, queuedPrompts: prompts}
    : {...session, announcement: prompts, queuedPrompts: []};
}

function queueDuePrompts(session: ActiveSession): ActiveSession {
  const {prompts, progress} = takeTurnPrompts(session.progress);
  const isApproachDue = !session.hasPromptedApproach && isApproaching(progress);
  const approachPrompts: Prompt[] = isApproachDue ? [{type: 'approach'}] : [];
  return flushPrompts({
    ...session,
    progress,
    hasPromptedApproach: session.hasPromptedApproach || isApproachDue,
    queuedPrompts: [...session.queuedPrompts, ...prompts, ...approachPrompts],
  });
}

function followRoute(session: TrackingSession, route: Route): GuidanceSession {
  if (!session.routeRequest || !session.position) {
    return session;
  }
  const track = createRouteTrack(route);
  const progress = {track, alongM: 0, nextPromptIndex: 0};
  const isReroute = session.state === 'active';
  const active: ActiveSession = {
    ...session,
    state: 'active',
    position: session.position,
    routeRequest: null,
    progress,
    queuedPrompts: [
      {type: 'departure', departure: getDeparture(track), remainingM: track.lengthM, isReroute},
    ],
    // On a route this short the departure prompt already gives the distance.
    hasPromptedApproach: isApproaching(progress),
    offRouteCount: 0,
    lastRerouteAt: isReroute ? session.lastRerouteAt : -Infinity,
  };
  return isAtDestination(active) ? endInArrival(active) : queueDuePrompts(active);
}

function countOffRouteSamples(session: ActiveSession, sample: PositionSample): number {
  if (sample.accuracyM > MAX_USABLE_ACCURACY_M) {
    return session.offRouteCount;
  }
  return isOffRoute(session.progress, sample) ? session.offRouteCount + 1 : 0;
}

function trackActiveSample(previous: ActiveSession, sample: PositionSample): GuidanceSession {
  const position = updatePositionEstimate(previous.position, sample);
  const isUsable = position.outlierCount === 0 && position.accuracyM <= MAX_USABLE_ACCURACY_M;
  const session: ActiveSession = {
    ...previous,
    position,
    progress: isUsable ? advanceProgress(previous.progress, position) : previous.progress,
    offRouteCount: countOffRouteSamples(previous, sample),
  };

  if (isAtDestination(session)) {
    return endInArrival(session);
  }
  if (session.routeRequest) {
    return session;
  }
  if (session.offRouteCount < OFF_ROUTE_SAMPLE_COUNT) {
    return queueDuePrompts(session);
  }
  if (session.lastSampleAt - session.lastRerouteAt < MIN_REROUTE_INTERVAL_MS) {
    return {...session, queuedPrompts: []};
  }
  return {
    ...session,
    routeRequest: {from: position, to: session.place.featurePoint},
    lastRerouteAt: session.lastSampleAt,
    announcement: [{type: 'offRoute'}],
    queuedPrompts: [],
  };
}

function trackSample(session: TrackingSession, sample: PositionSample): GuidanceSession {
  if (session.state === 'active') {
    return trackActiveSample(session, sample);
  }
  return {
    ...session,
    position: updatePositionEstimate(session.position, sample),
    routeRequest: session.routeRequest ?? {from: sample, to: session.place.featurePoint},
  };
}

function endAnnouncement(session: GuidanceSession): GuidanceSession {
  return session.state === 'active'
    ? flushPrompts({...session, announcement: null})
    : {...session, announcement: null};
}

/**
 * idle → routing → active → arrived | cancelled | failed. The caller performs what the session
 * holds: it requests `routeRequest` and speaks `announcement`, and abandons either when it changes.
 */
export function transitionGuidance(
  session: GuidanceSession,
  event: GuidanceEvent,
): GuidanceSession {
  switch (event.type) {
    case 'started':
      return startSession(event);
    case 'cancelled':
      return {state: 'cancelled', announcement: null};
    case 'announcementEnded':
      return endAnnouncement(session);
  }

  if (!isTracking(session)) {
    return session;
  }
  switch (event.type) {
    case 'positionSampled':
      return trackSample({...session, lastSampleAt: event.at}, event.sample);
    case 'clockTicked':
      return event.at - session.lastSampleAt >= LOCATION_TIMEOUT_MS
        ? endInFailure(session, 'locationLost')
        : session;
    case 'routeReceived':
      return followRoute(session, event.route);
    case 'failed':
      return endInFailure(session, event.failure);
    case 'arrivalConfirmed':
      return endInArrival(session);
  }
}
