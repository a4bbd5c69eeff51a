import {act, screen, waitFor} from '@testing-library/react-native';
import {VIEWPOINTS} from '../../dev/seed/viewpoints';
import {pressButton} from '../support/browsingActions';
import {pressPlaceAction, startWalk, walkUntilRemaining} from '../support/explorerActions';
import {renderApp} from '../support/renderApp';

const renderExplorerApp = (device = {}) =>
  renderApp({isExplorer: true, device: {...VIEWPOINTS.pier, ...device}});

async function startWalkToPier(device) {
  const app = await renderExplorerApp(device);
  await startWalk('Long Pier');
  return app;
}

const queryDots = () => screen.queryAllByTestId('ground-dot', {includeHiddenElements: true});

describe('guidance', () => {
  test('reminds the user of the street while it finds the route', async () => {
    const {services} = await renderExplorerApp();
    services.api.fetchRoute = () => new Promise(() => {});
    await pressPlaceAction('Long Pier', 'Walk there');
    expect(await screen.findByText('Finding your route…')).toBeOnTheScreen();
    expect(screen.getByText('Watch the street, not the screen')).toBeOnTheScreen();
  });

  test('shows the trail and the remaining distance', async () => {
    await startWalkToPier();
    expect(queryDots().length).toBeGreaterThan(10);
    expect(screen.getByLabelText(/^4\d0 m to go, about \d min$/)).toBeOnTheScreen();
  });

  test('keeps the screen awake until Stop', async () => {
    const {services} = await startWalkToPier();
    expect(services.keepAwake.activeTags.size).toBe(1);
    await pressButton('Stop guidance');
    await waitFor(() => expect(services.keepAwake.activeTags.size).toBe(0));
  });

  test('Stop on the notification leaves the screen', async () => {
    const {services} = await startWalkToPier();
    await act(async () =>
      services.backgroundSession.notifications.get('guidance').controls[0].onPress(),
    );
    expect(await screen.findByRole('button', {name: 'Walk there'})).toBeOnTheScreen();
  });

  test('lowering the phone enlarges the map', async () => {
    const {updateDevice} = await startWalkToPier();
    await updateDevice({pitchDeg: -70});
    expect(await screen.findByRole('button', {name: 'Shrink the map'})).toBeOnTheScreen();
  });

  test('with the camera denied it guides by the map', async () => {
    await startWalkToPier({permissions: {camera: 'denied', location: 'granted'}});
    expect(queryDots()).toEqual([]);
    expect(
      await screen.findByRole('button', {name: 'The camera is off. Allow camera'}),
    ).toBeOnTheScreen();
  });

  test('offline it points in a straight line, and a retry online finds the route', async () => {
    const {services} = await renderExplorerApp();
    jest.spyOn(services.api, 'fetchRoute').mockResolvedValueOnce({kind: 'unreachable'});
    await pressPlaceAction('Long Pier', 'Walk there');
    expect(
      await screen.findByLabelText(/^Long Pier is .* in a straight line, not a route$/),
    ).toBeOnTheScreen();
    await pressButton('Try again');
    expect(await screen.findByLabelText(/to go, about/)).toBeOnTheScreen();
  });

  test('beyond the mapped path the user can declare the arrival', async () => {
    const app = await renderExplorerApp();
    await startWalk('Glacis Green');
    const {lengthM, pathEndM} = app.routeWalker.track;
    await walkUntilRemaining(app, lengthM - pathEndM);
    await pressButton('I’m there');
    expect(screen.getByText('You’ve arrived')).toBeOnTheScreen();
  });

  test('arrival leads on to the story', async () => {
    const app = await startWalkToPier();
    await walkUntilRemaining(app, 0);
    await pressButton('Listen to its story');
    await waitFor(() => expect(app.services.speech.current?.text).toMatch(/^Long Pier runs/));
  });
});
