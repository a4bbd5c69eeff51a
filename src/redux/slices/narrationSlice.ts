import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  convertToCharacters,
  createTimeline,
  snapOffset,
  type Timeline,
} from '../../domain/narration/timeline';
import type {Place} from '../../models/place';
import type {SourceRecord} from '../../models/source';

export type NarrationStatus =
  'idle' | 'loading' | 'playing' | 'paused' | 'finished' | 'voiceUnavailable' | 'failed';

export interface NarrationState {
  status: NarrationStatus;
  place: Place | null;
  /** Null until it has loaded. */
  content: {source: SourceRecord; timeline: Timeline} | null;
  /** The index in the text of the word that is being spoken. */
  offset: number;
  rate: number;
  /** Counts the changes that make speech start again from `offset`. */
  restartCount: number;
}

const initialState: NarrationState = {
  status: 'idle',
  place: null,
  content: null,
  offset: 0,
  rate: 1,
  restartCount: 0,
};

function seekTo(state: NarrationState, offset: number): void {
  if (!state.content) {
    return;
  }
  state.offset = snapOffset(state.content.timeline, offset);
  state.restartCount++;
  if (state.offset === state.content.timeline.text.length) {
    state.status = 'finished';
  } else if (state.status === 'finished') {
    state.status = 'paused';
  }
}

export const narrationSlice = createSlice({
  name: 'narration',
  initialState,
  reducers: {
    /** The current place plays on from its position, unless it has been heard to the end. */
    narrationOpened(state, {payload: place}: PayloadAction<Place>) {
      const isResumable =
        state.place?.id === place.id && state.content && state.status !== 'finished';
      return isResumable
        ? {...state, status: 'playing'}
        : {...initialState, status: 'loading', place, rate: state.rate};
    },
    narrationLoaded(state, {payload: source}: PayloadAction<SourceRecord>) {
      state.content = {source, timeline: createTimeline(source.text, source.language)};
      state.status = 'playing';
    },
    narrationPlayed(state) {
      if (state.content) {
        state.offset = state.status === 'finished' ? 0 : state.offset;
        state.status = 'playing';
      }
    },
    narrationPaused(state) {
      state.status = state.status === 'playing' ? 'paused' : state.status;
    },
    narrationAdvanced(state, {payload: offset}: PayloadAction<number>) {
      state.offset = offset;
    },
    narrationSeeked: (state, {payload: offset}: PayloadAction<number>) => seekTo(state, offset),
    narrationSkipped(state, {payload: seconds}: PayloadAction<number>) {
      if (state.content) {
        seekTo(
          state,
          state.offset + convertToCharacters(state.content.timeline, seconds, state.rate),
        );
      }
    },
    narrationRateChanged(state, {payload: rate}: PayloadAction<number>) {
      state.rate = rate;
      state.restartCount++;
    },
    narrationFailed(state, {payload}: PayloadAction<'voiceUnavailable' | 'failed'>) {
      state.status = payload;
    },
    narrationClosed: state => ({...initialState, rate: state.rate}),
  },
  selectors: {
    selectNarration: state => state,
    selectNarrationStatus: state => state.status,
    /** Null while the state still holds the story of another place. */
    selectNarrationContent: (state, placeId: string) =>
      state.place?.id === placeId ? state.content : null,
  },
});

export const {
  narrationOpened,
  narrationLoaded,
  narrationPlayed,
  narrationPaused,
  narrationAdvanced,
  narrationSeeked,
  narrationSkipped,
  narrationRateChanged,
  narrationFailed,
  narrationClosed,
} = narrationSlice.actions;
export const {selectNarration, selectNarrationContent, selectNarrationStatus} =
  narrationSlice.selectors;
