import type {LatLon} from '../../models/geo';
import type {MapRoute} from '../../models/map';

/** The two parts share the point at `pathEndIndex`. A part without a segment is empty. */
export function splitRoute({points, pathEndIndex}: MapRoute): {
  onPath: LatLon[];
  offPath: LatLon[];
} {
  const splitIndex = Math.max(pathEndIndex, 0);
  const keepIfLine = (part: LatLon[]): LatLon[] => (part.length > 1 ? part : []);
  return {
    onPath: keepIfLine(points.slice(0, splitIndex + 1)),
    offPath: keepIfLine(points.slice(splitIndex)),
  };
}
