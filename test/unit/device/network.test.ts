import {createNetInfoNetwork} from '../../../src/services/device/netInfoNetwork';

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
