import {magvar} from 'magvar';
import type {HeadingAccuracyEvent, HeadingAccuracyModule} from '../../../modules/heading-accuracy';
import type {Compass} from './compass';
import {ReanimatedAttitudeSensor} from './ReanimatedAttitudeSensor';

const ACCURACY_DEG_BY_STATUS = {invalid: 180, unavailable: 15};

/** Whole degrees, so that sensor noise causes no renders. */
function getAccuracyDeg(event: HeadingAccuracyEvent): number {
  return event.status === 'measured'
    ? Math.ceil(event.accuracyDeg)
    : ACCURACY_DEG_BY_STATUS[event.status];
}

export function createDeviceCompass(headingAccuracy: HeadingAccuracyModule): Compass {
  return {
    AttitudeSensor: ReanimatedAttitudeSensor,
    watchHeadingAccuracy(onChange) {
      const subscription = headingAccuracy.addListener('onAccuracy', event =>
        onChange(getAccuracyDeg(event)),
      );
      return () => subscription.remove();
    },
    getDeclinationDeg: ({lat, lon}) => magvar(lat, lon),
  };
}
