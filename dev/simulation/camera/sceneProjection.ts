import {RADIANS_PER_DEGREE} from '../../../src/domain/geo/sphere';

/** Metres east, north and up from the ground under the user. */
export type Vertex = [eastM: number, northM: number, upM: number];

type CameraVertex = [rightM: number, upM: number, depthM: number];

export interface SceneCamera {
  headingDeg: number;
  pitchDeg: number;
  focalLength: number;
}

const EYE_HEIGHT_M = 1.5;
const NEAR_PLANE_M = 0.3;

function toCameraVertex([eastM, northM, upM]: Vertex, camera: SceneCamera): CameraVertex {
  const headingRad = camera.headingDeg * RADIANS_PER_DEGREE;
  const pitchRad = camera.pitchDeg * RADIANS_PER_DEGREE;
  const aheadM = eastM * Math.sin(headingRad) + northM * Math.cos(headingRad);
  const aboveM = upM - EYE_HEIGHT_M;
  return [
    eastM * Math.cos(headingRad) - northM * Math.sin(headingRad),
    aboveM * Math.cos(pitchRad) - aheadM * Math.sin(pitchRad),
    aheadM * Math.cos(pitchRad) + aboveM * Math.sin(pitchRad),
  ];
}

function clipToNearPlane(vertices: CameraVertex[]): CameraVertex[] {
  return vertices.flatMap((start, index) => {
    const end = vertices[(index + 1) % vertices.length];
    const kept = start[2] >= NEAR_PLANE_M ? [start] : [];
    if (start[2] >= NEAR_PLANE_M === end[2] >= NEAR_PLANE_M) {
      return kept;
    }
    const fraction = (NEAR_PLANE_M - start[2]) / (end[2] - start[2]);
    return [
      ...kept,
      start.map((value, axis) => value + fraction * (end[axis] - value)) as CameraVertex,
    ];
  });
}

/**
 * Returns the SVG path of a polygon, with the origin at the image's centre. It shares no code with
 * the app's projection, so that an error there shows as a misplaced label.
 */
export function projectPolygon(vertices: Vertex[], camera: SceneCamera): string {
  const points = clipToNearPlane(vertices.map(vertex => toCameraVertex(vertex, camera))).map(
    ([rightM, upM, depthM]) =>
      `${((rightM / depthM) * camera.focalLength).toFixed(1)} ${((-upM / depthM) * camera.focalLength).toFixed(1)}`,
  );
  return points.length > 0 ? `M${points.join('L')}Z` : '';
}
