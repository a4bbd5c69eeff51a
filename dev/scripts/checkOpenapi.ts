import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {buildServer} from '../server/binary';

if (!execFileSync(buildServer(), ['openapi']).equals(readFileSync('server/openapi.json'))) {
  console.error('server/openapi.json differs from the handlers. Run: npm run generate:api');
  process.exitCode = 1;
}
