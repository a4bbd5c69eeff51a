import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

const SOURCE_DIRECTORY = join(__dirname, '../../src');

const isWorklet = value => typeof value === 'function' && '__workletHash' in value;

function listExportedWorklets() {
  return readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(path => /^(domain|services).*\.ts$/.test(path))
    .map(path => join(SOURCE_DIRECTORY, path))
    .filter(path => readFileSync(path, 'utf8').includes("'worklet';"))
    .flatMap(path => Object.entries(require(path)))
    .filter(([, value]) => isWorklet(value));
}

/** Returns the captured names that are plain functions, or were not yet defined at capture. */
function listUnusableCaptures(worklet) {
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    if (isWorklet(value)) {
      return listUnusableCaptures(value);
    }
    return value === undefined || typeof value === 'function' ? [name] : [];
  });
}

// Jest and the browser run worklets as plain functions, so only a phone would crash on these.
test.each(listExportedWorklets())('%s can run on the UI thread', (_name, worklet) => {
  expect(listUnusableCaptures(worklet)).toEqual([]);
});
