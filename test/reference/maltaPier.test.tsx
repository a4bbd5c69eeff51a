import {definePierChecks} from '../support/pierChecks';
import {describeWithReferenceData} from '../support/referenceData';

describeWithReferenceData('a pier in Marsaskala, Malta', () => {
  definePierChecks({
    pierName: 'Jerma Pier',
    farEnd: {lat: 35.860484, lon: 14.574125},
    device: {lat: 35.8612, lon: 14.5715},
    apiBaseUrl: process.env.REFERENCE_API_URL,
  });
});
