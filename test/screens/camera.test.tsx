import {act, screen, userEvent, waitFor, within} from '@testing-library/react-native';
import {AccessibilityInfo, View} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {getAnimatedStyle} from 'react-native-reanimated';
import {createViewpoint, VIEWPOINTS} from '../../dev/seed/viewpoints';
import {setAppState} from '../support/appState';
import {pressButton} from '../support/browsingActions';
import {buildPlace, ORIGIN} from '../support/builders';
import {
  findPlaceSheet,
  getReticle,
  identifyPlace,
  listLabels,
  waitForCandidate,
} from '../support/cameraActions';
import {renderApp} from '../support/renderApp';

/** Faces most of the town, from behind a row of houses. */
const TOWN_VIEWPOINT = createViewpoint(-400, -300, 55);
const FIGURE_EIGHT_TEXT = 'Wave phone in a figure-eight';

async function renderFacingMemorial(device = {}, options = {}) {
  const app = await renderApp({device: {...VIEWPOINTS.memorial, ...device}, ...options});
  await waitForCandidate('Harbour Memorial');
  return app;
}

function getNearestLabelX() {
  return getAnimatedStyle(screen.getAllByTestId('label')[0]).transform[0].translateX;
}

function dragHorizontally(translationX) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('headingDrag'), [
      {state: State.BEGAN, translationX: 0},
      {state: State.ACTIVE, translationX: 0},
      {translationX},
      {state: State.END, translationX},
    ]),
  );
}

describe('reticle', () => {
  test('ticks once when it gains a candidate', async () => {
    const app = await renderFacingMemorial();
    await app.updateDevice({headingDeg: 180});
    await waitForCandidate(null);
    app.device.requests.length = 0;

    await app.updateDevice({headingDeg: 0});
    await screen.findByText('Tap to identify');

    expect(app.device.requests).toEqual(['haptic:tick']);
  });

  test('tells a screen reader its candidate', async () => {
    await renderFacingMemorial();
    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Harbour Memorial'),
    );
  });

  test('names a candidate that is beyond an Explorer’s label cap', async () => {
    const statues = [1, 2, 3, 4, 5].map(index =>
      buildPlace({id: `osm:n${index}`, name: `Statue ${index}`, eastM: 15, northM: 50 + index}),
    );
    const tower = buildPlace({id: 'osm:n6', name: 'Far Tower', northM: 300, heightM: 60});
    await renderApp({
      isExplorer: true,
      settings: {labelCap: statues.length},
      device: {...ORIGIN, headingDeg: 0, pitchDeg: 3},
      arrange({services: {api}}) {
        const respond = items => async circle => ({
          kind: 'ok',
          value: {circle, items, hasPendingTiles: false},
        });
        api.fetchPlaces = respond([...statues, tower]);
        api.fetchBuildings = respond([]);
      },
    });
    await waitFor(() => expect(listLabels()).toHaveLength(statues.length));

    expect(await within(getReticle()).findByText('Far Tower')).toBeOnTheScreen();
  });

  test('uses true north where the declination is 25°', async () => {
    await renderApp({device: {...VIEWPOINTS.memorial, declinationDeg: 25}});
    const sheet = await identifyPlace('Harbour Memorial');
    expect(sheet.getByText('200 m')).toBeOnTheScreen();
  });

  test('passes the next two candidates to the sheet', async () => {
    await renderApp({device: VIEWPOINTS.fort});
    const sheet = await identifyPlace('Fort Halcyon');
    expect(sheet.getAllByRole('button', {name: /^Choose .* instead$/})).toHaveLength(2);
  });

  test('says why a tap identifies nothing before there is a position', async () => {
    await renderApp({device: {hasPositionSignal: false}});
    await userEvent.press(getReticle());
    expect(screen.getAllByText('Finding your position…')).toHaveLength(2);
  });
});

