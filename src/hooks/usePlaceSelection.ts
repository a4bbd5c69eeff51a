import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {computePlaceDistanceM} from '../domain/geo/footprint';
import type {Place, PlaceSelection} from '../models/place';
import {recordIdentification, revertIdentification} from '../redux/actions/historyActions';
import {useAppStore} from '../redux/hooks';
import {selectPosition} from '../redux/slices/positionSlice';
import type {HistoryChange} from '../services/storage/HistoryDatabase';
import {useDistanceFormatter} from './useDistanceFormatter';

export interface PlaceChoice {
  place: Place;
  /** The identification's other candidates. */
  alternatives: Place[];
  chooseAlternative(alternative: Place): void;
}

/**
 * Announces an identification and records it in history; choosing an alternative replaces that
 * entry. The caller must be keyed by `selection.place.id`.
 */
export function usePlaceSelection(selection: PlaceSelection): PlaceChoice {
  const {t} = useTranslation();
  const store = useAppStore();
  const formatDistance = useDistanceFormatter();
  const [place, setPlace] = useState(selection.place);
  const lastChangeRef = useRef<Promise<HistoryChange | null>>(Promise.resolve(null));
  const {identification} = selection;

  const recordPlace = useEffectEvent((chosenPlace: Place) => {
    if (!identification) {
      return;
    }
    const position = selectPosition(store.getState());
    const distanceM = position
      ? computePlaceDistanceM(position, chosenPlace)
      : identification.distanceM;
    AccessibilityInfo.announceForAccessibility(
      t('place.identified', {
        name: chosenPlace.name,
        featureType: chosenPlace.featureType,
        distance: distanceM === 0 ? t('place.here') : formatDistance(distanceM),
      }),
    );
    lastChangeRef.current = lastChangeRef.current.then(async replacedChange => {
      const change = await store.dispatch(recordIdentification(chosenPlace, distanceM));
      if (replacedChange && replacedChange.placeId !== chosenPlace.id) {
        await store.dispatch(revertIdentification(replacedChange));
      }
      return change;
    });
  });

  useEffect(() => recordPlace(place), [place]);

  const candidates = identification ? [selection.place, ...identification.alternatives] : [];
  return {
    place,
    alternatives: candidates.filter(candidate => candidate.id !== place.id),
    chooseAlternative: setPlace,
  };
}
