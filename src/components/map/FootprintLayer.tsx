import {memo, type ReactElement} from 'react';
import {G, Path} from 'react-native-svg';
import {buildFootprintPaths, type FootprintPath} from '../../domain/map/footprintPaths';
import {computeMetresPerPoint} from '../../domain/map/projection';
import type {MapSize, MapViewport} from '../../models/map';
import type {Building, Place} from '../../models/place';
import {useMapColors} from './useMapColors';

/** Walls are drawn this deep at the map's scale, up to `MAX_WALL_DEPTH` points. */
const WALL_DEPTH_M = 2.5;
const MAX_WALL_DEPTH = 4;

interface FootprintLayerProps {
  places: readonly Place[];
  buildings: readonly Building[];
  viewport: MapViewport;
  size: MapSize;
}

export const FootprintLayer = memo(function FootprintLayerContent({
  places,
  buildings,
  viewport,
  size,
}: FootprintLayerProps): ReactElement {
  const colors = useMapColors();
  const paths = buildFootprintPaths({places, buildings}, viewport, size);
  const wallDepth = Math.min(MAX_WALL_DEPTH, WALL_DEPTH_M / computeMetresPerPoint(viewport));
  const hasWalls = wallDepth >= 1;
  const renderPath = ({category, data, fillRule}: FootprintPath, index: number): ReactElement => (
    <Path key={index} d={data} fillRule={fillRule} {...colors.categories[category]} />
  );
  return (
    <G strokeLinejoin="round">
      {paths.areas.map(renderPath)}
      {hasWalls && (
        <G transform={`translate(0 ${wallDepth})`} fill={colors.wall}>
          <Path d={paths.buildings} />
        </G>
      )}
      <Path d={paths.buildings} strokeWidth={0.5} {...colors.building} />
      {paths.landmarks.map(renderPath)}
    </G>
  );
});
