import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {
  listHistoryNames,
  openHistoryWith,
  openNearby,
  pressButton,
} from '../support/browsingActions';
import {renderApp} from '../support/renderApp';

const MODEL_SWITCH = {name: 'Friendly introductions'};

function requireModelConsent({introModel}) {
  introModel.requiresConsent = true;
}

async function changeControl(label, value) {
  await act(async () => fireEvent(screen.getByLabelText(label), 'valueChange', value));
}

describe('Settings', () => {
  test('persist across a relaunch', async () => {
    const app = await renderApp({arrange: requireModelConsent});
    await pressButton('Settings');
    await userEvent.press(screen.getByRole('radio', {name: 'Feet'}));
    await changeControl('Voice', false);
    await changeControl('Labels at once', 22);
    await changeControl(MODEL_SWITCH.name, true);

    await app.relaunch();
    await pressButton('Settings');

    expect(screen.getByRole('radio', {name: 'Feet'})).toBeChecked();
    expect(screen.getByRole('switch', {name: 'Voice'})).not.toBeChecked();
    expect(screen.getByText('22')).toBeOnTheScreen();
    expect(screen.getByRole('switch', MODEL_SWITCH)).toBeChecked();
  });

  test('change the units of distances', async () => {
    await renderApp();
    await pressButton('Settings');

    await userEvent.press(screen.getByRole('radio', {name: 'Feet'}));
    await pressButton('Back');
    await openNearby();
    await pressButton('Forts');

    expect(screen.getByRole('button', {name: 'Fort Halcyon, Fort, 650 ft'})).toBeOnTheScreen();
  });

  test('have no model switch where the model reports to no one', async () => {
    await renderApp();

    await pressButton('Settings');

    expect(screen.queryByRole('switch', MODEL_SWITCH)).toBeNull();
  });

  test('start with the model switch off where the model needs consent', async () => {
    await renderApp({arrange: requireModelConsent});

    await pressButton('Settings');

    expect(screen.getByRole('switch', MODEL_SWITCH)).not.toBeChecked();
  });

  test('clear the cache and keep the history', async () => {
    const app = await renderApp();
    await openHistoryWith(['Town Hall']);
    await app.updateDevice({isOnline: false});
    await pressButton('Back');
    await pressButton('Settings');

    await pressButton(/^Clear cache, \d+ KB/);
    await pressButton('Clear now');

    expect(await screen.findByText('Nothing is stored')).toBeOnTheScreen();
    await pressButton('Back');
    await pressButton('History');
    expect(listHistoryNames()).toEqual(['Town Hall']);
  });

  test('restore a purchase', async () => {
    const app = await renderApp();
    await pressButton('Settings');
    app.billing.ownership = 'purchased';

    await pressButton('Restore purchases');

    expect(await screen.findByText('You’re an Explorer')).toBeOnTheScreen();
  });

  test('name the map vendor and ML Kit under Privacy where the build has them', async () => {
    await renderApp({
      arrange: simulation => {
        requireModelConsent(simulation);
        simulation.services.TileMap = () => null;
      },
    });
    await pressButton('Settings');

    await pressButton(/^Privacy/);

    expect(screen.getByText(/Apple supplies the street map/)).toBeOnTheScreen();
    expect(screen.getByText(/ML Kit sends Google usage and performance data/)).toBeOnTheScreen();
  });
});
