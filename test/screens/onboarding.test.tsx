import {screen} from '@testing-library/react-native';
import {FRESH_INSTALL} from '../../dev/simulation/applyPreset';
import {pressButton} from '../support/browsingActions';
import {renderApp} from '../support/renderApp';

describe('first launch', () => {
  const listPrompts = ({device}) => device.requests.filter(name => name.startsWith('permission:'));

  async function renderDecliningUser() {
    const app = await renderApp(FRESH_INSTALL);
    await app.updateDevice({permissionAnswers: {camera: 'denied', location: 'denied'}});
    return app;
  }

  test('shows a permission as allowed once it is granted', async () => {
    await renderApp(FRESH_INSTALL);

    await pressButton('Allow camera');

    expect(await screen.findByLabelText('Camera allowed')).toBeOnTheScreen();
  });

  test('requests both permissions on Continue, and proceeds when they are declined', async () => {
    const app = await renderDecliningUser();

    await pressButton('Continue');

    expect(await screen.findByRole('button', {name: 'Nearby'})).toBeOnTheScreen();
    expect(listPrompts(app)).toEqual(['permission:camera', 'permission:location']);
  });

  test('does not repeat a request that the user declined', async () => {
    const app = await renderDecliningUser();
    await pressButton('Allow location');

    await pressButton('Continue');

    await screen.findByRole('button', {name: 'Nearby'});
    expect(listPrompts(app)).toEqual(['permission:location', 'permission:camera']);
  });

  test('is not shown again after a relaunch', async () => {
    const app = await renderDecliningUser();
    await pressButton('Continue');
    await screen.findByRole('button', {name: 'Nearby'});

    await app.relaunch();

    expect(screen.queryByText('Point. Know. Go.')).toBeNull();
  });
});