describe('labels', () => {
  test('sensor samples move a label without a React render', async () => {
    const onRender = jest.fn();
    const app = await renderFacingMemorial({}, {onRender});

    // Buildings may still be arriving, so the sweep is repeated until it alone is counted.
    await waitFor(
      async () => {
        onRender.mockClear();
        for (let index = 1; index <= 20; index++) {
          const previousX = getNearestLabelX();
          await app.updateDevice({headingDeg: index / 10});
          await waitFor(() => expect(getNearestLabelX()).not.toBe(previousX), {interval: 1});
        }
        expect(onRender).toHaveBeenCalledTimes(0);
      },
      {timeout: 90_000},
    );
  });

  test('the distance follows the position', async () => {
    const app = await renderFacingMemorial();
    await app.updateDevice(createViewpoint(-400, -250, 0));
    await waitFor(() => expect(listLabels()).toContain('Harbour Memorial, 150 m'));
  });

  test('turning reveals the labels in the new direction to an Explorer', async () => {
    const app = await renderApp({isExplorer: true, device: VIEWPOINTS.fort});
    await screen.findByText('Fort Halcyon');

    await app.updateDevice({headingDeg: 180});

    expect(await screen.findByText("Mariners' Column")).toBeOnTheScreen();
    expect(screen.queryByText('Fort Halcyon')).toBeNull();
  });

  test("an Explorer's labels stop at the label cap", async () => {
    await renderApp({isExplorer: true, device: TOWN_VIEWPOINT, settings: {labelCap: 5}});
    await waitFor(() => expect(listLabels()).toHaveLength(5));
  });

  test('the label of an occluded place says so', async () => {
    await renderApp({isExplorer: true, device: TOWN_VIEWPOINT});
    expect(
      await screen.findByRole('button', {name: /^Dolphin Fountain, .*, behind buildings$/}),
    ).toBeOnTheScreen();
  });

  test("a label's body opens its place, wherever the reticle is", async () => {
    await renderApp({device: {...VIEWPOINTS.memorial, headingDeg: 180}});
    await pressButton('Harbour Memorial, 200 m');
    expect((await findPlaceSheet()).getByText('Harbour Memorial')).toBeOnTheScreen();
  });

  test("one tap on a label's walk button starts guidance", async () => {
    await renderApp({isExplorer: true, device: VIEWPOINTS.fort});
    await pressButton('Walk to Fort Halcyon');
    expect(await screen.findByRole('button', {name: /^Stop/})).toBeOnTheScreen();
  });

  test.each([['Walk to Harbour Memorial, locked'], [/more with Explorer$/]])(
    '%s takes a free user to Unlock',
    async name => {
      await renderFacingMemorial();
      await pressButton(name);
      expect(await screen.findByText('Become an Explorer')).toBeOnTheScreen();
    },
  );
});

describe('heading correction', () => {
  test('dragging the labels onto the view corrects a compass that is 20° off', async () => {
    await renderApp({device: {...VIEWPOINTS.memorial, headingDeg: 340}});
    await screen.findByText('Harbour Memorial');

    await dragHorizontally(-222);

    await waitForCandidate('Harbour Memorial');
    expect(screen.getByText('Compass adjusted 20°')).toBeOnTheScreen();
  });

  test('Reset returns to the compass heading', async () => {
    await renderFacingMemorial();
    await dragHorizontally(400);
    await waitForCandidate('Priory Ruins');

    await pressButton('Reset the compass adjustment');

    await waitForCandidate('Harbour Memorial');
    expect(screen.queryByText(/^Compass adjusted/)).toBeNull();
  });

  test('a correction does not survive a relaunch', async () => {
    const app = await renderFacingMemorial();
    await dragHorizontally(400);
    await screen.findByText(/^Compass adjusted/);

    await app.relaunch();

    await waitForCandidate('Harbour Memorial');
    expect(screen.queryByText(/^Compass adjusted/)).toBeNull();
  });
});

