import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';

export const hasReferenceData = Boolean(process.env.REFERENCE_DATA_DIR);

/** The extracts that have identification and route cases. */
export const CASE_EXTRACTS = ['monaco', 'malta', 'district_of_columbia'];

export function resolveReferencePath(relativePath) {
  return resolve(process.env.REFERENCE_DATA_DIR, relativePath);
}

export function readJsonLines(path) {
  return readFileSync(path, 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}

/** Reports the suite as skipped when REFERENCE_DATA_DIR is not set. */
export function describeWithReferenceData(title, defineTests) {
  (hasReferenceData ? describe : describe.skip)(title, defineTests);
}
