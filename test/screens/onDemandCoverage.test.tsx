import {screen} from '@testing-library/react-native';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {buildCoordinate} from '../support/builders';
import {identifyPlace} from '../support/cameraActions';
import {renderApp} from '../support/renderApp';
import {startTestServer} from '../support/testServer';

const USER_POSITION = buildCoordinate(613, 417);
const MONUMENT = {
  type: 'node',
  id: 1,
  ...buildCoordinate(0, 200, USER_POSITION),
  tags: {name: 'Far Monument', historic: 'monument'},
};

function listTileElements(query) {
  const [south, west, north, east] = /\(([\d.]+),([\d.]+),([\d.]+),([\d.]+)\)/
    .exec(query)
    .slice(1)
    .map(Number);
  return [MONUMENT].filter(
    ({lat, lon}) => lat >= south && lat < north && lon >= west && lon < east,
  );
}

/** An Overpass server that knows one monument, and holds its replies until `releaseReplies`. */
async function startMockOverpass() {
  let releaseReplies;
  const released = new Promise(resolve => (releaseReplies = resolve));
  const server = createServer(async (request, response) => {
    const query = new URLSearchParams(await text(request)).get('data');
    await released;
    response.end(JSON.stringify({elements: listTileElements(query)}));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    releaseReplies,
    stop: () => server.close(),
  };
}

let overpass;
let server;

beforeAll(async () => {
  overpass = await startMockOverpass();
  server = await startTestServer({commands: [], variables: {OVERPASS_URL: overpass.url}});
});

afterAll(async () => {
  overpass.releaseReplies();
  await server.stop();
  overpass.stop();
});

test('an empty database fills on demand, and the landmark is then identified', async () => {
  await renderApp({apiBaseUrl: server.url, device: {...USER_POSITION, headingDeg: 0, pitchDeg: 0}});
  await screen.findByText('Finding places around you…');

  overpass.releaseReplies();
  const sheet = await identifyPlace('Far Monument');

  expect(sheet.getByText('200 m')).toBeOnTheScreen();
  expect(await sheet.findByText('Source: OpenStreetMap')).toBeOnTheScreen();
});
