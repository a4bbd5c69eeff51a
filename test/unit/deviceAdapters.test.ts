import {buildPrompt} from '../../src/domain/introduction/buildPrompt';
import {createAndroidPermissions} from '../../src/services/device/androidPermissions';
import {createDeviceIntroModel} from '../../src/services/device/deviceIntroModel';
import {createIosPermissions} from '../../src/services/device/iosPermissions';
import {createNetInfoNetwork} from '../../src/services/device/netInfoNetwork';

describe('iOS permissions', () => {
  function createPermissions({status, accuracy = 'full', areServicesEnabled = true}) {
    const library = {
      check: async () => status,
      checkLocationAccuracy: async () => accuracy,
      request: jest.fn(async () => (status = 'granted')),
      requestLocationAccuracy: async () => (accuracy = 'full'),
    };
    const iosLocation = {areServicesEnabled: async () => areServicesEnabled};
    return {library, permissions: createIosPermissions(library, iosLocation)};
  }

  test.each([
    [{status: 'granted'}, 'granted'],
    [{status: 'granted', accuracy: 'reduced'}, 'approximate'],
    [{status: 'denied'}, 'denied'],
    [{status: 'blocked'}, 'blocked'],
    [{status: 'unavailable'}, 'blocked'],
    [{status: 'blocked', areServicesEnabled: false}, 'servicesDisabled'],
  ])('location with %j is %s', async (state, expected) => {
    expect((await createPermissions(state).permissions.getStatuses()).location).toBe(expected);
  });

  test.each([{status: 'denied'}, {status: 'granted', accuracy: 'reduced'}])(
    'an accepted request from %j grants precise location',
    async state => {
      const {permissions} = createPermissions(state);

      expect((await permissions.requestPermission('location')).location).toBe('granted');
    },
  );

  test('a withheld prompt for precise location leaves it approximate', async () => {
    const {library, permissions} = createPermissions({status: 'granted', accuracy: 'reduced'});
    library.requestLocationAccuracy = () => Promise.reject(new Error('kCLErrorPromptDeclined'));

    expect((await permissions.requestPermission('location')).location).toBe('approximate');
  });

  test('location is not requested while services are off', async () => {
    const {library, permissions} = createPermissions({status: 'denied', areServicesEnabled: false});

    await permissions.requestPermission('location');

    expect(library.request).not.toHaveBeenCalled();
  });
});

describe('Android permissions', () => {
  const FINE = 'android.permission.ACCESS_FINE_LOCATION';
  const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

  /** A check never says `blocked`; only a request does. */
  function createPermissions(answers) {
    const granted = new Set();
    const mapNames = (names, getStatus) =>
      Object.fromEntries(names.map(name => [name, getStatus(name)]));
    const library = {
      checkMultiple: async names =>
        mapNames(names, name => (granted.has(name) ? 'granted' : 'denied')),
      async requestMultiple(names) {
        names.filter(name => answers[name] === 'granted').forEach(name => granted.add(name));
        return mapNames(names, name => answers[name]);
      },
    };
    return {granted, permissions: createAndroidPermissions(library, {})};
  }

  test.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['blocked', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
  ])('fine location %s and coarse location %s is %s', async (fine, coarse, expected) => {
    const {permissions} = createPermissions({[FINE]: fine, [COARSE]: coarse});

    await permissions.requestPermission('location');

    expect(await permissions.getStatuses()).toEqual({camera: 'denied', location: expected});
  });

  test('a blocked permission is granted once the user allows it in Settings', async () => {
    const {granted, permissions} = createPermissions({[FINE]: 'blocked', [COARSE]: 'blocked'});
    await permissions.requestPermission('location');

    granted.add(FINE).add(COARSE);

    expect((await permissions.getStatuses()).location).toBe('granted');
  });
});

describe('the network', () => {
  test('sends no reachability request', () => {
    const configure = jest.fn();

    createNetInfoNetwork({configure});

    expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('isConnected %s is reported as %s', (isConnected, expected) => {
    const netInfo = {configure() {}, addEventListener: listener => listener({isConnected})};
    const onChange = jest.fn();

    createNetInfoNetwork(netInfo).watchConnectivity(onChange);

    expect(onChange).toHaveBeenCalledWith(expected);
  });
});

describe('the on-device model', () => {
  test('receives the fixed prompt around the source text, and nothing else', async () => {
    const generateText = jest.fn(async () => 'Welcome.');

    await createDeviceIntroModel({generateText}, 'ios').generate('A fort.');

    expect(generateText.mock.calls).toEqual([[buildPrompt('A fort.')]]);
  });

  test('gives null when it fails', async () => {
    const model = {generateText: () => Promise.reject(new Error('BUSY'))};

    expect(await createDeviceIntroModel(model, 'android').generate('A fort.')).toBeNull();
  });

  test.each([
    ['android', true],
    ['ios', false],
  ])('on %s, requiresConsent is %s', (platform, expected) => {
    expect(createDeviceIntroModel({}, platform).requiresConsent).toBe(expected);
  });
});
