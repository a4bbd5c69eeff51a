import type {City, MapSize, MapViewport} from '../../models/map';
import type {MapPin} from './clusters';
import {createProjector, MIN_PLACES_ZOOM} from './projection';

/** The box of a pin's name, which hangs `PIN_RADIUS` below the pin's centre. */
export const CAPTION_SIZE = {width: 104, height: 32};
export const PIN_RADIUS = 17;
/** The box of a city's dot and name, whose centre is near the dot. */
export const CITY_SIZE = {width: 104, height: 44};

const MEAN_CHARACTER_WIDTH = 7;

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
  const width = name.length * MEAN_CHARACTER_WIDTH;
  return width > CAPTION_SIZE.width ? CAPTION_SIZE : {width, height: CAPTION_SIZE.height / 2};
}

/** Keeps, in order, each item whose box overlaps neither an obstacle nor an item kept before. */
function selectWithoutOverlap<Item>(
  items: readonly Item[],
  getBox: (item: Item) => Box,
  obstacles: Box[],
): Item[] {
  const occupiedBoxes = [...obstacles];
  return items.filter(item => {
    const box = getBox(item);
    const isFree = !occupiedBoxes.some(other => isOverlapping(box, other));
    if (isFree) {
      occupiedBoxes.push(box);
    }
    return isFree;
  });
}

/** Returns the single pins whose name covers no other pin or name. Earlier pins win. */
export function selectCaptionedPins(pins: MapPin[], viewport: MapViewport): Set<MapPin> {
  const project = createProjector(viewport);
  const pinBoxes = pins.map(({coordinate: {lat, lon}}) => ({
    ...project(lat, lon),
    width: 2 * PIN_RADIUS,
    height: 2 * PIN_RADIUS - 1,
  }));
  function getCaptionBox({coordinate, place}: MapPin): Box {
    const {x, y} = project(coordinate.lat, coordinate.lon);
    const size = estimateCaptionSize(place.name);
    return {x, y: y + PIN_RADIUS + size.height / 2, ...size};
  }
  const singlePins = pins.filter(pin => !pin.cluster);
  return new Set(selectWithoutOverlap(singlePins, getCaptionBox, pinBoxes));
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
    width: Math.max(CITY_SIZE.height, estimateCaptionSize(name).width),
    height: CITY_SIZE.height,
  });
  const view = {x: 0, y: 0, ...size};
  return selectWithoutOverlap(cities, getBox, []).filter(city => isOverlapping(getBox(city), view));
}
