import {findExecutable} from '../../test/support/findExecutable';

export function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ?? findExecutable('chromium', 'chromium-browser', 'google-chrome');
  if (!path) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return path;
}
