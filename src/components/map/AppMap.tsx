import {type ReactElement, useCallback, useMemo, useState} from 'react';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useServices} from '../../context/ServicesContext';
import {resolveFraming} from '../../domain/map/projection';
import {useIsConnected} from '../../hooks/useIsConnected';
import type {Coordinate} from '../../models/geo';
import type {MapFraming, MapRoute, MapSize, MapViewport} from '../../models/map';
import type {Building, Place} from '../../models/place';
import type {MapMarker} from '../../services/device/map';
import {buildDestinationMarker} from './PlacePin';
import {SvgMap} from './SvgMap';
import {buildUserMarker} from './UserMarker';

export interface AppMapProps {
  /** The map moves whenever this is a new object, so callers memoise it. */
  framing: MapFraming;
  /** Only the SVG map draws these footprints. */
  places: readonly Place[];
  buildings: readonly Building[];
  user?: {position: Coordinate; headingDeg: number | null} | null;
  route?: MapRoute;
  destination?: Place;
  markers?: readonly MapMarker[];
  /** Makes the map pannable and zoomable. Called when it comes to rest. */
  onViewportChange?(viewport: MapViewport): void;
}

/** Fills its parent with the platform's map, or with the SVG map where that one is unavailable. */
export function AppMap({
  framing,
  places,
  buildings,
  user,
  route,
  destination,
  markers = [],
  onViewportChange,
}: AppMapProps): ReactElement {
  const {TileMap} = useServices();
  const isConnected = useIsConnected();
  const frame = useSafeAreaFrame();
  const [size, setSize] = useState<MapSize>({width: frame.width, height: frame.height});
  const target = useMemo(() => resolveFraming(framing, size), [framing, size]);
  const [lastMove, setLastMove] = useState({target, viewport: target});

  const handleViewportChange = useCallback(
    (viewport: MapViewport) => {
      setLastMove({target, viewport});
      onViewportChange?.(viewport);
    },
    [onViewportChange, target],
  );

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) {
      setSize({width: layout.width, height: layout.height});
    }
  }

  const rendererProps = {
    size,
    target,
    viewport: lastMove.target === target ? lastMove.viewport : target,
    onViewportChange: handleViewportChange,
    isInteractive: Boolean(onViewportChange),
    route,
    markers: [
      ...markers,
      ...(destination ? [buildDestinationMarker(destination)] : []),
      ...(user ? [buildUserMarker(user.position, user.headingDeg)] : []),
    ],
  };
  return (
    <View
      style={[StyleSheet.absoluteFill, !onViewportChange && styles.inert]}
      onLayout={handleLayout}>
      {TileMap && isConnected ? (
        <TileMap {...rendererProps} />
      ) : (
        <SvgMap {...rendererProps} places={places} buildings={buildings} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inert: {pointerEvents: 'none'},
});
