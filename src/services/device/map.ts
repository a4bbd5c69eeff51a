import type {ComponentType, ReactElement} from 'react';
import type {Coordinate} from '../../models/geo';
import type {MapRoute, MapSize, MapViewport} from '../../models/map';

/** A view that keeps its size at every zoom. */
export interface MapMarker extends MapSize {
  /** Changes whenever `view` looks different, since Android draws a marker once, as a bitmap. */
  key: string;
  coordinate: Coordinate;
  /** The distance from the top edge to the point that lies on `coordinate`. */
  anchorY: number;
  view: ReactElement;
  button?: {accessibilityLabel: string; onPress(): void};
}

export interface MapRendererProps {
  size: MapSize;
  /** The viewport that was last requested or reported. The map starts there. */
  viewport: MapViewport;
  /** The map moves there whenever this is a new object. */
  target: MapViewport;
  /** Called when the map comes to rest. */
  onViewportChange(viewport: MapViewport): void;
  isInteractive: boolean;
  /** Later markers are drawn over earlier ones. */
  markers: readonly MapMarker[];
  route?: MapRoute;
}

/** The platform's street map, which needs a connection. */
export type TileMap = ComponentType<MapRendererProps>;
