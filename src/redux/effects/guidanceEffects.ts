import {AccessibilityInfo} from 'react-native';
import {formatAnnouncement, formatGuidanceStatus} from '../../assets/strings/formatGuidance';
import {i18n} from '../../assets/strings/i18n';
import {type GuidanceEvent, isTracking} from '../../domain/guidance/guidanceSession';
import type {GuidanceFailure, Prompt, RouteRequest} from '../../models/guidance';
import type {ApiFailure} from '../../services/api/api';
import type {HapticFeedback} from '../../services/device/haptics';
import type {Services} from '../../services/services';
import type {SpeechArbiter} from '../../services/speechArbiter';
import {stopGuidance} from '../actions/guidanceActions';
import type {RootState} from '../rootReducer';
import {guidanceEventOccurred} from '../slices/guidanceSlice';
import type {AppStore} from '../store';
import {observeSelector} from './observeSelector';

const CLOCK_INTERVAL_MS = 1000;

const ROUTE_FAILURES: Record<ApiFailure['kind'], GuidanceFailure> = {
  unreachable: 'serverUnreachable',
  areaLoading: 'areaLoading',
  areaNotCovered: 'routeNotFound',
  routeNotFound: 'routeNotFound',
  routeTooLong: 'tooFar',
};

const PROMPT_HAPTICS: Record<Prompt['type'], HapticFeedback> = {
  departure: 'tick',
  turn: 'tick',
  approach: 'tick',
  offRoute: 'warning',
  arrival: 'success',
  failure: 'warning',
};

/** Includes the final announcement, before which the system must not suspend the app. */
function selectRunningSessionId({guidance}: RootState): string | null {
  return isTracking(guidance) || guidance.announcement ? guidance.id : null;
}

/** Performs what the guidance session asks for, and feeds the results back as events. */
export function startGuidanceEffects(
  store: AppStore,
  {api, backgroundSession, haptics, location}: Services,
  speechArbiter: SpeechArbiter,
): void {
  function sendEvent(event: GuidanceEvent): void {
    store.dispatch(guidanceEventOccurred(event));
  }

  function trackPosition(_sessionId: string, signal: AbortSignal): void {
    const clock = setInterval(
      () => sendEvent({type: 'clockTicked', at: Date.now()}),
      CLOCK_INTERVAL_MS,
    );
    const stopWatching = location.watchPosition({
      continuesInBackground: true,
      onSample: sample => sendEvent({type: 'positionSampled', sample, at: Date.now()}),
      // The user has until the location timeout to switch them back on.
      onServicesDisabled: () => {},
    });
    signal.addEventListener('abort', () => {
      clearInterval(clock);
      stopWatching();
      backgroundSession.endActivity('guidance');
    });
  }

  async function requestRoute(request: RouteRequest, signal: AbortSignal): Promise<void> {
    const result = await api.fetchRoute(request.from, request.to);
    if (!signal.aborted) {
      sendEvent(
        result.kind === 'ok'
          ? {type: 'routeReceived', route: result.value}
          : {type: 'failed', failure: ROUTE_FAILURES[result.kind]},
      );
    }
  }

  async function announcePrompts(prompts: Prompt[], signal: AbortSignal): Promise<void> {
    const {guidance, settings} = store.getState();
    if (!guidance.announcement) {
      return;
    }
    const text = formatAnnouncement(prompts, guidance.place, settings.units);
    haptics.playFeedback(PROMPT_HAPTICS[prompts[0].type]);
    const outcome = settings.voice
      ? await speechArbiter.speakPrompt({text, language: i18n.language, rate: 1}, signal)
      : null;
    if (signal.aborted) {
      return;
    }
    // A screen reader must not talk over the voice, nor repeat each turn after it.
    if (outcome !== 'finished' || !isTracking(guidance)) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    sendEvent({type: 'announcementEnded'});
  }

  function showNotification(title: string): void {
    const {guidance} = store.getState();
    if (isTracking(guidance)) {
      backgroundSession.showActivity('guidance', {
        title,
        body: i18n.t('guidance.walkingTo', {name: guidance.place.name}),
        controls: [{label: i18n.t('guidance.stop'), onPress: () => store.dispatch(stopGuidance())}],
      });
    }
  }

  observeSelector(store, selectRunningSessionId, trackPosition);
  observeSelector(
    store,
    ({guidance}) => (isTracking(guidance) ? guidance.routeRequest : null),
    requestRoute,
  );
  observeSelector(store, ({guidance}) => guidance.announcement, announcePrompts);
  observeSelector(
    store,
    ({guidance}) => (isTracking(guidance) ? formatGuidanceStatus(guidance) : null),
    showNotification,
  );
}
