import {act, fireEvent, screen} from '@testing-library/react-native';
import {VIEWPOINTS} from '../../dev/seed/viewpoints';
import {performGesture, pressButton} from '../support/browsingActions';
import {pressPlaceAction} from '../support/explorerActions';
import {renderApp} from '../support/renderApp';

describe('narration', () => {
  async function startListening() {
    const app = await renderApp({isExplorer: true, device: VIEWPOINTS.pier});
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

  test('a drag to the end of the seek bar finishes the story', async () => {
    const {speech} = await startListening();
    fireEvent(screen.getByRole('adjustable'), 'layout', {nativeEvent: {layout: {width: 300}}});
    await performGesture('seek', {x: 300});
    expect(speech.current).toBeNull();
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({text: /^(.+) of \1$/});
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
