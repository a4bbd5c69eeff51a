import {createSlice} from '@reduxjs/toolkit';
import type {Building, Place} from '../../models/place';

/** `ready` means that the places around the user are known, from the server or the cache. */
export type PlacesStatus = 'loading' | 'ready' | 'areaLoading' | 'areaNotCovered' | 'offline';

interface PlacesState {
  status: PlacesStatus;
  places: readonly Place[];
  buildings: readonly Building[];
}

const initialState: PlacesState = {status: 'loading', places: [], buildings: []};

export const placesSlice = createSlice({
  name: 'places',
  initialState,
  reducers: {},
  selectors: {
    selectPlacesStatus: state => state.status,
    selectPlaces: state => state.places,
    selectBuildings: state => state.buildings,
  },
});

export const {selectPlacesStatus, selectPlaces, selectBuildings} = placesSlice.selectors;
