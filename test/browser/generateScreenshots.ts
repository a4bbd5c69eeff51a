import {mkdirSync, readdirSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {setColorScheme} from './support/colorScheme';
import {startPreview} from './support/preview';

const VIEWPORTS = [
  {width: 390, height: 844},
  {width: 320, height: 568},
];
const COLOR_SCHEMES = ['light', 'dark'];
const PAGE_COUNT = Math.ceil(availableParallelism() * 0.75);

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

/** A click on an opening sheet scrolls the views that clip it, which a finger cannot do. */
function resetClippedScroll() {
  for (const element of document.querySelectorAll('div')) {
    if (element.scrollTop > 0 && getComputedStyle(element).overflowY === 'hidden') {
      element.scrollTop = 0;
    }
  }
}

/** Opens a page for each viewport, since a sheet keeps its position when its page is resized. */
async function captureScene(preview, {scene, viewport}, outputDirectory) {
  const captureName = `${scene.name}-${viewport.width}x${viewport.height}`;
  const {page, errors, close} = await preview.openPhone({...scene, viewport});
  const saveScreenshot = suffix =>
    page.screenshot({path: join(outputDirectory, `${captureName}-${suffix}.png`)});
  try {
    await scene.act(page);
    await page.evaluate(resetClippedScroll);
    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await saveScreenshot(colorScheme);
    }
  } catch (error) {
    errors.push(error.message);
    await saveScreenshot('failure');
  }
  await close();
  console.log(errors.length === 0 ? captureName : `${captureName} failed: ${errors.join('\n')}`);
  process.exitCode ||= errors.length === 0 ? 0 : 1;
}

async function captureQueue(preview, queue, outputDirectory) {
  while (queue.length > 0) {
    await captureScene(preview, queue.shift(), outputDirectory);
  }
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
  const queue = loadScenes(new RegExp(values.scenes)).flatMap(scene =>
    VIEWPORTS.map(viewport => ({scene, viewport})),
  );
  const preview = await startPreview({mode: 'production'});
  try {
    await Promise.all(
      Array.from({length: PAGE_COUNT}, () => captureQueue(preview, queue, positionals[0])),
    );
  } finally {
    await preview.stop();
  }
}

generateScreenshots().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
