import {VIEWPOINTS} from '../../dev/seed/viewpoints';
import {definePierChecks} from '../support/pierChecks';

definePierChecks({
  pierName: 'Long Pier',
  farEnd: {lat: 47.5003597, lon: -12.4928117},
  device: VIEWPOINTS.pier,
});
