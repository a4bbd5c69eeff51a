import {createSelector, type UnknownAction} from '@reduxjs/toolkit';
import {i18n} from '../../assets/strings/i18n';
import {findNextUtterance, SKIP_SECONDS} from '../../domain/narration/timeline';
import type {Place} from '../../models/place';
import type {NotificationControl} from '../../services/device/backgroundSession';
import type {Services} from '../../services/services';
import type {SpeechArbiter} from '../../services/speechArbiter';
import {loadBestSource} from '../actions/sourceActions';
import type {RootState} from '../rootReducer';
import {
  narrationAdvanced,
  narrationClosed,
  narrationFailed,
  narrationLoaded,
  narrationPaused,
  narrationPlayed,
  narrationSeeked,
  narrationSkipped,
  selectNarration,
  selectNarrationStatus,
} from '../slices/narrationSlice';
import type {AppStore} from '../store';
import {observeSelector} from './observeSelector';

/** A paused story stays on the lock screen this long; the session keeps the processor awake. */
export const PAUSED_SESSION_TIMEOUT_MS = 10 * 60_000;

interface BackgroundState {
  place: Place;
  isPaused: boolean;
}

const selectBackgroundState = createSelector(
  [(state: RootState) => state.narration.place, selectNarrationStatus],
  (place, status): BackgroundState | null =>
    place && ['loading', 'playing', 'paused'].includes(status)
      ? {place, isPaused: status === 'paused'}
      : null,
);

/** Loads and speaks the story that the narration state names. */
export function startNarrationEffects(
  store: AppStore,
  {backgroundSession}: Services,
  speechArbiter: SpeechArbiter,
): void {
  const {dispatch} = store;

  async function loadContent(place: Place, signal: AbortSignal): Promise<void> {
    const source = await dispatch(loadBestSource(place));
    if (!signal.aborted) {
      dispatch(narrationLoaded(source));
    }
  }

  async function speakNextUtterance(signal: AbortSignal): Promise<UnknownAction | null> {
    const {content, offset, rate} = selectNarration(store.getState());
    const utterance = content && findNextUtterance(content.timeline, offset);
    if (!utterance) {
      return narrationSeeked(Infinity);
    }
    const {text, startOffset, endOffset} = utterance;
    const onWordStart = (index: number): unknown =>
      dispatch(narrationAdvanced(startOffset + index));
    const outcome = await speechArbiter.speakNarration(
      {text, language: content.source.language, rate, onWordStart},
      signal,
    );
    switch (outcome) {
      case 'finished':
        return narrationAdvanced(endOffset);
      case 'interrupted':
        return null;
      case 'stopped':
        return narrationPaused();
      default:
        return narrationFailed(outcome);
    }
  }

  /** Every action that ends playback also aborts `signal`. */
  async function playContent(_restartCount: number, signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const action = await speakNextUtterance(signal);
      if (action && !signal.aborted) {
        dispatch(action);
      }
    }
  }

  function buildControls(isPaused: boolean): NotificationControl[] {
    const buildControl = (label: string, action: UnknownAction): NotificationControl => ({
      label,
      onPress: () => dispatch(action),
    });
    return isPaused
      ? [
          buildControl(i18n.t('narration.play'), narrationPlayed()),
          buildControl(i18n.t('narration.stop'), narrationClosed()),
        ]
      : [
          buildControl(i18n.t('narration.skipBackShort'), narrationSkipped(-SKIP_SECONDS)),
          buildControl(i18n.t('narration.pause'), narrationPaused()),
          buildControl(i18n.t('narration.skipForwardShort'), narrationSkipped(SKIP_SECONDS)),
        ];
  }

  function holdBackgroundSession({place, isPaused}: BackgroundState, signal: AbortSignal): void {
    const endActivity = (): void => backgroundSession.endActivity('narration');
    const pauseTimer = isPaused ? setTimeout(endActivity, PAUSED_SESSION_TIMEOUT_MS) : undefined;
    backgroundSession.showActivity('narration', {
      title: place.name,
      body: i18n.t(isPaused ? 'narration.status.paused' : 'narration.title'),
      controls: buildControls(isPaused),
    });
    signal.addEventListener('abort', () => {
      clearTimeout(pauseTimer);
      if (!selectBackgroundState(store.getState())) {
        endActivity();
      }
    });
  }

  observeSelector(store, selectBackgroundState, holdBackgroundSession);
  observeSelector(
    store,
    ({narration}) => (narration.status === 'loading' ? narration.place : null),
    loadContent,
  );
  observeSelector(
    store,
    ({narration}) => (narration.status === 'playing' ? narration.restartCount : null),
    playContent,
  );
}
