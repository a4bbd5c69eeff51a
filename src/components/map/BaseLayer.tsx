import type {ReactElement} from 'react';
import {G, Path} from 'react-native-svg';
import {computeWorldSize, toWorldPoint} from '../../domain/map/projection';
import {
  getWorldOutline,
  MAX_WORLD_OUTLINE_ZOOM,
  WORLD_OUTLINE_SIZE,
} from '../../domain/map/worldOutline';
import type {MapSize, MapViewport} from '../../models/map';
import {useMapColors} from './useMapColors';

const MIN_GRID_SPACING = 64;

interface BaseLayerProps {
  viewport: MapViewport;
  size: MapSize;
}

function World({viewport}: BaseLayerProps): ReactElement {
  const colors = useMapColors();
  const {x, y} = toWorldPoint(viewport.center);
  const worldSize = computeWorldSize(viewport.zoom);
  const scale = worldSize / WORLD_OUTLINE_SIZE;
  // The second copy continues the world past longitude 180° on the nearer side.
  const copyOffsets = [0, x < 0.5 ? -1 : 1];
  return (
    <G fill={colors.land} stroke={colors.coast} strokeWidth={1 / scale} strokeLinejoin="round">
      {copyOffsets.map(offset => (
        <Path
          key={offset}
          d={getWorldOutline()}
          fillRule="evenodd"
          transform={`translate(${(offset - x) * worldSize} ${-y * worldSize}) scale(${scale})`}
        />
      ))}
    </G>
  );
}

/** Returns the offsets from the centre of the grid lines that cross `extent`. */
function listGridOffsets(center: number, spacing: number, extent: number): number[] {
  const firstOffset = Math.ceil((center - extent / 2) / spacing) * spacing - center;
  return Array.from(
    {length: Math.ceil(extent / spacing)},
    (_, step) => firstOffset + step * spacing,
  );
}

/** Shows the map's movement where there are no footprints. */
function Grid({viewport, size: {width, height}}: BaseLayerProps): ReactElement {
  const colors = useMapColors();
  const {x, y} = toWorldPoint(viewport.center);
  const worldSize = computeWorldSize(viewport.zoom);
  const spacing = MIN_GRID_SPACING * 2 ** (viewport.zoom % 1);
  const lines = [
    ...listGridOffsets(x * worldSize, spacing, width).map(left => `M${left} ${-height}V${height}`),
    ...listGridOffsets(y * worldSize, spacing, height).map(top => `M${-width} ${top}H${width}`),
  ];
  return <Path d={lines.join('')} stroke={colors.grid} fill="none" />;
}

export function BaseLayer(props: BaseLayerProps): ReactElement {
  return props.viewport.zoom <= MAX_WORLD_OUTLINE_ZOOM ? <World {...props} /> : <Grid {...props} />;
}
