import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {FakeServer} from '../../dev/fakeServer/FakeServer';
import {PLACES} from '../../dev/fakeServer/fixtures';
import {createViewpoint, VIEWPOINTS} from '../../dev/seed/viewpoints';
import {HistoryDatabase} from '../../src/services/storage/HistoryDatabase';
import {pressButton} from '../support/browsingActions';
import {identifyPlace} from '../support/cameraActions';
import {renderApp} from '../support/renderApp';
import {waitForCachedRow} from '../support/waitForCachedRow';

async function pressLink(name) {
  fireEvent.press(await screen.findByRole('link', {name}));
}

function waitForHistory({services}, expected) {
  return waitFor(async () => {
    const entries = await new HistoryDatabase(services.sqlite).readEntries();
    expect(entries.map(({action, place}) => `${action} ${place.name}`)).toEqual(expected);
  });
}

/** Opens the fort's sheet, and waits until its sources and its history entry are stored. */
async function openFort(options) {
  const app = await renderApp(options);
  const sheet = await identifyPlace('Fort Halcyon');
  await waitForCachedRow(app, 'sources');
  await sheet.findByRole('button', {name: 'Delete from history'});
  return {app, sheet};
}

describe('the Place sheet', () => {
  test('records and announces an identification', async () => {
    const {app} = await openFort();
    await waitForHistory(app, ['identified Fort Halcyon']);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Fort Halcyon, Fort, 200 m',
    );
  });

  test('follows the distance as the user walks', async () => {
    const {app, sheet} = await openFort();
    await app.updateDevice(createViewpoint(0, 50, 0));
    expect(await sheet.findByText('150 m')).toBeOnTheScreen();
  });

  test('says that the user is inside an area', async () => {
    await renderApp({device: VIEWPOINTS.emptySquare});
    expect((await identifyPlace('Saltmarket Square')).getByText('You’re here')).toBeOnTheScreen();
  });

  test('leaves out the distance and Walk there without a position', async () => {
    const {app, sheet} = await openFort({isExplorer: true});
    await app.updateDevice({areLocationServicesEnabled: false});
    expect(sheet.queryByText('200 m')).toBeNull();
    expect(sheet.queryByRole('button', {name: 'Walk there'})).toBeNull();
    expect(sheet.getByRole('button', {name: 'Listen'})).toBeOnTheScreen();
  });

  test('"Not this one?" replaces the history entry', async () => {
    const {app} = await openFort();
    await pressButton('Choose St. Brannock instead');
    await waitForHistory(app, ['identified St. Brannock']);
  });

  test('"Not this one?" shows the other story and offers the first place again', async () => {
    const {sheet} = await openFort();
    await pressButton('Choose St. Brannock instead');
    expect(await sheet.findByText(/oldest building in the town/)).toBeOnTheScreen();
    expect(sheet.getByRole('button', {name: 'Choose Fort Halcyon instead'})).toBeOnTheScreen();
  });

  test('saves the place', async () => {
    const {app} = await openFort();
    await pressButton('Save');
    await waitForHistory(app, ['saved Fort Halcyon']);
  });

  test('deletes the entry, and Undo restores it', async () => {
    const {app} = await openFort();
    await pressButton('Delete from history');
    await waitForHistory(app, []);
    await pressButton('Undo');
    await waitForHistory(app, ['identified Fort Halcyon']);
  });

  test('reports a save that fails on a full disk', async () => {
    const {app} = await openFort();
    app.services.sqlite.isDiskFull = true;
    await pressButton('Save');
    expect(await screen.findByText(/Couldn’t update your history/)).toBeOnTheScreen();
  });

  test('marks an excerpt as shortened', async () => {
    const {sheet} = await openFort();
    expect(sheet.getByText(/shortened/)).toBeOnTheScreen();
  });

  test('marks the model’s introduction as adapted and written on the phone', async () => {
    const {sheet} = await openFort({arrange: ({introModel}) => (introModel.isAvailable = true)});
    expect(await sheet.findByText('Written on this phone')).toBeOnTheScreen();
    expect(sheet.getByText(/adapted/)).toBeOnTheScreen();
  });
});

describe('the Source screen', () => {
  test('opens the source’s page', async () => {
    await openFort();
    await pressLink('Read the full article');
    expect(
      await screen.findByText('https://example.org/saltmarket/fort-halcyon'),
    ).toBeOnTheScreen();
  });

  test('opens the licence', async () => {
    await openFort();
    await pressLink(/^Licence/);
    expect(await screen.findByText(/^https:\/\/creativecommons.org/)).toBeOnTheScreen();
  });

  test('shows the stored full text offline', async () => {
    const {app} = await openFort();
    await app.updateDevice({isOnline: false});
    await pressLink('Read the full article');
    expect(await screen.findByText(/offline, so this is the copy/)).toBeOnTheScreen();
  });

  test('loads a failed page on Try again', async () => {
    const {app} = await openFort();
    await app.updateDevice({isOnline: false});
    await pressLink(/^Licence/);
    await screen.findByText('This page didn’t load');
    await app.updateDevice({isOnline: true});
    await pressButton('Try again');
    expect(await screen.findByText(/^https:\/\/creativecommons.org/)).toBeOnTheScreen();
  });
});

describe('against the fake server', () => {
  let server;
  let apiBaseUrl;

  beforeEach(async () => {
    server = new FakeServer();
    apiBaseUrl = await server.start();
  });

  afterEach(() => server.stop());

  async function openChangedPlace(changePlace) {
    server.fixedReply = {status: 200, body: {places: [changePlace(PLACES[0])]}};
    await renderApp({apiBaseUrl});
    return identifyPlace(PLACES[0].name);
  }

  test('a malformed response shows the offline message', async () => {
    server.fixedReply = {status: 200, body: '{"places": [{"id": '};
    await renderApp({apiBaseUrl});
    expect(await screen.findByText('Offline — no cached places here')).toBeOnTheScreen();
  });

  test('a category and a provider from a later server still give a sourced story', async () => {
    const sheet = await openChangedPlace(place => ({
      ...place,
      category: 'shipwreck',
      summary: {...place.summary, provider: 'museum'},
    }));
    expect(sheet.getByText('Source: example.org')).toBeOnTheScreen();
  });

  test('a link that is not HTTPS is not opened', async () => {
    const url = 'http://example.org/fort';
    await openChangedPlace(place => ({...place, summary: {...place.summary, url}}));
    await pressLink('Read the full article');
    expect(await screen.findByText('This link isn’t secure')).toBeOnTheScreen();
    expect(screen.queryByText(url)).toBeNull();
  });
});
