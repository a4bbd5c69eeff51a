import {type ReactElement, useEffect, useRef, useState} from 'react';
import {PixelRatio, Platform, StyleSheet, useColorScheme, View} from 'react-native';
import MapView, {type LatLng, Marker, Polyline} from 'react-native-maps';
import {darkTheme, lightTheme} from '../../assets/theme/themes';
import {fromRegion, toRegion} from '../../domain/map/region';
import {splitRoute} from '../../domain/map/splitRoute';
import type {LatLon} from '../../models/geo';
import type {MapRoute} from '../../models/map';
import type {MapMarker, MapRendererProps} from './map';

const ROUTE_WIDTH = 5;
/** Android takes the pattern in pixels, iOS in points. */
const DASH_PATTERN = [6, 6].map(length =>
  Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(length) : length,
);
/** Hides Google's own pins, since `showsPointsOfInterests` has no effect on Android. */
const GOOGLE_MAP_STYLE = [
  {featureType: 'poi', elementType: 'labels', stylers: [{visibility: 'off'}]},
];

function toLatLng([latitude, longitude]: LatLon): LatLng {
  return {latitude, longitude};
}

function RouteLines({route}: {route: MapRoute}): ReactElement {
  const {colors} = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const {onPath, offPathParts} = splitRoute(route);
  const stroke = {strokeColor: colors.accent, strokeWidth: ROUTE_WIDTH};
  return (
    <>
      {onPath.length > 0 && <Polyline {...stroke} coordinates={onPath.map(toLatLng)} />}
      {offPathParts.map((part, index) => (
        <Polyline
          key={index}
          {...stroke}
          coordinates={part.map(toLatLng)}
          lineCap="butt"
          lineDashPattern={DASH_PATTERN}
        />
      ))}
    </>
  );
}

function NativeMarker({marker, zIndex}: {marker: MapMarker; zIndex: number}): ReactElement {
  const {coordinate, width, height, anchorY, view, button} = marker;
  return (
    <Marker
      coordinate={{latitude: coordinate.lat, longitude: coordinate.lon}}
      // Google Maps reads `anchor`, and Apple Maps `centerOffset`.
      anchor={{x: 0.5, y: anchorY / height}}
      centerOffset={{x: 0, y: height / 2 - anchorY}}
      zIndex={zIndex}
      accessibilityLabel={button?.accessibilityLabel}
      onPress={button?.onPress}>
      <View
        collapsable={false}
        accessible={Boolean(button)}
        accessibilityRole={button && 'button'}
        accessibilityLabel={button?.accessibilityLabel}
        onAccessibilityTap={button?.onPress}
        style={{width, height}}>
        {view}
      </View>
    </Marker>
  );
}

/** Apple Maps on iOS and Google Maps on Android, where mounting it without an API key crashes. */
export function ReactNativeMap({
  size,
  viewport,
  target,
  onViewportChange,
  isInteractive,
  markers,
  route,
}: MapRendererProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => toRegion(viewport, size));
  const [isReady, setIsReady] = useState(false);
  const appliedTargetRef = useRef(target);
  // Android redraws a marker's bitmap in the new theme only when the marker is mounted again.
  const colorScheme = useColorScheme();

  // Android drops a move that is requested before the map is ready.
  useEffect(() => {
    if (isReady && appliedTargetRef.current !== target) {
      appliedTargetRef.current = target;
      mapRef.current?.animateToRegion(toRegion(target, size));
    }
  }, [isReady, size, target]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={region => onViewportChange(fromRegion(region, size))}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      showsIndoors={false}
      showsPointsOfInterests={false}
      customMapStyle={GOOGLE_MAP_STYLE}>
      {route && <RouteLines route={route} />}
      {markers.map((marker, index) => (
        <NativeMarker key={`${colorScheme}:${marker.key}`} marker={marker} zIndex={index} />
      ))}
    </MapView>
  );
}
