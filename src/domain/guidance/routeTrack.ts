import type {Coordinate, LatLon, LocalPoint} from '../../models/geo';
import type {RouteTrack, TrackVertex} from '../../models/guidance';
import type {Route} from '../../models/route';
import {
  createLocalFrame,
  findNearestSegmentPoint,
  fromLocalPoint,
  toLocalPoint,
} from '../geo/localFrame';
import {computeLocalDistanceM, subtractPoint} from '../geo/planeGeometry';
import {toCoordinate} from '../geo/sphere';

/** A shorter gap between an end of the route and the mapped path is within GPS error. */
const MAX_NEGLIGIBLE_GAP_M = 15;

export interface TrackMatch {
  alongM: number;
  /** The distance from the position to the matched point. */
  offsetM: number;
}

export function toTrackPoint({frame}: RouteTrack, {lat, lon}: Coordinate): LocalPoint {
  return toLocalPoint(frame, lat, lon);
}

export function createRouteTrack(route: Route): RouteTrack {
  const {route: coordinates, maneuvers, pathEndIndex} = route;
  const frame = createLocalFrame(toCoordinate(coordinates[0]));
  let lengthM = 0;
  const vertices = coordinates
    .map(([lat, lon]) => toLocalPoint(frame, lat, lon))
    .map((point, index, points) => {
      lengthM += computeLocalDistanceM(points[Math.max(0, index - 1)], point);
      return {...point, alongM: lengthM};
    });

  const startGapM = vertices[1].alongM;
  const endGapM = lengthM - vertices[pathEndIndex].alongM;
  const hasEndGap = endGapM > MAX_NEGLIGIBLE_GAP_M;
  return {
    route,
    frame,
    vertices,
    lengthM,
    pathStartM: startGapM > MAX_NEGLIGIBLE_GAP_M ? startGapM : 0,
    pathEndM: hasEndGap ? vertices[pathEndIndex].alongM : lengthM,
    firstStreetName: maneuvers.find(({type}) => type === 'depart')?.streetName ?? null,
    turns: maneuvers.flatMap(({type, streetName, routeIndex}) =>
      type === 'depart' || type === 'arrive' || (type === 'leavePath' && !hasEndGap)
        ? []
        : [{type, streetName, alongM: vertices[routeIndex].alongM}],
    ),
  };
}

/** `alongM` is clamped to the track. */
export function getTrackPoint({vertices}: RouteTrack, alongM: number): LocalPoint {
  const endIndex = vertices.findIndex(vertex => vertex.alongM > alongM);
  if (endIndex <= 0) {
    const {eastM, northM} = vertices[endIndex === 0 ? 0 : vertices.length - 1];
    return {eastM, northM};
  }
  const [start, end] = [vertices[endIndex - 1], vertices[endIndex]];
  const fraction = (alongM - start.alongM) / (end.alongM - start.alongM);
  return {
    eastM: start.eastM + fraction * (end.eastM - start.eastM),
    northM: start.northM + fraction * (end.northM - start.northM),
  };
}

export function getTrackCoordinate(track: RouteTrack, alongM: number): Coordinate {
  return fromLocalPoint(track.frame, getTrackPoint(track, alongM));
}

function sliceVertices(track: RouteTrack, startM: number, endM: number): TrackVertex[] {
  return [
    {...getTrackPoint(track, startM), alongM: startM},
    ...track.vertices.filter(({alongM}) => alongM > startM && alongM < endM),
    {...getTrackPoint(track, endM), alongM: Math.min(endM, track.lengthM)},
  ];
}

/** Returns the polyline between two distances along the track. */
export function sliceTrack(track: RouteTrack, startM: number, endM: number): LatLon[] {
  return sliceVertices(track, startM, endM)
    .map(vertex => fromLocalPoint(track.frame, vertex))
    .map(({lat, lon}) => [lat, lon]);
}

/** Returns the point nearest to `point` of each segment between two distances along the track. */
export function projectOntoSegments(
  track: RouteTrack,
  point: LocalPoint,
  startM: number,
  endM: number,
): TrackMatch[] {
  const vertices = sliceVertices(track, startM, endM);
  return vertices.slice(1).map((endVertex, index) => {
    const start = subtractPoint(vertices[index], point);
    const nearest = findNearestSegmentPoint(start, subtractPoint(endVertex, point));
    return {
      alongM: Math.min(
        endVertex.alongM,
        vertices[index].alongM + computeLocalDistanceM(start, nearest),
      ),
      offsetM: Math.hypot(nearest.eastM, nearest.northM),
    };
  });
}
