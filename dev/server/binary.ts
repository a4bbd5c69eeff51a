import {execFileSync} from 'node:child_process';
import {resolve} from 'node:path';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');

/** Returns the path of the server binary: YONDER_SERVER_BINARY if set, else a fresh build. */
export function buildServer(profile: 'dev' | 'release' = 'dev'): string {
  if (process.env.YONDER_SERVER_BINARY) {
    return process.env.YONDER_SERVER_BINARY;
  }
  const messages = execFileSync(
    'cargo',
    ['build', '--profile', profile, '--message-format', 'json-render-diagnostics'],
    {
      cwd: resolve(PROJECT_DIRECTORY, 'server'),
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
      maxBuffer: Infinity,
    },
  );
  return messages
    .trim()
    .split('\n')
    .map(line => JSON.parse(line).executable)
    .find(Boolean);
}
