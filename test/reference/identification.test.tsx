import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {identifyPlace} from '../support/cameraActions';
import {
  CASE_EXTRACTS,
  describeWithReferenceData,
  resolveReferencePath,
} from '../support/referenceData';
import {renderApp} from '../support/renderApp';

describeWithReferenceData('identification on real map data', () => {
  test('from the Valletta waterfront, aiming across the harbour names Fort Saint Angelo', async () => {
    await renderApp({
      apiBaseUrl: process.env.REFERENCE_API_URL,
      device: {lat: 35.8958, lon: 14.5158, headingDeg: 154, pitchDeg: 1},
    });

    const sheet = await identifyPlace('Fort Saint Angelo');

    expect(sheet.getByRole('header', {name: 'Fort Saint Angelo'})).toBeOnTheScreen();
    expect(sheet.getByText(/^[34]\d0 m$/)).toBeOnTheScreen();
    expect(await sheet.findByText(/^Source: OpenStreetMap/)).toBeOnTheScreen();
  });

  test('the simulated cases reach the accuracy thresholds', async () => {
    const paths = CASE_EXTRACTS.map(name =>
      resolveReferencePath(`cases/identification_${name}.jsonl`),
    );
    // Under Jest's module sandbox the same work takes several times as long.
    const {stdout} = await promisify(execFile)('npm', [
      'run',
      'eval:identification',
      '--',
      '--api-url',
      process.env.REFERENCE_API_URL,
      ...paths,
    ]);

    const summary = JSON.parse(stdout.trim().split('\n').at(-1));
    expect(summary.exactTop1Percent).toBeGreaterThanOrEqual(95);
    expect(summary.noisyTop1Percent).toBeGreaterThanOrEqual(80);
    expect(summary.noisyTop3Percent).toBeGreaterThanOrEqual(94);
    expect(summary.insideAreaTop1Percent).toBeGreaterThanOrEqual(90);
  }, 900_000);
});
