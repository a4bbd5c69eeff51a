import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {promisify} from 'node:util';
import {PROJECT_DIRECTORY} from './binary';

export interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

/** The server's commands that load the seed town. Running them again changes nothing. */
export const SEED_COMMANDS = [
  ['import', 'dev/seed/town.osm'],
  ['import-sources', 'dev/seed/sources.json'],
];

/** Rejects with the server's own error message. */
export async function runServerCommand(
  binaryPath: string,
  commandArguments: string[],
  variables: Record<string, string> = {},
): Promise<void> {
  try {
    await promisify(execFile)(binaryPath, commandArguments, {
      cwd: PROJECT_DIRECTORY,
      env: {...process.env, ...variables},
    });
  } catch (error) {
    throw new Error((error as {stderr?: string}).stderr?.trim() || String(error));
  }
}

/** Starts `serve` and resolves once it listens. */
export function startServer(
  binaryPath: string,
  variables: Record<string, string>,
): Promise<RunningServer> {
  const child = spawn(binaryPath, ['serve'], {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, RUST_LOG: 'info', ...variables},
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exit = once(child, 'close');
  async function stop(): Promise<void> {
    child.kill();
    await exit;
  }

  return new Promise((resolve, reject) => {
    let lastLine = '';
    createInterface({input: child.stderr}).on('line', line => {
      lastLine = line;
      const url = /listening on (http:\/\/[\w.:[\]]+)/.exec(line)?.[1];
      if (url) {
        resolve({url, stop});
      }
    });
    exit.then(() => reject(new Error(`the server exited before it listened: ${lastLine}`)), reject);
  });
}
