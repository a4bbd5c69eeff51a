import SearchX from 'lucide-react-native/icons/search-x';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {computeBearingDeg} from '../../domain/geo/sphere';
import {listCategories, type NearbyPlace} from '../../domain/nearby/nearbyPlaces';
import {createPlaceMatcher, NO_FILTER} from '../../domain/nearby/placeFilter';
import {useDistanceFormatter} from '../../hooks/useDistanceFormatter';
import {useFacingDirection} from '../../hooks/useFacingDirection';
import type {Coordinate} from '../../models/geo';
import type {Place} from '../../models/place';
import {EmptyState} from '../common/EmptyState';
import {PlaceList} from '../common/PlaceList';
import {FilterBar} from './FilterBar';
import {NearbyRow} from './NearbyRow';

/** A smaller change of an arrow is not visible, so it causes no render. */
const ARROW_STEP_DEG = 2;

interface NearbyListProps {
  nearbyPlaces: NearbyPlace[];
  position: Coordinate;
  onSelect(place: Place): void;
}

export function NearbyList({nearbyPlaces, position, onSelect}: NearbyListProps): ReactElement {
  const {t} = useTranslation();
  const formatDistance = useDistanceFormatter();
  const {facingDeg, sensor} = useFacingDirection(true, ARROW_STEP_DEG);
  const [filter, setFilter] = useState(NO_FILTER);
  const matchesFilter = createPlaceMatcher(filter);
  const matches = nearbyPlaces.filter(({place}) => matchesFilter(place));

  function renderRow({item: {place, nearestPoint, distanceM}}: {item: NearbyPlace}): ReactElement {
    const bearingDeg = computeBearingDeg(position, nearestPoint ?? position);
    return (
      <NearbyRow
        place={place}
        distance={nearestPoint && formatDistance(distanceM)}
        bearingDeg={Math.round(bearingDeg / ARROW_STEP_DEG) * ARROW_STEP_DEG}
        facingDeg={facingDeg}
        onPress={onSelect}
      />
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.list}>
      {sensor}
      <FilterBar filter={filter} categories={listCategories(nearbyPlaces)} onChange={setFilter} />
      {matches.length > 0 ? (
        // The key returns the list to its top when the filter changes.
        <PlaceList
          key={JSON.stringify(filter)}
          data={matches}
          keyExtractor={({place}) => place.id}
          renderItem={renderRow}
        />
      ) : (
        <EmptyState
          icon={SearchX}
          title={t('nearby.noMatch.title')}
          description={t('nearby.noMatch.description')}
          actions={[{label: t('nearby.noMatch.showAll'), onPress: () => setFilter(NO_FILTER)}]}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
});