describe('status', () => {
  test('a heading accuracy worse than 30° pauses identification', async () => {
    const app = await renderFacingMemorial();
    await app.updateDevice({headingAccuracyDeg: 31});
    expect(screen.getByText(FIGURE_EIGHT_TEXT)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Identify'})).toBeNull();
  });

  test('identification resumes at a heading accuracy of 30°', async () => {
    const app = await renderApp({device: {...VIEWPOINTS.memorial, headingAccuracyDeg: 180}});
    await screen.findByText(FIGURE_EIGHT_TEXT);
    await app.updateDevice({headingAccuracyDeg: 30});
    await waitForCandidate('Harbour Memorial');
    expect(screen.queryByText(FIGURE_EIGHT_TEXT)).toBeNull();
  });

  const CONDITIONS = [
    {
      text: 'Yonder needs your camera',
      device: {permissions: {camera: 'blocked', location: 'granted'}},
    },
    {text: FIGURE_EIGHT_TEXT, device: {headingAccuracyDeg: 45}},
    {text: 'Offline — no cached places here', device: {isOnline: false}},
    {text: 'Weak GPS — names may be off', device: {accuracyM: 60}},
  ];

  test.each(CONDITIONS)('"$text" shows alone above every lesser condition', async condition => {
    const activeConditions = CONDITIONS.slice(CONDITIONS.indexOf(condition));
    await renderApp({device: Object.assign({}, ...activeConditions.map(({device}) => device))});
    await screen.findByText(condition.text);
    expect(CONDITIONS.filter(({text}) => screen.queryByText(text))).toEqual([condition]);
  });

  test('never says that there are no places while the first labels are computed', async () => {
    const onRender = jest.fn();
    const app = await renderApp({
      device: {...VIEWPOINTS.memorial, hasPositionSignal: false},
      onRender,
    });
    onRender.mockClear().mockImplementation(() => screen.queryByText(/^No named places/) !== null);

    await app.updateDevice({hasPositionSignal: true});
    await waitForCandidate('Harbour Memorial');

    expect(onRender).not.toHaveReturnedWith(true);
    onRender.mockReset();
  });

  test('an area without map data has its own line', async () => {
    await renderApp({device: VIEWPOINTS.uncovered});
    expect(await screen.findByText('Yonder has no map data here yet')).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  test.each([
    ['Allow camera', {camera: 'denied', location: 'granted'}],
    ['Allow location', {camera: 'granted', location: 'denied'}],
  ])('"%s" leads to identification', async (name, permissions) => {
    await renderApp({device: {...VIEWPOINTS.memorial, permissions}});
    await pressButton(name);
    expect(await screen.findByText('Tap to identify')).toBeOnTheScreen();
  });

  test('without location, the manual map is one tap away', async () => {
    await renderApp({device: {permissions: {camera: 'granted', location: 'blocked'}}});
    await pressButton('Browse the map');
    expect(await screen.findByRole('button', {name: 'Find a city or place'})).toBeOnTheScreen();
  });

  test('without the camera, Nearby still lists places', async () => {
    await renderApp({device: {permissions: {camera: 'blocked', location: 'granted'}}});
    await pressButton('Nearby');
    expect(await screen.findByText("Mariners' Column")).toBeOnTheScreen();
  });
});

test('the labels catch up with a walk that happened on another screen', async () => {
  const app = await renderFacingMemorial();
  await pressButton('Nearby');
  await app.updateDevice(createViewpoint(-400, -150, 0));

  await pressButton('Back');

  await waitFor(() => expect(listLabels()).toContain('Harbour Memorial, 50 m'));
});

test('the sensors stop while Settings covers the camera', async () => {
  const app = await renderFacingMemorial();
  await pressButton('Settings');
  await waitFor(() => expect(app.device.activeSensors).toEqual([]));
});

test('the sensors stop while the app is in the background', async () => {
  const app = await renderFacingMemorial();
  await setAppState('background');
  expect(app.device.activeSensors).toEqual([]);
});

test('guidance takes over the only camera view, and returns it', async () => {
  const arrange = ({services}) => (services.camera.CameraView = () => <View testID="image" />);
  const getImage = () => screen.getByTestId('image', {includeHiddenElements: true});
  await renderFacingMemorial({}, {isExplorer: true, arrange});
  const firstImage = getImage();

  await pressButton('Walk to Harbour Memorial');
  const guidanceImage = getImage();
  await pressButton('Stop guidance');

  expect(new Set([firstImage, guidanceImage, getImage()]).size).toBe(3);
});
