import {createAndroidPermissions} from '../../../src/services/device/androidPermissions';
import {createIosPermissions} from '../../../src/services/device/iosPermissions';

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
