import {buildPrompt} from '../../../src/domain/introduction/buildPrompt';
import {createDeviceIntroModel} from '../../../src/services/device/deviceIntroModel';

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
