import fc from 'fast-check';
import {computePlaceDistanceM} from '../../src/domain/geo/footprint';
import {createNearbyTracker} from '../../src/domain/nearby/nearbyPlaces';
import {createPlaceMatcher} from '../../src/domain/nearby/placeFilter';
import {buildCoordinate, buildPlace, buildRectangle, buildRing, ORIGIN} from '../support/builders';

const listNames = nearbyPlaces => nearbyPlaces.map(({place}) => place.name);

describe('nearby places', () => {
  test('are the places within 2 km, nearest first', () => {
    const listNearbyPlaces = createNearbyTracker([
      buildPlace({name: 'Edge', northM: 1995}),
      buildPlace({name: 'Beyond', northM: 2005}),
      buildPlace({name: 'Near', northM: -50}),
    ]);

    expect(listNames(listNearbyPlaces(ORIGIN))).toEqual(['Near', 'Edge']);
  });

  test('include a park whose edge is in range and whose centre is not', () => {
    const polygon = buildRectangle({westM: -500, southM: 1900, eastM: 500, northM: 4000});

    const [park] = createNearbyTracker([buildPlace({northM: 3000, polygon})])(ORIGIN);

    expect(park.distanceM).toBeCloseTo(1900, 0);
  });

  test('gain a place when the user walks into range', () => {
    const listNearbyPlaces = createNearbyTracker([buildPlace({name: 'Tower', northM: 2005})]);
    listNearbyPlaces(ORIGIN);

    expect(listNames(listNearbyPlaces(buildCoordinate(0, 10)))).toEqual(['Tower']);
  });

  test('lose a place when the user walks out of range', () => {
    const listNearbyPlaces = createNearbyTracker([buildPlace({northM: 1995})]);
    listNearbyPlaces(ORIGIN);

    expect(listNearbyPlaces(buildCoordinate(0, -10))).toEqual([]);
  });

  test('keep a distance within 2% on any walk around a concave footprint', () => {
    // prettier-ignore
    const polygon = buildRing([
      [-400, -300], [-300, -300], [-300, 300], [300, 300],
      [300, -300], [400, -300], [400, 400], [-400, 400],
    ]);
    const place = buildPlace({polygon});
    const step = fc.double({min: -4, max: 4, noNaN: true});
    fc.assert(
      fc.property(fc.array(fc.tuple(step, step), {size: 'medium'}), steps => {
        const listNearbyPlaces = createNearbyTracker([place]);
        let [eastM, northM] = [0, 0];
        for (const [eastStepM, northStepM] of steps) {
          const position = buildCoordinate((eastM += eastStepM), (northM += northStepM));
          const expectedM = computePlaceDistanceM(position, place);
          const errorM = Math.abs(listNearbyPlaces(position)[0].distanceM - expectedM);
          expect(errorM).toBeLessThanOrEqual(0.0205 * expectedM);
        }
      }),
      {seed: 1},
    );
  });
});

describe('the name filter', () => {
  test.each([
    ['eglise', 'Église Saint-Étienne'],
    ['ÉGLISE', 'Eglise'],
    ['hagar qim', 'Ħaġar Qim'],
    ['lazienki', 'Łazienki'],
    ['schloss', 'Schloß Schönbrunn'],
    ['istanbul', 'İstanbul Modern'],
    ["st. john's", 'St John’s Co-Cathedral'],
    ['cathedral john ', 'St John’s Co-Cathedral'],
    ['николая', 'Часовня Святого Николая'],
    ['鐘', '友好の鐘'],
  ])('matches %j to %j', (query, name) => {
    expect(createPlaceMatcher({query})(buildPlace({name}))).toBe(true);
  });

  test('matches the local name', () => {
    const place = buildPlace({name: 'Red Square', localName: 'Красная площадь'});

    expect(createPlaceMatcher({query: 'красная'})(place)).toBe(true);
  });

  test.each(['fort anna', '.*z', '[a-z]'])('rejects "Fort Halcyon" for %j', query => {
    expect(createPlaceMatcher({query})(buildPlace({name: 'Fort Halcyon'}))).toBe(false);
  });
});
