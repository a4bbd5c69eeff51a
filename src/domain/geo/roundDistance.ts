import type {Units} from '../../models/settings';

export interface RoundedDistance {
  value: number;
  unit: 'm' | 'km' | 'ft' | 'mi';
  /** True when the distance is below one rounding step; `value` is then that step. */
  isUpperBound: boolean;
}

const SCALES = {
  metric: {shortUnit: 'm', longUnit: 'km', metresPerShortUnit: 1, step: 10, shortPerLong: 1000},
  imperial: {
    shortUnit: 'ft',
    longUnit: 'mi',
    metresPerShortUnit: 0.3048,
    step: 50,
    shortPerLong: 5280,
  },
} as const;

/** Rounds to 10 m or 50 ft, and from 1 km or 1 mi to one decimal. */
export function roundDistance(distanceM: number, units: Units): RoundedDistance {
  const {shortUnit, longUnit, metresPerShortUnit, step, shortPerLong} = SCALES[units];
  const shortValue = distanceM / metresPerShortUnit;
  if (shortValue < step) {
    return {value: step, unit: shortUnit, isUpperBound: true};
  }
  const roundedValue = Math.round(shortValue / step) * step;
  if (roundedValue < shortPerLong) {
    return {value: roundedValue, unit: shortUnit, isUpperBound: false};
  }
  const longValue = Math.round((shortValue / shortPerLong) * 10) / 10;
  return {value: longValue, unit: longUnit, isUpperBound: false};
}
