import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

/** Returns the path of the first of `names` that is on PATH. */
export function findExecutable(...names: string[]): string | undefined {
  return process.env.PATH.split(delimiter)
    .flatMap((directory: string) => names.map(name => join(directory, name)))
    .find(existsSync);
}
