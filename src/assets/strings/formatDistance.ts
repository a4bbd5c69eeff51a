import {roundDistance} from '../../domain/geo/roundDistance';
import type {Units} from '../../models/settings';
import {i18n} from './i18n';

export function formatDistance(distanceM: number, units: Units): string {
  const {value, unit, isUpperBound} = roundDistance(distanceM, units);
  const distance = i18n.t(`common.distance.${unit}`, {value});
  return isUpperBound ? i18n.t('common.distance.below', {distance}) : distance;
}
