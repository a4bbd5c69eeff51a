import {definePierChecks} from '../support/pierChecks';
import {describeWithReferenceData} from '../support/referenceData';

describeWithReferenceData('a pier in Birżebbuġa, Malta', () => {
  definePierChecks({
    pierName: 'Il-Pont tax-Shell',
    farEnd: {lat: 35.82531, lon: 14.53419},
    device: {lat: 35.8275, lon: 14.5335},
    apiBaseUrl: process.env.REFERENCE_API_URL,
  });
});
