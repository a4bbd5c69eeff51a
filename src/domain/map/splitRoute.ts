import type {LatLon} from '../../models/geo';
import type {MapRoute} from '../../models/map';

/** Adjacent parts share their common point. A part without a segment is empty or left out. */
export function splitRoute({points, pathStartIndex, pathEndIndex}: MapRoute): {
  onPath: LatLon[];
  offPathParts: LatLon[][];
} {
  const isLine = (part: LatLon[]): boolean => part.length > 1;
  const onPath = points.slice(pathStartIndex, pathEndIndex + 1);
  return {
    onPath: isLine(onPath) ? onPath : [],
    offPathParts: [points.slice(0, pathStartIndex + 1), points.slice(pathEndIndex)].filter(isLine),
  };
}
