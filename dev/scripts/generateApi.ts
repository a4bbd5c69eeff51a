import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import {buildServer} from '../server/binary';

const OPENAPI_PATH = 'server/openapi.json';

writeFileSync(OPENAPI_PATH, execFileSync(buildServer(), ['openapi']));
execFileSync('openapi-typescript', [OPENAPI_PATH, '--output', 'src/models/api.generated.ts'], {
  stdio: 'inherit',
});
