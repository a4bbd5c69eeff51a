import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {setTimeout} from 'node:timers/promises';
import {chromium} from 'playwright-core';
import {findChromium} from '../../../dev/preview/findChromium';
import {METRO_VARIABLES} from '../../../dev/preview/metro';
import {PROJECT_DIRECTORY} from '../../../dev/server/binary';
import {startTestServer} from '../../support/testServer';
import {recordMediaQueries} from './colorScheme';
import {startCachingProxy} from './cachingProxy';

const POLL_INTERVAL_MS = 250;
const ACTION_TIMEOUT_MS = 60_000;
/** Each would start a renderer process for the browser's own interface in every context. */
const UNUSED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'PreloadTopChromeWebUI',
  'InitialWebUI',
  'WebUIReloadButton',
];

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}

async function startMetro() {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const child = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--localhost', '--port', String(port)],
    {
      cwd: PROJECT_DIRECTORY,
      env: {...process.env, ...METRO_VARIABLES, CI: '1'},
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const isListening = () =>
    fetch(`${url}/phone.html`).then(
      response => response.ok,
      () => false,
    );
  while (!(await isListening())) {
    if (child.exitCode !== null) {
      throw new Error(`Metro exited with code ${child.exitCode}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return {url, stop: () => child.kill()};
}

/**
 * Starts the seeded server, Metro and Chromium. `mode` selects the app's bundle.
 * `apiUrl` names a server that already runs, and PREVIEW_URL a Metro.
 */
export async function startPreview({mode = 'development', apiUrl} = {}) {
  const executablePath = findChromium();
  const server = apiUrl ? {url: apiUrl, stop() {}} : await startTestServer();
  const metro = process.env.PREVIEW_URL
    ? {url: process.env.PREVIEW_URL, stop() {}}
    : await startMetro();
  const site = mode === 'production' ? await startCachingProxy(metro.url) : metro;
  const browser = await chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic', `--disable-features=${UNUSED_FEATURES.join()}`],
  });

  async function openPage(path, viewport, initScript) {
    const context = await browser.newContext({viewport, deviceScaleFactor: 2, hasTouch: true});
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    // tsx wraps named functions in __name(), which the functions that run in the page then need.
    await context.addInitScript(`window.__name = target => target; ${initScript}`);
    await context.addInitScript(recordMediaQueries);
    const page = await context.newPage();
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    // The first request builds the bundle.
    await page.goto(`${site.url}/${path}?api=${server.url}&mode=${mode}`, {timeout: 0});
    return {page, errors, close: () => context.close()};
  }

  return {
    /** Opens the app alone. `arrange` is an arrow function that runs in the page before launch. */
    openPhone: ({preset = {}, arrange, viewport = {width: 390, height: 844}} = {}) =>
      openPage(
        'phone.html',
        viewport,
        `window.preset = ${JSON.stringify(preset)}; window.arrangeSimulation = ${arrange};`,
      ),
    /** Opens the app in its frame, beside the control panel. */
    openPanel: () => openPage('preview.html', {width: 1000, height: 900}, ''),
    async stop() {
      await browser.close();
      site.stop();
      metro.stop();
      await server.stop();
    },
  };
}
