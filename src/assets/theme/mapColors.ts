import type {PlaceCategory} from '../../models/place';

interface FootprintColors {
  fill: string;
  stroke: string;
}

export interface MapColors {
  land: string;
  water: string;
  coast: string;
  grid: string;
  building: FootprintColors;
  /** The side of a building, which gives it depth. */
  wall: string;
  categories: Record<PlaceCategory, FootprintColors>;
}

export const lightMapColors: MapColors = {
  land: '#F3F5F2',
  water: '#BFE0EE',
  coast: '#A5CFE2',
  grid: '#ECEFEC',
  building: {fill: '#E0E5E8', stroke: '#CFD7DC'},
  wall: '#C3CDD4',
  categories: {
    fort: {fill: '#F0D8C8', stroke: '#D9A88B'},
    monument: {fill: '#E1D6F4', stroke: '#BBA5E3'},
    square: {fill: '#F7ECCF', stroke: '#E5D09B'},
    lighthouse: {fill: '#F6D3D7', stroke: '#E39BA4'},
    park: {fill: '#CFE9C8', stroke: '#AFD6A8'},
    building: {fill: '#CADDEC', stroke: '#98B9D3'},
    other: {fill: '#CBE7E8', stroke: '#93C8CC'},
  },
};

export const darkMapColors: MapColors = {
  land: '#0C172E',
  water: '#0E3A58',
  coast: '#1B5478',
  grid: '#111E38',
  building: {fill: '#2B3D63', stroke: '#3A4F7A'},
  wall: '#1A2745',
  categories: {
    fort: {fill: '#4A3335', stroke: '#80513F'},
    monument: {fill: '#3A3170', stroke: '#5F4CA3'},
    square: {fill: '#38362F', stroke: '#5A5138'},
    lighthouse: {fill: '#562B45', stroke: '#8F3D55'},
    park: {fill: '#153E3A', stroke: '#1F5747'},
    building: {fill: '#1E4570', stroke: '#33669B'},
    other: {fill: '#134A5C', stroke: '#1E7080'},
  },
};
