import {type ReactElement, type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {type SharedValue, useAnimatedStyle} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import {computeWorldOffsetX, computeWorldSize, toWorldPoint} from '../../domain/map/projection';
import {MAX_WORLD_OUTLINE_ZOOM} from '../../domain/map/worldOutline';
import type {MapSize, MapViewport} from '../../models/map';
import type {Building, Place} from '../../models/place';
import type {MapMarker, MapRendererProps} from '../../services/device/map';
import {Touchable} from '../common/Touchable';
import {BaseLayer} from './BaseLayer';
import {FootprintLayer} from './FootprintLayer';
import {RouteLayer} from './RouteLayer';
import {type MapCamera, toCamera, useMapCamera} from './useMapCamera';
import {useMapColors} from './useMapColors';

/** Points drawn beyond each edge, which a drag reveals before the next redraw. */
const OVERSCAN = 160;

interface SvgMapProps extends MapRendererProps {
  places: readonly Place[];
  buildings: readonly Building[];
}

interface CanvasProps {
  camera: SharedValue<MapCamera>;
  viewport: MapViewport;
  size: MapSize;
  children: ReactNode;
}

/** Drawn once for `viewport`; the UI thread then only moves and scales it to follow `camera`. */
function Canvas({camera, viewport, size: {width, height}, children}: CanvasProps): ReactElement {
  const {x, y, zoom} = toCamera(viewport);
  const transformStyle = useAnimatedStyle(() => {
    const current = camera.get();
    const worldSize = computeWorldSize(current.zoom);
    return {
      transform: [
        {translateX: computeWorldOffsetX(current.x, x) * worldSize},
        {translateY: (y - current.y) * worldSize},
        {scale: 2 ** (current.zoom - zoom)},
      ],
    };
  });
  const frame = {width, height, left: -width / 2, top: -height / 2};
  return (
    <Animated.View aria-hidden style={[styles.canvas, frame, transformStyle]}>
      <Svg width={width} height={height} viewBox={`${frame.left} ${frame.top} ${width} ${height}`}>
        {children}
      </Svg>
    </Animated.View>
  );
}

interface MarkerProps {
  camera: SharedValue<MapCamera>;
  marker: MapMarker;
  size: MapSize;
}

function Marker({camera, marker, size}: MarkerProps): ReactElement {
  const {coordinate, width, height, anchorY, view, button} = marker;
  const {x, y} = toWorldPoint(coordinate);
  const left = (size.width - width) / 2;
  const top = size.height / 2 - anchorY;
  const transformStyle = useAnimatedStyle(() => {
    const current = camera.get();
    const worldSize = computeWorldSize(current.zoom);
    return {
      transform: [
        {translateX: computeWorldOffsetX(current.x, x) * worldSize},
        {translateY: (y - current.y) * worldSize},
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.marker, !button && styles.inert, {width, height, left, top}, transformStyle]}>
      {button ? (
        <Touchable {...button} style={StyleSheet.absoluteFill}>
          {view}
        </Touchable>
      ) : (
        view
      )}
    </Animated.View>
  );
}

/** Draws the cached footprints, so it needs neither a connection nor an API key. */
export function SvgMap(props: SvgMapProps): ReactElement {
  const {size, viewport, isInteractive, markers, route, places, buildings} = props;
  const colors = useMapColors();
  const {camera, gesture} = useMapCamera(props);
  const canvasSize = useMemo(() => {
    const margin = isInteractive ? 2 * OVERSCAN : OVERSCAN / 2;
    return {width: size.width + margin, height: size.height + margin};
  }, [isInteractive, size]);
  const backgroundColor = viewport.zoom <= MAX_WORLD_OUTLINE_ZOOM ? colors.water : colors.land;
  // A new canvas mounts with its transform; an updated one would show the old one for a frame.
  const canvasKey = `${viewport.center.lat},${viewport.center.lon},${viewport.zoom}`;

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.map, {backgroundColor}]}>
        <View style={[styles.canvas, {left: size.width / 2, top: size.height / 2}]}>
          <Canvas key={canvasKey} camera={camera} viewport={viewport} size={canvasSize}>
            <BaseLayer viewport={viewport} size={canvasSize} />
            <FootprintLayer
              places={places}
              buildings={buildings}
              viewport={viewport}
              size={canvasSize}
            />
            {route && <RouteLayer route={route} viewport={viewport} />}
          </Canvas>
        </View>
        {markers.map(marker => (
          <Marker key={marker.key} camera={camera} marker={marker} size={size} />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: {...StyleSheet.absoluteFill, overflow: 'hidden'},
  canvas: {position: 'absolute', pointerEvents: 'none'},
  marker: {position: 'absolute'},
  inert: {pointerEvents: 'none'},
});
