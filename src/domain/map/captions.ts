import type {City, MapSize, MapViewport} from '../../models/map';
import type {MapPin} from './clusters';
import {createProjector, MIN_PLACES_ZOOM} from './projection';

/** The box of a pin's name, which starts `PIN_RADIUS` from the pin's centre. */
export const CAPTION_SIZE = {width: 104, height: 32};
export const PIN_RADIUS = 17;

const MEAN_CHARACTER_WIDTH = 7;
/** Chinese, Japanese and Korean characters, which take twice the width. */
const WIDE_CHARACTERS = /[\u3000-\ud7af]/g;
const PIN_OBSTACLE_SIZE = {width: 32, height: 32};
const CITY_OBSTACLE_HEIGHT = 30;

const CAPTION_SIDES = ['below', 'above'] as const;
export type CaptionSide = (typeof CAPTION_SIDES)[number];

/** In points from the viewport's centre to the centre of the box. */
interface Box extends MapSize {
  x: number;
  y: number;
}

function isOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

function estimateCaptionSize(name: string): MapSize {
  const width = (name.length + (name.match(WIDE_CHARACTERS)?.length ?? 0)) * MEAN_CHARACTER_WIDTH;
  return width > CAPTION_SIZE.width ? CAPTION_SIZE : {width, height: CAPTION_SIZE.height / 2};
}

/** Adds `box` to `occupiedBoxes` unless it overlaps one of them. */
function claimBox(occupiedBoxes: Box[], box: Box): boolean {
  const isFree = !occupiedBoxes.some(other => isOverlapping(box, other));
  if (isFree) {
    occupiedBoxes.push(box);
  }
  return isFree;
}

/**
 * Returns, for each pin, the side on which its name covers no other pin or name; undefined
 * where neither side is free. Earlier pins win.
 */
export function assignCaptionSides(
  pins: MapPin[],
  viewport: MapViewport,
): (CaptionSide | undefined)[] {
  const project = createProjector(viewport);
  const centers = pins.map(({coordinate}) => project(coordinate.lat, coordinate.lon));
  const occupiedBoxes = centers.map(center => ({...center, ...PIN_OBSTACLE_SIZE}));
  return pins.map(({place}, index) => {
    const {x, y} = centers[index];
    const size = estimateCaptionSize(place.name);
    const offsetY = PIN_RADIUS + size.height / 2;
    const claimSide = (side: CaptionSide): boolean =>
      claimBox(occupiedBoxes, {x, y: side === 'below' ? y + offsetY : y - offsetY, ...size});
    return CAPTION_SIDES.find(claimSide);
  });
}

/** Returns the cities within `size` that do not overlap. Earlier cities win. */
export function selectVisibleCities(
  cities: readonly City[],
  viewport: MapViewport,
  size: MapSize,
): City[] {
  if (viewport.zoom >= MIN_PLACES_ZOOM) {
    return [];
  }
  const project = createProjector(viewport);
  const getBox = ({lat, lon, name}: City): Box => ({
    ...project(lat, lon),
    width: estimateCaptionSize(name).width,
    height: CITY_OBSTACLE_HEIGHT,
  });
  const view = {x: 0, y: 0, ...size};
  const occupiedBoxes: Box[] = [];
  // Cities out of view claim their boxes too, so that panning does not change the selection.
  return cities
    .filter(city => claimBox(occupiedBoxes, getBox(city)))
    .filter(city => isOverlapping(getBox(city), view));
}
