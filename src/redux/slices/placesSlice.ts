import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AreaStatus} from '../../models/area';
import type {Building, Place} from '../../models/place';

/** What surrounds the user. The arrays are unsorted, and an unchanged item keeps its identity. */
interface PlacesState {
  status: AreaStatus;
  places: readonly Place[];
  buildings: readonly Building[];
}

const initialState: PlacesState = {status: 'loading', places: [], buildings: []};

export const placesSlice = createSlice({
  name: 'places',
  initialState,
  reducers: {
    surroundingsChanged: (_state: PlacesState, {payload}: PayloadAction<PlacesState>) => payload,
  },
  selectors: {
    selectPlacesStatus: state => state.status,
    selectPlaces: state => state.places,
    selectBuildings: state => state.buildings,
  },
});

export const {surroundingsChanged} = placesSlice.actions;
export const {selectPlacesStatus, selectPlaces, selectBuildings} = placesSlice.selectors;
