import {basename} from 'node:path';
import {parseArgs} from 'node:util';
import {createHttpApi} from '../../src/services/api/createHttpApi';
import {type CaseResult, evaluateCases, summarizeResults} from '../evaluation/evaluateCases';
import {readCases} from '../evaluation/readCases';

/** A debug build on a busy machine answers more slowly than the app would wait. */
const REQUEST_TIMEOUT_MS = 60_000;

async function evaluateIdentification(): Promise<void> {
  const {values, positionals: paths} = parseArgs({
    allowPositionals: true,
    options: {'api-url': {type: 'string'}},
  });
  if (!values['api-url'] || paths.length === 0) {
    throw new Error('usage: npm run eval:identification -- --api-url URL FILE…');
  }
  const api = createHttpApi(values['api-url'], REQUEST_TIMEOUT_MS);
  const files = paths.map(path => ({path, cases: readCases(path)}));
  const allResults: CaseResult[] = [];
  for (const {path, cases} of files) {
    const results = await evaluateCases(api, cases);
    console.log(
      `${basename(path)}, ${cases.length} cases: ${JSON.stringify(summarizeResults(results))}`,
    );
    allResults.push(...results);
  }
  console.log(JSON.stringify(summarizeResults(allResults)));
}

evaluateIdentification().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
