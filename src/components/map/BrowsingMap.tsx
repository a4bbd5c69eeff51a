import {type ReactElement, useMemo, useState} from 'react';
import {useAnimatedReaction} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {CITIES} from '../../assets/strings/en/cities';
import {assignCaptionSides, selectVisibleCities} from '../../domain/map/captions';
import {buildPinIndex, listPins, type MapPin} from '../../domain/map/clusters';
import {CITY_ZOOM} from '../../domain/map/projection';
import {useFacingDirection} from '../../hooks/useFacingDirection';
import type {MapNavigation} from '../../hooks/useMapNavigation';
import type {Building, Place} from '../../models/place';
import {useAppSelector} from '../../redux/hooks';
import {selectPosition} from '../../redux/slices/positionSlice';
import {AppMap} from './AppMap';
import {buildCityMarker, buildPinMarker} from './BrowsingMarkers';
import {HEADING_STEP_DEG} from './UserMarker';

/** Markers this many points beyond each edge are mounted, so that a short drag finds them there. */
const MARKER_MARGIN = 60;

interface BrowsingMapProps {
  mapNavigation: MapNavigation;
  places: readonly Place[];
  buildings: readonly Building[];
  onPlacePress(place: Place): void;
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
    const captionSides = assignCaptionSides(pins, viewport);
    const handlePinPress = ({coordinate, place, cluster}: MapPin): void =>
      cluster ? moveTo({center: coordinate, zoom: cluster.expansionZoom}) : onPlacePress(place);
    return [
      ...pins.map((pin, index) =>
        buildPinMarker(pin, captionSides[index], () => handlePinPress(pin)),
      ),
      ...selectVisibleCities(CITIES, viewport, size).map(city =>
        buildCityMarker(city, () => moveTo({center: city, zoom: CITY_ZOOM})),
      ),
    ].reverse();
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
