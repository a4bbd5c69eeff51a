import {useCallback, useState} from 'react';
import type {Place, PlaceSelection} from '../models/place';

interface SelectedPlace {
  selection: PlaceSelection | null;
  selectPlace(place: Place): void;
  clearSelection(): void;
}

/** Holds the subject of the Place sheet on a screen that browses places. */
export function useSelectedPlace(): SelectedPlace {
  const [selection, setSelection] = useState<PlaceSelection | null>(null);
  return {
    selection,
    selectPlace: useCallback(place => setSelection({place}), []),
    clearSelection: useCallback(() => setSelection(null), []),
  };
}
