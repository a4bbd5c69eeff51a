import {useEffect, useState} from 'react';
import type {Place} from '../models/place';
import {startDescriptionWatch} from '../redux/actions/sourceActions';
import {useAppDispatch} from '../redux/hooks';
import {describeFromSummary, type PlaceDescription} from '../services/sources/watchDescription';

/** Starts from the place's summary, so the caller must be keyed by `place.id`. */
export function usePlaceDescription(place: Place): PlaceDescription {
  const dispatch = useAppDispatch();
  const [description, setDescription] = useState(() => describeFromSummary(place));
  useEffect(() => dispatch(startDescriptionWatch(place, setDescription)), [dispatch, place]);
  return description;
}
