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

describe('narration', () => {
  async function startListening() {
    const app = await renderExplorerApp();
    await pressPlaceAction('Fort Halcyon', 'Listen');
    await screen.findByRole('button', {name: 'Pause'});
    const {speech} = app.services;
    return {
      services: app.services,
      speech,
      endUtterance: outcome => act(async () => speech.endUtterance(outcome)),
    };
  }

  test('names the source and highlights the sentence that is being read', async () => {
    const {endUtterance} = await startListening();
    await endUtterance();
    expect(screen.getByTestId('current-sentence')).toHaveTextContent(
      /^Its five bastions .* every day\.$/,
    );
    expect(screen.getAllByText('Source: Wikipedia')[0]).toBeOnTheScreen();
  });

  test('skipping and speed show in the position', async () => {
    await startListening();
    await pressButton('Speed 1.5×');
    await pressButton('Forward 15 seconds');
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({text: /^0:15 of 0:3\d$/});
  });

  test('a missing voice is explained, and the text stays readable', async () => {
    const {endUtterance} = await startListening();
    await endUtterance('voiceUnavailable');
    expect(screen.getByText('No voice for this language')).toBeOnTheScreen();
    expect(screen.getByText(/The fort was besieged only once/)).toBeOnTheScreen();
  });

  test('plays on in the mini player, which leads back to the player', async () => {
    const {speech} = await startListening();
    await pressButton('Back');
    await pressButton('Open the audio tour of Fort Halcyon');
    expect(screen.getByTestId('current-sentence')).toBeOnTheScreen();
    expect(speech.utterances).toEqual([speech.current]);
  });

  test('Stop on the notification leaves the player', async () => {
    const {services} = await startListening();
    await pressButton('Pause');
    const {controls} = services.backgroundSession.notifications.get('narration');
    await act(async () => controls.find(({label}) => label === 'Stop').onPress());
    expect(await screen.findByRole('button', {name: 'Listen'})).toBeOnTheScreen();
  });

  test('closing the mini player ends the story', async () => {
    const {speech} = await startListening();
    await pressButton('Back');
    await pressButton('Close the audio tour');
    expect(speech.current).toBeNull();
    expect(screen.queryByRole('button', {name: /^Open the audio tour/})).not.toBeOnTheScreen();
  });
});
