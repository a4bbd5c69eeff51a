import {buildCoordinate} from './builders';

/**
 * Builds a route as the server returns it, from [eastM, northM, maneuverType?, streetName?] points.
 * The user starts on the first point, or at `from` off the path; `to` lies beyond the path's end.
 */
export function buildRouteWith({from = null, to = null, streetName = null}, ...pathPoints) {
  const points = [from ?? pathPoints[0], ...pathPoints, ...(to ? [to] : [])];
  const pathEndIndex = pathPoints.length;
  const turns = points.flatMap(([, , type, name = null], routeIndex) =>
    type ? [{routeIndex, type, streetName: name}] : [],
  );
  return {
    route: points.map(([eastM, northM]) => {
      const {lat, lon} = buildCoordinate(eastM, northM);
      return [lat, lon];
    }),
    distanceM: points
      .slice(1)
      .reduce(
        (sum, [eastM, northM], index) =>
          sum + Math.hypot(eastM - points[index][0], northM - points[index][1]),
        0,
      ),
    pathEndIndex,
    maneuvers: [
      {routeIndex: 0, type: 'depart', streetName},
      ...turns,
      ...(to ? [{routeIndex: pathEndIndex, type: 'leavePath', streetName: null}] : []),
      {routeIndex: points.length - 1, type: 'arrive', streetName: null},
    ],
  };
}

export function buildRoute(...pathPoints) {
  return buildRouteWith({}, ...pathPoints);
}
