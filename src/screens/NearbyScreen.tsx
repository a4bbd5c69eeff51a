import MapIcon from 'lucide-react-native/icons/map';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {CurvedHeader} from '../components/common/CurvedHeader';
import {IconButton} from '../components/common/IconButton';
import {Screen} from '../components/common/Screen';
import {NearbyList} from '../components/nearby/NearbyList';
import {NearbyPlaceholder} from '../components/nearby/NearbyPlaceholder';
import {PlaceSheet} from '../components/place/PlaceSheet';
import {createNearbyTracker, NEARBY_RADIUS_M} from '../domain/nearby/nearbyPlaces';
import {useDistanceFormatter} from '../hooks/useDistanceFormatter';
import {useSelectedPlace} from '../hooks/useSelectedPlace';
import {usePositionWatch} from '../hooks/usePositionWatch';
import type {ScreenProps} from '../navigation/routes';
import {useAppSelector} from '../redux/hooks';
import {selectPlaces} from '../redux/slices/placesSlice';
import {selectPosition} from '../redux/slices/positionSlice';

export function NearbyScreen({navigation}: ScreenProps<'Nearby'>): ReactElement {
  const {t} = useTranslation();
  const radius = useDistanceFormatter()(NEARBY_RADIUS_M);
  const position = useAppSelector(selectPosition);
  const places = useAppSelector(selectPlaces);
  const {selection, selectPlace, clearSelection} = useSelectedPlace();
  usePositionWatch();

  const listNearbyPlaces = useMemo(() => createNearbyTracker(places), [places]);
  const nearbyPlaces = useMemo(
    () => (position ? listNearbyPlaces(position) : []),
    [listNearbyPlaces, position],
  );
  const placeCount = nearbyPlaces.length;
  const countKey = placeCount === 1 ? 'nearby.countOne' : 'nearby.countOther';
  const openMap = (): void => navigation.navigate('Map');

  return (
    <Screen sheet={selection && <PlaceSheet selection={selection} onClose={clearSelection} />}>
      <CurvedHeader
        title={t('nearby.title')}
        description={t(placeCount > 0 ? countKey : 'nearby.description', {placeCount, radius})}
        action={
          <IconButton
            icon={MapIcon}
            variant="inverse"
            accessibilityLabel={t('nearby.openMap')}
            onPress={openMap}
          />
        }
      />
      {position && placeCount > 0 ? (
        <NearbyList nearbyPlaces={nearbyPlaces} position={position} onSelect={selectPlace} />
      ) : (
        <NearbyPlaceholder onOpenMap={openMap} />
      )}
    </Screen>
  );
}
