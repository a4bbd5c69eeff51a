import {createAction, type Reducer} from '@reduxjs/toolkit';
import {transitionGuidance} from '../../domain/guidance/guidanceMachine';
import {type GuidanceEvent, IDLE_SESSION} from '../../domain/guidance/guidanceSession';
import type {GuidanceSession} from '../../models/guidance';

export const guidanceEventOccurred = createAction<GuidanceEvent>('guidance/eventOccurred');

/** A plain reducer: Immer would wrap every vertex of the route in a proxy on each sample. */
const reducer: Reducer<GuidanceSession> = (session = IDLE_SESSION, action) =>
  guidanceEventOccurred.match(action) ? transitionGuidance(session, action.payload) : session;

export const guidanceSlice = {reducerPath: 'guidance', reducer} as const;

export function selectGuidanceSession(state: {guidance: GuidanceSession}): GuidanceSession {
  return state.guidance;
}
