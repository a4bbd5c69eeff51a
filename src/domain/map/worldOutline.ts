import {feature} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';
import land from 'world-atlas/land-110m.json';
import {computeWorldOffsetX, toWorldX, toWorldY} from './projection';

/** The width and height of the world in the outline's path data. */
export const WORLD_OUTLINE_SIZE = 8192;
/** Above this zoom the outline is too coarse: it would put coastal towns in the sea. */
export const MAX_WORLD_OUTLINE_ZOOM = 6.5;

/** Antarctica's ring runs around the pole, so it does not close on a plane. */
const MIN_LAT = -60;

let worldOutline: string | undefined;

/** A ring that crosses longitude 180° continues past the world's edge. */
function buildRingPath(ring: number[][]): string {
  let x = toWorldX(ring[0][0]);
  const points = ring.map(([lon, lat]) => {
    x += computeWorldOffsetX(x, toWorldX(lon));
    return `${Math.round(x * WORLD_OUTLINE_SIZE)} ${Math.round(toWorldY(lat) * WORLD_OUTLINE_SIZE)}`;
  });
  return `M${points.join(' ')}Z`;
}

function buildWorldOutline(): string {
  const topology = land as unknown as Topology<{land: GeometryCollection}>;
  return feature(topology, topology.objects.land)
    .features.flatMap(({geometry}) =>
      geometry.type === 'MultiPolygon' ? geometry.coordinates : [],
    )
    .flat()
    .filter(([[, lat]]) => lat > MIN_LAT)
    .map(buildRingPath)
    .join('');
}

/** Returns the SVG path data of Natural Earth's land areas, which it builds on first use. */
export function getWorldOutline(): string {
  worldOutline ??= buildWorldOutline();
  return worldOutline;
}
