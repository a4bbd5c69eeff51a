import {useIsFocused} from '@react-navigation/native';
import LocateOff from 'lucide-react-native/icons/locate-off';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN, spacing} from '../assets/theme/tokens';
import {PromptSheet} from '../components/common/PromptSheet';
import {Screen} from '../components/common/Screen';
import {BrowsingMap} from '../components/map/BrowsingMap';
import {DownloadPill} from '../components/map/DownloadPill';
import {MapControls} from '../components/map/MapControls';
import {MapSearch} from '../components/map/MapSearch';
import {MapStatus} from '../components/map/MapStatus';
import {MapTopBar} from '../components/map/MapTopBar';
import {StatusBarScrim} from '../components/map/StatusBarScrim';
import {PlaceSheet} from '../components/place/PlaceSheet';
import {useServices} from '../context/ServicesContext';
import {MIN_PLACES_ZOOM} from '../domain/map/projection';
import {getResultViewport, type MapSearchResult} from '../domain/map/searchMap';
import {useAreaContent} from '../hooks/useAreaContent';
import {useLocationProblem} from '../hooks/useLocationProblem';
import {type MapNavigation, useMapNavigation} from '../hooks/useMapNavigation';
import {useSelectedPlace} from '../hooks/useSelectedPlace';
import {usePositionWatch} from '../hooks/usePositionWatch';
import {useTheme} from '../hooks/useTheme';

function MapContent({mapNavigation}: {mapNavigation: MapNavigation}): ReactElement {
  const {viewport, moveTo, zoomBy, locateUser} = mapNavigation;
  const insets = useSafeAreaInsets();
  const locationProblem = useLocationProblem();
  const showsPlaces = viewport.zoom >= MIN_PLACES_ZOOM;
  const content = useAreaContent(showsPlaces ? viewport.center : null);
  const {selection, selectPlace, clearSelection} = useSelectedPlace();
  const [overlay, setOverlay] = useState<'search' | 'locationProblem' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  function handleLocate(): void {
    locateUser();
    setOverlay(locationProblem && 'locationProblem');
  }

  function handleSearchResult(result: MapSearchResult): void {
    closeOverlay();
    moveTo(getResultViewport(result));
    if (result.kind === 'place') {
      selectPlace(result.place);
    }
  }

  return (
    <>
      <View
        collapsable={false}
        style={StyleSheet.absoluteFill}
        aria-hidden={overlay !== null || selection !== null}>
        <BrowsingMap
          mapNavigation={mapNavigation}
          places={content.places}
          buildings={content.buildings}
          onPlacePress={selectPlace}
        />
        <StatusBarScrim />
        <View style={[styles.controls, {top: insets.top + spacing.sm}]}>
          <MapTopBar onSearch={() => setOverlay('search')} />
          <MapStatus content={showsPlaces ? content : null} />
        </View>
        <View style={[styles.controls, {bottom: Math.max(insets.bottom, spacing.sm)}]}>
          <MapControls canLocate={!locationProblem} onLocate={handleLocate} onZoom={zoomBy}>
            <DownloadPill
              mapNavigation={mapNavigation}
              hasPlaces={showsPlaces && content.status === 'ready' && content.places.length > 0}
            />
          </MapControls>
        </View>
      </View>
      {overlay === 'search' && (
        <MapSearch places={content.places} onSelect={handleSearchResult} onClose={closeOverlay} />
      )}
      {overlay === 'locationProblem' && locationProblem && (
        <PromptSheet
          icon={LocateOff}
          title={locationProblem.title}
          description={locationProblem.description}
          actions={locationProblem.remedies}
          onClose={closeOverlay}
        />
      )}
      {selection && <PlaceSheet selection={selection} onClose={clearSelection} />}
    </>
  );
}

export function MapScreen(): ReactElement {
  const {StatusBar} = useServices();
  const {isDark} = useTheme();
  const isFocused = useIsFocused();
  const mapNavigation = useMapNavigation();
  usePositionWatch();
  return (
    <Screen>
      {isFocused && !isDark && <StatusBar barStyle="dark-content" />}
      {mapNavigation && <MapContent mapNavigation={mapNavigation} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
});
