import {type ReactElement, useMemo, useState} from 'react';
import {useAnimatedReaction} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {CITIES} from '../../assets/strings/en/cities';
import {assignCaptionSides, PIN_RADIUS, selectVisibleCities} from '../../domain/map/captions';
import {buildPinIndex, listPins, type MapPin} from '../../domain/map/clusters';
import {CITY_ZOOM} from '../../domain/map/projection';
import {useFacingDirection} from '../../hooks/useFacingDirection';
import type {MapNavigation} from '../../hooks/useMapNavigation';
import type {City, MapViewport} from '../../models/map';
import type {Building, Place} from '../../models/place';
import {useAppSelector} from '../../redux/hooks';
import {selectPosition} from '../../redux/slices/positionSlice';
import type {MapMarker} from '../../services/device/map';
import {AppMap} from './AppMap';
import {buildCityMarker, buildPinMarker, CITY_DOT_RADIUS} from './BrowsingMarkers';
import {buildCaptionMarker} from './Caption';
import {HEADING_STEP_DEG} from './UserMarker';

/** Markers this many points beyond each edge are mounted, so that a short drag finds them there. */
const MARKER_MARGIN = 60;

interface BrowsingMapProps {
  mapNavigation: MapNavigation;
  places: readonly Place[];
  buildings: readonly Building[];
  onPlacePress(place: Place): void;
}

function buildCaptionMarkers(pins: MapPin[], cities: City[], viewport: MapViewport): MapMarker[] {
  const sides = assignCaptionSides(pins, viewport);
  return [
    ...pins.flatMap(({place: {id, name}, coordinate}, index) => {
      const side = sides[index];
      return side ? [buildCaptionMarker(id, coordinate, {name, side, gap: PIN_RADIUS})] : [];
    }),
    ...cities.map(city =>
      buildCaptionMarker(city.name, city, {name: city.name, side: 'below', gap: CITY_DOT_RADIUS}),
    ),
  ];
}

/** The interactive map: cities from afar, then clustered place pins, and the user. */
export function BrowsingMap({
  mapNavigation: {target, viewport, moveTo, reportViewport},
  places,
  buildings,
  onPlacePress,
}: BrowsingMapProps): ReactElement {
  const {width, height} = useSafeAreaFrame();
  const position = useAppSelector(selectPosition);
  const {facingDeg, sensor} = useFacingDirection(position !== null, HEADING_STEP_DEG);
  const [headingDeg, setHeadingDeg] = useState<number | null>(null);
  useAnimatedReaction(
    () => facingDeg.get(),
    current => scheduleOnRN(setHeadingDeg, current),
  );

  const pinIndex = useMemo(() => buildPinIndex(places), [places]);
  const markers = useMemo(() => {
    const size = {width: width + 2 * MARKER_MARGIN, height: height + 2 * MARKER_MARGIN};
    const pins = listPins(pinIndex, viewport, size);
    const cities = selectVisibleCities(CITIES, viewport, size);
    const handlePinPress = ({coordinate, place, cluster}: MapPin): void =>
      cluster ? moveTo({center: coordinate, zoom: cluster.expansionZoom}) : onPlacePress(place);
    return [
      ...buildCaptionMarkers(pins, cities, viewport),
      ...pins.map(pin => buildPinMarker(pin, () => handlePinPress(pin))),
      ...cities.map(city => buildCityMarker(city, () => moveTo({center: city, zoom: CITY_ZOOM}))),
    ];
  }, [height, moveTo, onPlacePress, pinIndex, viewport, width]);

  return (
    <>
      {sensor}
      <AppMap
        framing={target}
        places={places}
        buildings={buildings}
        user={position && {position, headingDeg}}
        markers={markers}
        onViewportChange={reportViewport}
      />
    </>
  );
}
