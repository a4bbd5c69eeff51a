import axios from 'axios';
import {createProblemReply, FakeServer} from '../../../dev/fakeServer/FakeServer';
import {BUILDINGS, PLACES, SOURCES} from '../../../dev/fakeServer/fixtures';
import {createHttpApi} from '../../../src/services/api/createHttpApi';
import {buildPlace} from '../../support/builders';

const CIRCLE = {center: {lat: 35.89871, lon: 14.51234}, radiusM: 2000};
const DESTINATION = {lat: 35.9, lon: 14.52};

describe('the HTTP client', () => {
  let server;
  let baseUrl;
  let api;

  beforeEach(async () => {
    server = new FakeServer();
    baseUrl = await server.start();
    api = createHttpApi(baseUrl);
  });

  afterEach(() => server.stop());

  function fetchPlacesFrom(body) {
    server.fixedReply = {status: 200, body};
    return api.fetchPlaces(CIRCLE, 'en');
  }

  test('returns places with the circle that was asked for', async () => {
    expect((await api.fetchPlaces(CIRCLE, 'en')).value).toEqual({
      circle: {center: {lat: 35.9, lon: 14.51}, radiusM: 2400},
      items: PLACES,
      hasPendingTiles: false,
    });
  });

  test('turns off the cookies that React Native sends by default', async () => {
    const adapter = jest.fn(async () => ({status: 503}));
    const replacement = jest.replaceProperty(axios.defaults, 'adapter', adapter);
    await createHttpApi(baseUrl).fetchPlaces(CIRCLE, 'en');
    replacement.restore();
    expect(adapter).toHaveBeenCalledWith(expect.objectContaining({withCredentials: false}));
  });

  test('returns buildings', async () => {
    expect((await api.fetchBuildings(CIRCLE)).value.items).toEqual(BUILDINGS);
  });

  test('returns the sources of a place', async () => {
    expect((await api.fetchSources(PLACES[0].id, 'en')).value.sources).toEqual([SOURCES[0]]);
  });

  test('sends only the snapped centre in place and building queries', async () => {
    await api.fetchPlaces(CIRCLE, 'de');
    await api.fetchBuildings({...CIRCLE, radiusM: 1000});
    expect(server.requests.map(({url}) => url.search)).toEqual([
      '?lat=35.9&lon=14.51&radius=2400&language=de',
      '?lat=35.9&lon=14.51&radius=1400',
    ]);
  });

  test('sends only the two coordinates in a route request', async () => {
    await api.fetchRoute({...CIRCLE.center, accuracyM: 5, at: 1}, DESTINATION);
    expect(server.requests[0].body).toEqual({from: CIRCLE.center, to: DESTINATION});
  });

  test('keeps a place id inside its path segment', async () => {
    await api.fetchSources('../route?x=', 'en');
    expect(server.requests[0].url.pathname).toBe('/places/..%2Froute%3Fx%3D/sources');
  });

  test('treats an empty area as an answer', async () => {
    server.mode = 'empty';
    expect((await api.fetchPlaces(CIRCLE, 'en')).value.items).toEqual([]);
  });

  test('treats a 503 as unreachable', async () => {
    server.mode = 'unavailable';
    expect(await api.fetchPlaces(CIRCLE, 'en')).toEqual({kind: 'unreachable'});
  });

  test('treats a reply after the timeout as unreachable', async () => {
    server.delayMs = 600_000;
    expect(await createHttpApi(baseUrl, 20).fetchPlaces(CIRCLE, 'en')).toEqual({
      kind: 'unreachable',
    });
  });

  test.each([
    [404, 'area_not_covered', 'areaNotCovered'],
    [422, 'route_not_found', 'routeNotFound'],
    [422, 'route_too_long', 'routeTooLong'],
    [429, 'rate_limited', 'unreachable'],
  ])('maps %d %s to %s', async (status, code, kind) => {
    server.fixedReply = createProblemReply(status, code);
    expect(await api.fetchRoute(CIRCLE.center, DESTINATION)).toEqual({kind});
  });

  test.each([
    ['7', 7000],
    ['-3', 1000],
    ['86400', 120_000],
    ['soon', 5000],
  ])('reads Retry-After %s as %d ms', async (header, retryAfterMs) => {
    server.fixedReply = {
      ...createProblemReply(503, 'area_loading'),
      headers: {'Retry-After': header},
    };
    expect(await api.fetchPlaces(CIRCLE, 'en')).toEqual({kind: 'areaLoading', retryAfterMs});
  });

  test.each([
    ['a captive portal’s page', '<html>Sign in</html>'],
    ['truncated JSON', '{"places": [{"id": "osm:n1"'],
    ['an empty body', ''],
    ['null', 'null'],
    ['a missing list', {hasPendingTiles: false}],
    ['a list without a valid place', {places: [{id: 'osm:n1'}, null]}],
  ])('treats %s as unreachable', async (_, body) => {
    expect(await fetchPlacesFrom(body)).toEqual({kind: 'unreachable'});
  });

  test.each([
    [
      'an open ring',
      {
        polygon: [
          [1, 1],
          [1, 2],
          [2, 2],
          [2, 1],
        ],
      },
    ],
    ['an empty ring', {polygonRings: [[]]}],
    ['a latitude in text', {lat: '35.9'}],
    ['no summary', {summary: null}],
  ])('drops a place with %s and keeps the others', async (_, fields) => {
    const result = await fetchPlacesFrom({places: [{...buildPlace(), ...fields}, PLACES[0]]});
    expect(result.value.items).toEqual([PLACES[0]]);
  });

  test('files a category from a later server under "other"', async () => {
    const result = await fetchPlacesFrom({
      places: [buildPlace({category: 'waterfall', rating: 5})],
    });
    expect(result.value.items[0].category).toBe('other');
  });

  test('drops a maneuver type from a later server and keeps the route', async () => {
    const {value: route} = await api.fetchRoute(CIRCLE.center, DESTINATION);
    const ferry = {routeIndex: 1, type: 'boardFerry', streetName: null};
    server.fixedReply = {status: 200, body: {...route, maneuvers: [...route.maneuvers, ferry]}};
    expect((await api.fetchRoute(CIRCLE.center, DESTINATION)).value).toEqual(route);
  });

  test('rejects a route whose index lies outside it', async () => {
    const {value: route} = await api.fetchRoute(CIRCLE.center, DESTINATION);
    server.fixedReply = {status: 200, body: {...route, pathEndIndex: 99}};
    expect(await api.fetchRoute(CIRCLE.center, DESTINATION)).toEqual({kind: 'unreachable'});
  });
});
