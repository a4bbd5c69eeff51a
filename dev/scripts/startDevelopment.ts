import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {parseEnv} from 'node:util';
import concurrently from 'concurrently';
import {METRO_VARIABLES} from '../preview/metro';
import {DEFAULT_API_URL} from '../server/address';
import {buildServer, PROJECT_DIRECTORY} from '../server/binary';
import {runServerCommand, SEED_COMMANDS} from '../server/serverProcess';

const METRO_PORT = process.env.RCT_METRO_PORT ?? '8081';

/** Returns the server's settings as it will read them: the environment over server/.env. */
function readServerVariables(): NodeJS.Dict<string> {
  const path = join(PROJECT_DIRECTORY, 'server/.env');
  return {...(existsSync(path) ? parseEnv(readFileSync(path, 'utf8')) : {}), ...process.env};
}

function describeSession(variables: NodeJS.Dict<string>): string {
  const apiUrl = variables.LISTEN_ADDRESS
    ? `http://${variables.LISTEN_ADDRESS.replace('0.0.0.0', '127.0.0.1')}`
    : DEFAULT_API_URL;
  const query = apiUrl === DEFAULT_API_URL ? '' : `?api=${apiUrl}`;
  const dataNote =
    variables.OVERPASS_URL && variables.WIKIMEDIA_CONTACT
      ? 'worldwide places and Wikipedia are on.'
      : 'the sample town and your imports. For worldwide places and Wikipedia, copy\n' +
        '           server/.env.example to server/.env and fill in WIKIMEDIA_CONTACT.';
  return `
  Preview  http://localhost:${METRO_PORT}/preview.html${query}
  Server   ${apiUrl}
  Phone    npm run android, or npm run ios (see docs/release.md)
  Data     ${dataNote}

  Ctrl-C stops both.
`;
}

async function startDevelopment(): Promise<void> {
  const binaryPath = buildServer();
  for (const command of SEED_COMMANDS) {
    await runServerCommand(binaryPath, command);
  }
  console.log(describeSession(readServerVariables()));

  const {result} = concurrently(
    [
      {name: 'server', command: `"${binaryPath}" serve`},
      {name: 'metro', command: `expo start --port ${METRO_PORT}`, env: METRO_VARIABLES},
    ],
    {
      cwd: PROJECT_DIRECTORY,
      killOthersOn: ['failure', 'success'],
      prefixColors: ['cyan', 'magenta'],
    },
  );
  await result.catch(() => Promise.reject(new Error('The server or Metro failed; see above.')));
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
