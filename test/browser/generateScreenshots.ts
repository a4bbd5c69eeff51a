import {mkdirSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {startPreview} from './support/preview';

const VARIANTS = [
  {width: 390, height: 844, colorScheme: 'light'},
  {width: 390, height: 844, colorScheme: 'dark'},
  {width: 320, height: 568, colorScheme: 'dark'},
  {width: 320, height: 568, colorScheme: 'light'},
];

/** Longer than the app's transitions. */
const SETTLE_DURATION_MS = 700;

/**
 * Each file in scenes/ exports `scenes`: {name, preset?, arrange?, act(page)}[].
 * `act` brings the app to the state to capture, and resolves when that state is on screen.
 */
function loadScenes(namePattern) {
  const directory = join(__dirname, 'scenes');
  return readdirSync(directory)
    .flatMap(fileName => require(join(directory, fileName)).scenes)
    .filter(scene => namePattern.test(scene.name));
}

async function captureScene(preview, scene, outputDirectory) {
  const {page, errors, close} = await preview.openPhone(scene);
  try {
    await scene.act(page);
    for (const {width, height, colorScheme} of VARIANTS) {
      await page.setViewportSize({width, height});
      await page.emulateMedia({colorScheme});
      await page.waitForTimeout(SETTLE_DURATION_MS);
      const fileName = `${scene.name}-${width}x${height}-${colorScheme}.png`;
      await page.screenshot({path: join(outputDirectory, fileName)});
    }
  } catch (error) {
    errors.push(error.message);
    await page.screenshot({path: join(outputDirectory, `${scene.name}-failure.png`)});
  }
  await close();
  return errors;
}

async function generateScreenshots() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {scenes: {type: 'string', default: '.'}},
  });
  if (positionals.length !== 1) {
    throw new Error('usage: npm run generate:screenshots -- DIRECTORY [--scenes PATTERN]');
  }
  mkdirSync(positionals[0], {recursive: true});
  const scenes = loadScenes(new RegExp(values.scenes));
  const preview = await startPreview();
  try {
    for (const scene of scenes) {
      const errors = await captureScene(preview, scene, positionals[0]);
      console.log(errors.length === 0 ? scene.name : `${scene.name} failed: ${errors.join('\n')}`);
      process.exitCode ||= errors.length === 0 ? 0 : 1;
    }
  } finally {
    await preview.stop();
  }
}

generateScreenshots().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
